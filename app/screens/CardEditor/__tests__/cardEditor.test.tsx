import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import {
  getBoardLabels,
  getControl,
  getControlNames,
  getLoggedEvents,
  holdLock,
  launchInParentMode,
  press,
  queryControls,
  restartApp,
  typeText,
} from '../../../../test/renderApp';
import {
  createCustomCard,
  createInstalledServices,
  createNumberedList,
  getStoredCard,
} from '../../../../test/storedData';
import { IDLE_TIMEOUT_MS } from '../../../stores/parentSessionStore';
import { TOAST_DURATION_MS } from '../../../stores/toastStore';

async function saveNewCard(label) {
  await typeText('Label', label);
  await press('Save');
}

test('a new card goes last in its category', async () => {
  await launchInParentMode(['4 × 4', 'New card', 'Places']);
  await saveNewCard('Zoo');
  await press('Exit parent mode', 'Places');
  expect(getBoardLabels().slice(-2)).toEqual(['Hospital', 'Zoo']);
});

test('the preview speaks the spoken text without a usage event', async () => {
  const services = await launchInParentMode(['New card']);
  await typeText('Label', 'Nonna');
  await typeText('Spoken text (optional)', 'I want Nonna');
  await press('Nonna preview');

  expect(services.speech.spokenTexts).toEqual(['I want Nonna']);
  expect(await getLoggedEvents(services)).toEqual([]);
});

test.each([
  ['  Aunt   Zoë ', 'Aunt Zoë'],
  ['おばあちゃん', 'おばあちゃん'],
  ['<b>"x"</b>', '<b>"x"</b>'],
  ['👨‍👩‍👧'.repeat(40), '👨‍👩‍👧'.repeat(40)],
])('the label "%s" is stored as "%s"', async (typedLabel, expectedLabel) => {
  const { storage } = await launchInParentMode(['New card']);
  await saveNewCard(typedLabel);
  expect(storage.getRecord('cards').at(-1)).toMatchObject({
    label: expectedLabel,
    speakText: null,
  });
});

test.each([
  ['   ', 'Type a label first.'],
  ['a'.repeat(41), 'Keep the label to 40 characters.'],
])('the label "%s" is kept in the form with "%s"', async (label, expectedMessage) => {
  const { storage } = await launchInParentMode(['New card']);
  await saveNewCard(label);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Label').props.value).toBe(label);
  expect(storage.getRecord('cards')).toHaveLength(134);
});

test.each([
  ['Grandma', 'Grandma symbol'],
  ['dinosaur', 'Dinosaur symbol'],
  ['puppy', 'Dog symbol'],
])('typing "%s" suggests the %s', async (label, expectedName) => {
  await launchInParentMode(['New card']);
  await typeText('Label', label);
  expect(getControlNames(/ symbol$/)).toContain(expectedName);
});

test('"Save and add another" clears the form and keeps the category', async () => {
  await launchInParentMode(['New card', 'Places', 'Take photo']);
  await typeText('Label', 'Zoo');
  await press('Save and add another');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('');
  expect(queryControls('Remove photo')).toHaveLength(0);
  expect(getControl('Places')).toBeChecked();
});

test('leaving without changes does not ask', async () => {
  await launchInParentMode(['New card', 'Back']);
  expect(screen.getByText('Parent Settings')).toBeVisible();
});

test('"Keep editing" keeps the typed label', async () => {
  await launchInParentMode(['New card']);
  await typeText('Label', 'Zoo');
  await press('Back', 'Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Zoo');
});

test('a discarded draft does not return', async () => {
  const services = await launchInParentMode(['New card']);
  await typeText('Label', 'Zoo');
  await press('Back', 'Discard');
  await restartApp(services);
  await holdLock();
  expect(screen.getByText('129 cards')).toBeVisible();
});

test.each([
  ['auto-lock', () => advanceTime(IDLE_TIMEOUT_MS)],
  ['the app being killed', restartApp],
])('a draft survives %s', async (_description, interrupt) => {
  const services = await launchInParentMode(['New card', 'Take photo']);
  await typeText('Label', 'Zoo');
  await interrupt(services);
  await holdLock();
  await press('Save');

  const { imageUri } = getStoredCard(services.storage, 'Zoo');
  expect(services.photos.files.has(imageUri)).toBe(true);
});

test('a card whose write failed is offered as a draft after a restart', async () => {
  const services = await launchInParentMode(['New card']);
  services.storage.shouldFailWrite = (key) => key === 'cards';
  await saveNewCard('Zoo');
  await restartApp(services);
  await holdLock();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Zoo');
});

test('a save during a storage outage is not reported as successful', async () => {
  const { storage } = await launchInParentMode(['New card']);
  storage.shouldFailWrite = () => true;
  await typeText('Label', 'Zoo');
  await advanceTime(TOAST_DURATION_MS);
  await press('Save');
  expect(screen.getByText("Couldn't save")).toBeVisible();
});

test("a seed card's edit survives a restart", async () => {
  const services = await launchInParentMode(['Manage Cards', 'Edit Happy']);
  await saveNewCard('Glad');
  await restartApp(services);
  await press('Feelings');
  expect(getBoardLabels()[0]).toBe('Glad');
});

test('a seed card cannot be deleted', async () => {
  await launchInParentMode(['Manage Cards', 'Edit Happy']);
  expect(queryControls('Delete card')).toHaveLength(0);
});

test('a seed card can be reset to its original', async () => {
  const { storage, photos } = await launchInParentMode([
    'Manage Cards',
    'Edit Happy',
    'Take photo',
  ]);
  await saveNewCard('Glad');
  await press('Edit Glad', 'Reset to original', 'Reset');

  expect(getStoredCard(storage, 'Happy')).toMatchObject({ imageUri: null, order: 0 });
  expect(photos.files.size).toBe(0);
});

test('canceling a deletion keeps the card', async () => {
  const services = createInstalledServices({ customCards: [createCustomCard('Grandma')] });
  await launchInParentMode(
    ['Manage Cards', 'People', 'Edit Grandma', 'Delete card', 'Cancel'],
    services,
  );
  expect(getStoredCard(services.storage, 'Grandma')).toBeDefined();
});

test('at 500 custom cards the parent is told instead of given the form', async () => {
  const customCards = createNumberedList(499, (label) => createCustomCard(label));
  await launchInParentMode(['New card'], createInstalledServices({ customCards }));
  await saveNewCard('Last one');
  await press('New card');

  expect(screen.getByText('You have 500 of your own cards')).toBeVisible();
  expect(screen.queryByLabelText('Label')).toBeNull();
});
