import { screen } from '@testing-library/react-native';

import { WRITE_RETRY_DELAY_MS } from '../../app/persistence/writeQueue';
import { CLEANUP_DELAY_MS } from '../../app/stores/lifecycle';
import { TOAST_DURATION_MS } from '../../app/stores/toastStore';
import { advanceTime } from '../clock';
import {
  getBoardLabels,
  holdLock,
  launchApp,
  launchInParentMode,
  press,
  setAppState,
} from '../renderApp';

async function launchWithFailingWrites() {
  const services = await launchApp();
  services.storage.shouldFailWrite = () => true;
  return services;
}

test('"Couldn\'t save" shows once, not per tap', async () => {
  await launchWithFailingWrites();
  await press('Yes');
  await advanceTime(1_000);
  expect(screen.getByText("Couldn't save")).toBeVisible();

  await advanceTime(TOAST_DURATION_MS);
  await press('No');
  await advanceTime(2_000);
  expect(screen.queryByText("Couldn't save")).toBeNull();
});

test('a change that failed to save stays in memory', async () => {
  await launchWithFailingWrites();
  await holdLock();
  await press('2 × 2', 'Exit parent mode');
  expect(getBoardLabels()).toHaveLength(4);
});

test.each([
  ['after a delay', () => advanceTime(WRITE_RETRY_DELAY_MS)],
  ['on background', () => setAppState('background')],
])('a failed write is retried %s', async (_description, triggerRetry) => {
  const { storage } = await launchWithFailingWrites();
  await holdLock();
  await press('2 × 2');

  storage.shouldFailWrite = () => false;
  await triggerRetry();

  expect(storage.getRecord('settings').gridSize).toBe(2);
});

test('the last of several changes during a slow write is the one stored', async () => {
  const { storage } = await launchInParentMode();
  storage.latency = new Promise((resolve) => setTimeout(resolve, 100));
  await press('2 × 2', '3 × 3', '4 × 4');
  await advanceTime(100);
  expect(storage.writes.map(({ value }) => JSON.parse(value).data.gridSize)).toEqual([2, 4]);
});

test('storage that never answers does not delay speech', async () => {
  const { storage, speech } = await launchApp();
  storage.latency = new Promise(() => undefined);
  await press('Yes');
  await advanceTime(CLEANUP_DELAY_MS);
  await press('No');
  expect(speech.spokenTexts).toEqual(['Yes', 'No']);
});
