import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFakeServices } from '../../../../test/fakes/services';
import {
  getBoardLabels,
  getLoggedEvents,
  holdLock,
  launchApp,
  press,
  restartApp,
  typeText,
} from '../../../../test/renderApp';

async function enterPins(pin, confirmation) {
  await typeText('Set parent PIN', pin);
  await typeText('Enter it again', confirmation);
}

test('the sound check speaks without a usage event', async () => {
  const services = await launchApp(createFakeServices());
  await press('Hello');

  expect(services.speech.spokenTexts).toEqual(['Hello']);
  expect(await getLoggedEvents(services)).toEqual([]);
});

test('a failed sound check says what to check', async () => {
  const { speech } = await launchApp(createFakeServices());
  speech.behavior = 'reportError';
  await press('Hello');
  expect(screen.getByText(/Turn the volume up/)).toBeVisible();
});

test('focus moves to the second field after the fourth digit', async () => {
  await launchApp(createFakeServices());
  const { focus } = TextInput.prototype;
  focus.mockClear();

  await typeText('Set parent PIN', '407');
  await typeText('Set parent PIN', '4071');

  expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Enter it again']);
});

test('a mismatch is explained in place', async () => {
  await launchApp(createFakeServices());
  await enterPins('4071', '4072');
  expect(screen.getByText("Those PINs don't match. Try again.")).toBeVisible();
});

test('an incomplete PIN is not saved', async () => {
  const { storage } = await launchApp(createFakeServices());
  await enterPins('40', '40');
  await press('Save PIN and start');

  expect(screen.getByText('Choose 4 digits.')).toBeVisible();
  expect(storage.writes).toEqual([]);
});

test('a PIN typed in Arabic-Indic digits opens the gate', async () => {
  await launchApp(createFakeServices());
  await enterPins('٤٠٧١', '4071');
  await press('Save PIN and start');
  await holdLock();
  await press(...'4071');
  expect(screen.getByText('Parent Settings')).toBeVisible();
});

test('the stored data holds no PIN in plain text', async () => {
  const services = createFakeServices();
  services.random.getBytes = (byteCount) => new Uint8Array(byteCount).fill(171);
  const { storage } = await launchApp(services);
  await enterPins('4071', '4071');
  await press('Save PIN and start');

  expect(storage.getRecord('settings').pinHash).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(storage.writes)).not.toContain('4071');
});

test('the settings are written after the seed records', async () => {
  const { storage } = await launchApp(createFakeServices());
  await press('Skip for now');
  expect(storage.writes.map(({ key }) => key)).toEqual(['categories', 'cards', 'settings']);
});

test('the board opens even if nothing can be written', async () => {
  const { storage } = await launchApp(createFakeServices());
  storage.shouldFailWrite = () => true;
  await press('Skip for now');
  expect(getBoardLabels()).toHaveLength(9);
});

test('the first visit to Home explains the lock', async () => {
  await launchApp(createFakeServices());
  await press('Skip for now');
  expect(screen.getByText('Hold for 2 seconds for parent settings')).toBeVisible();
});

test('First Launch shows once', async () => {
  const services = await launchApp(createFakeServices());
  await press('Skip for now');
  await restartApp(services);
  expect(getBoardLabels()).toHaveLength(9);
});

test.each(['Needs', 'Keyboard'])("the lock's hint does not follow into %s", async (name) => {
  await launchApp(createFakeServices());
  await press('Skip for now', name);
  expect(screen.queryByText('Hold for 2 seconds for parent settings')).toBeNull();
});
