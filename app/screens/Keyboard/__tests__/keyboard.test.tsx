import { fireEvent, screen } from '@testing-library/react-native';

import {
  getControl,
  getControlNames,
  getLoggedEvents,
  launchApp,
  press,
  restartApp,
  typeText,
} from '../../../../test/renderApp';
import { createInstalledServices, createNumberedList } from '../../../../test/storedData';

const FIELD_LABEL = 'Type something to say';

async function openKeyboard(text = '', phrases = []) {
  const services = await launchApp(createInstalledServices({ phrases }));
  await press('Keyboard');
  await typeText(FIELD_LABEL, text);
  return services;
}

test('Speak speaks the typed text', async () => {
  const { speech } = await openKeyboard(' Can we go? ');
  await press('Speak');
  expect(speech.spokenTexts).toEqual(['Can we go?']);
});

test('a typed message is counted, and its text is not stored', async () => {
  const services = await openKeyboard('my secret words');
  await press('Speak');

  expect(await getLoggedEvents(services)).toMatchObject([{ type: 'typed', wordCount: 3 }]);
  expect(JSON.stringify(services.storage.writes)).not.toContain('secret');
});

test('blank text does nothing', async () => {
  const services = await openKeyboard('   ');
  await press('Speak', 'Save phrase');
  await getLoggedEvents(services);

  expect(services.speech.spokenTexts).toEqual([]);
  expect(services.storage.writes).toEqual([]);
});

test('an emoji counts as one character', async () => {
  await openKeyboard('Hi 👨‍👩‍👧');
  expect(screen.getByText('4 / 200')).toBeVisible();
});

test('text over 200 characters is kept, with a message, and is not saved', async () => {
  const { storage } = await openKeyboard('a'.repeat(201));
  await press('Save phrase');

  expect(screen.getByText('Keep it to 200 characters.')).toBeVisible();
  expect(screen.getByText('201 / 200')).toBeVisible();
  expect(storage.getRecord('phrases')).toEqual([]);
});

test('Clear empties the field', async () => {
  await openKeyboard('Hello');
  await press('Clear');
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test('a saved phrase goes last and survives a restart', async () => {
  const services = await openKeyboard('I am next', ['I am first']);
  await press('Save phrase');
  await restartApp(services);
  await press('Keyboard');
  expect(getControlNames(/^I am/)).toEqual(['I am first', 'I am next']);
});

test('"Already saved" ignores letter case and extra spaces', async () => {
  await openKeyboard('  can I   PLAY? ', ['Can I play?']);
  await press('Save phrase');
  expect(screen.getByText('Already saved')).toBeVisible();
});

test('the 101st phrase is refused with a message', async () => {
  const { storage } = await openKeyboard(
    'One more',
    createNumberedList(100, (text) => text),
  );
  await press('Save phrase');

  expect(screen.getByText(/100 phrases is the limit/)).toBeVisible();
  expect(storage.getRecord('phrases')).toHaveLength(100);
});

test('a phrase speaks and is logged', async () => {
  const services = await openKeyboard('', ['Can I play?']);
  await press('Can I play?');

  expect(services.speech.spokenTexts).toEqual(['Can I play?']);
  expect(await getLoggedEvents(services)).toMatchObject([{ type: 'phrase', wordCount: 3 }]);
});

test('using a phrase raises its count and keeps its index', async () => {
  const { storage } = await openKeyboard('', ['First', 'Second']);
  await press('Second', 'Second');
  expect(storage.getRecord('phrases')).toMatchObject([
    { text: 'First', useCount: 0 },
    { text: 'Second', useCount: 2 },
  ]);
});

test('a long-press outside parent mode deletes nothing', async () => {
  await openKeyboard('', ['Can I play?']);
  fireEvent(getControl('Can I play?'), 'longPress');
  expect(getControlNames(/Can I play|Delete/)).toEqual(['Can I play?']);
});
