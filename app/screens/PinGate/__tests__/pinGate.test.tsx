import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, setClock } from '../../../../test/clock';
import {
  failGesture,
  getControl,
  holdLock,
  launchApp,
  press,
  restartApp,
} from '../../../../test/renderApp';
import { createInstalledServices } from '../../../../test/storedData';

const PIN = '4071';
const WRONG_PIN = '9999';

async function openGate() {
  const services = await launchApp(createInstalledServices({ pin: PIN }));
  await holdLock();
  return services;
}

async function reopenGate(services) {
  await restartApp(services);
  await holdLock();
}

test('a short tap on the lock explains the hold', async () => {
  await launchApp();
  failGesture(getControl('Parent settings'));

  expect(screen.getByText('Hold for 2 seconds for parent settings')).toBeVisible();
  expect(screen.queryByText('Parent Settings')).toBeNull();
});

test('a screen reader opens the gate without a hold', async () => {
  await launchApp(createInstalledServices({ pin: PIN }));
  fireEvent(getControl('Parent settings'), 'accessibilityTap');
  expect(screen.getByText('Enter parent PIN')).toBeVisible();
});

test('a wrong PIN says how many tries are left', async () => {
  await openGate();
  await press(...WRONG_PIN);
  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
});

test('a mistyped digit can be deleted', async () => {
  await openGate();
  await press('4', '9', 'Delete digit', '0', '7', '1');
  expect(screen.getByText('Parent Settings')).toBeVisible();
});

test('the lockout counts down', async () => {
  await openGate();
  await press(...WRONG_PIN.repeat(5));
  await advanceTime(18_000);
  expect(screen.getByText('Try again in 42 seconds')).toBeVisible();
});

test('the failure count survives a restart', async () => {
  const services = await openGate();
  await press(...WRONG_PIN.repeat(4));
  await reopenGate(services);
  await press(...WRONG_PIN);
  expect(getControl('1')).toBeDisabled();
});

test('the lockout survives a restart', async () => {
  const services = await openGate();
  await press(...WRONG_PIN.repeat(5));
  await advanceTime(10_000);
  await reopenGate(services);
  expect(screen.getByText('Try again in 50 seconds')).toBeVisible();
});

test('the correct PIN resets the failure count', async () => {
  await openGate();
  await press(...WRONG_PIN.repeat(4), ...PIN, 'Exit parent mode');
  await holdLock();
  await press(...WRONG_PIN);
  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
});

test('a clock set back during the lockout does not extend it', async () => {
  await openGate();
  await press(...WRONG_PIN.repeat(5));
  await advanceTime(30_000);
  jest.setSystemTime(Date.now() - 20_000);
  await advanceTime(30_000);
  expect(getControl('1')).toBeEnabled();
});

test('a clock set back before a restart leaves at most 60 s', async () => {
  const services = await openGate();
  await press(...WRONG_PIN.repeat(5));
  setClock('2026-01-01T09:00');
  await reopenGate(services);
  await advanceTime(60_000);
  expect(getControl('1')).toBeEnabled();
});

test('time in the background counts toward the lockout', async () => {
  await openGate();
  await press(...WRONG_PIN.repeat(5));
  jest.setSystemTime(Date.now() + 60_000);
  await advanceTime(1_000);
  expect(getControl('1')).toBeEnabled();
});

test('a completed hold does not show the hint', async () => {
  await openGate();
  expect(screen.queryByText('Hold for 2 seconds for parent settings')).toBeNull();
});
