import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from '../../../../test/clock';
import {
  getBoardLabels,
  getControl,
  holdLock,
  launchInParentMode,
  press,
  typeText,
} from '../../../../test/renderApp';
import { createInstalledServices } from '../../../../test/storedData';

test('without a PIN, the banner sets one', async () => {
  await launchInParentMode(['Set a PIN']);
  await typeText('New PIN', '8215');
  await typeText('Enter it again', '8215');
  await press('Save PIN', 'Exit parent mode');
  await holdLock();
  expect(screen.getByText('Enter parent PIN')).toBeVisible();
});

test('Change PIN invalidates the old PIN', async () => {
  await launchInParentMode([...'4071', 'Change PIN'], createInstalledServices({ pin: '4071' }));
  await typeText('New PIN', '8215');
  await typeText('Enter it again', '8215');
  await press('Save PIN', 'Exit parent mode');
  await holdLock();
  await press(...'4071');
  expect(screen.getByText(/Wrong PIN/)).toBeVisible();
});

test('the grid size applies to the board at once', async () => {
  await launchInParentMode(['4 × 4', 'Exit parent mode', 'Needs']);
  expect(getBoardLabels()).toHaveLength(16);
});

test.each([
  ['2 × 2', { gridSize: 2 }],
  ['Build Mode', { buildMode: true }],
  ['Haptics', { haptics: false }],
  ['More breaths', { calmCycles: 6 }],
  ['Fewer breaths', { calmCycles: 4 }],
])('"%s" stores %j', async (controlName, expectedSettings) => {
  const { storage } = await launchInParentMode([controlName]);
  expect(storage.getRecord('settings')).toMatchObject(expectedSettings);
});

test('the number of breaths cannot go below 1', async () => {
  await launchInParentMode([], createInstalledServices({ settings: { calmCycles: 1 } }));
  expect(getControl('Fewer breaths')).toBeDisabled();
});

test('the rate slider plays a sample at the new rate', async () => {
  const { speech } = await launchInParentMode();
  fireEvent(screen.getByLabelText('Speaking speed'), 'slidingComplete', 0.699999988);
  expect(speech.utterances).toMatchObject([{ rate: 0.7 }]);
});

test("Getting started names this platform's way to keep a child in the app", async () => {
  await launchInParentMode(['Getting started']);
  expect(screen.getByText(Platform.OS === 'ios' ? /Guided Access/ : /App pinning/)).toBeVisible();
});

test('Privacy and credits shows the app version', async () => {
  await launchInParentMode(['Privacy and credits']);
  expect(screen.getByText('Tapfinch 9.8.7')).toBeVisible();
});

test.each([
  ['Fluent Emoji', /Copyright \(c\) Microsoft Corporation/],
  ['Inter', /The Inter Project Authors/],
])('Privacy and credits shows the license of %s', async (name, expectedText) => {
  await launchInParentMode(['Privacy and credits', name]);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a screen reader's adjustment of the rate is stored", async () => {
  const { storage } = await launchInParentMode();
  fireEvent(screen.getByLabelText('Speaking speed'), 'valueChange', 1.2);
  await advanceTime();
  expect(storage.getRecord('settings').voiceRate).toBe(1.2);
});
