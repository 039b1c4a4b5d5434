import { fireEvent } from '@testing-library/react-native';

import {
  getControl,
  getLoggedEvents,
  launchInParentMode,
  press,
  typeText,
} from '../../../../test/renderApp';
import { createInstalledServices } from '../../../../test/storedData';

function openSavedPhrases() {
  return launchInParentMode(
    ['Saved Phrases'],
    createInstalledServices({ phrases: ['Can I play?'] }),
  );
}

test("an added phrase appears on the child's Keyboard", async () => {
  await openSavedPhrases();
  await typeText('New phrase', 'I need a break');
  await press('Save phrase', 'Back', 'Exit parent mode', 'Keyboard');
  expect(getControl('I need a break')).toBeVisible();
});

test.each([
  ['its button', () => press('Delete Can I play?')],
  ['a long-press', () => fireEvent(getControl('Can I play?'), 'longPress')],
])('a phrase is deleted by %s', async (_description, requestDeletion) => {
  const { storage } = await openSavedPhrases();
  await requestDeletion();
  await press('Delete');
  expect(storage.getRecord('phrases')).toEqual([]);
});

test('a parent who listens to a phrase logs nothing', async () => {
  const services = await openSavedPhrases();
  await press('Can I play?');

  expect(services.speech.spokenTexts).toEqual(['Can I play?']);
  expect(await getLoggedEvents(services)).toEqual([]);
});
