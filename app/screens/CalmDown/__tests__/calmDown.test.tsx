import { screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { advanceTime } from '../../../../test/clock';
import {
  getControl,
  getLoggedEvents,
  launchApp,
  press,
  setAppState,
} from '../../../../test/renderApp';
import { createInstalledServices } from '../../../../test/storedData';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const CYCLE_MS = 12_000;

async function openCalmDown(settings = {}) {
  const services = await launchApp(createInstalledServices({ settings }));
  await press('Calm Down');
  return services;
}

function getCircleScale() {
  const circle = screen.getByTestId('breathing-circle', { includeHiddenElements: true });
  return getAnimatedStyle(circle).transform[0].scale;
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

test.each([
  [3_999, 'Breathe in'],
  [4_000, 'Hold'],
  [5_999, 'Hold'],
  [6_000, 'Breathe out'],
  [11_999, 'Breathe out'],
  [12_000, 'Breathe in'],
])('after %i ms the phase is "%s"', async (elapsedMs, expectedLabel) => {
  await openCalmDown();
  await advanceTime(elapsedMs);
  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('the circle is full size at the end of the inhale', async () => {
  await openCalmDown();
  expect(getCircleScale()).toBeLessThan(0.6);
  await advanceTime(4_100);
  expect(getCircleScale()).toBe(1);
});

test('the circle does not scale under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await openCalmDown();
  await advanceTime(1_000);
  expect(getCircleScale()).toBe(1);
});

test('completed cycles are shown', async () => {
  await openCalmDown();
  await advanceTime(2 * CYCLE_MS);
  expect(screen.getByLabelText('2 of 5 breaths done')).toBeVisible();
});

test('each phase pulses', async () => {
  const { haptics } = await openCalmDown({ calmCycles: 1 });
  await advanceTime(2 * CYCLE_MS);
  expect(haptics.play.mock.calls).toEqual([['breath'], ['breath'], ['breath']]);
});

test('the last cycle ends with "Again"', async () => {
  await openCalmDown({ calmCycles: 2 });
  await advanceTime(2 * CYCLE_MS);
  expect(getControl('Again')).toBeVisible();
});

test('"Again" restarts the exercise', async () => {
  await openCalmDown();
  await advanceTime(CYCLE_MS + 5_000);
  await press('Stop', 'Again');

  expect(screen.getByText('Breathe in')).toBeVisible();
  expect(screen.getByLabelText('0 of 5 breaths done')).toBeVisible();
});

describe.each([
  ['Stop', () => press('Stop')],
  ['leaving', () => press('Back')],
  ['backgrounding', () => setAppState('background')],
])('%s', (_description, endExercise) => {
  test('stops the pulses', async () => {
    const { haptics } = await openCalmDown();
    await endExercise();
    await advanceTime(CYCLE_MS);
    expect(haptics.play).toHaveBeenCalledTimes(1);
  });

  test('lets the screen sleep again', async () => {
    const { system } = await openCalmDown();
    await endExercise();
    expect(system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

test('one opening is one calm event', async () => {
  const services = await openCalmDown();
  await press('Stop', 'Again');
  expect(await getLoggedEvents(services)).toMatchObject([{ type: 'calm' }]);
});
