import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/clock';
import {
  getBoardLabels,
  launchInParentMode,
  press,
  setAppState,
  typeText,
} from '../../../test/renderApp';
import { IDLE_TIMEOUT_MS } from '../../stores/parentSessionStore';

function isInParentMode() {
  return screen.queryByText('Parent Settings', { includeHiddenElements: true }) !== null;
}

async function spendTimeInBackground(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

test('5 idle minutes return to the Home Board', async () => {
  await launchInParentMode(['Manage Cards']);
  await advanceTime(5 * 60_000);

  expect(isInParentMode()).toBe(false);
  expect(getBoardLabels()).toContain('Feelings');
});

test.each([
  ['a press', () => press('People')],
  ['a keystroke', () => typeText(/^Search/, 'a')],
])('%s restarts the idle timeout', async (_description, interact) => {
  await launchInParentMode(['Manage Cards']);
  await advanceTime(IDLE_TIMEOUT_MS - 1_000);
  await interact();
  await advanceTime(IDLE_TIMEOUT_MS - 1_000);
  expect(isInParentMode()).toBe(true);
});

test('a short time in the camera or the share sheet does not lock', async () => {
  await launchInParentMode();
  await spendTimeInBackground(60_000);
  expect(isInParentMode()).toBe(true);
});

test('time in the background counts toward the timeout', async () => {
  await launchInParentMode();
  await spendTimeInBackground(IDLE_TIMEOUT_MS - 1_000);
  await advanceTime(1_000);
  expect(isInParentMode()).toBe(false);
});

test('a clock set back in the background locks', async () => {
  await launchInParentMode();
  await spendTimeInBackground(-3_600_000);
  expect(isInParentMode()).toBe(false);
});
