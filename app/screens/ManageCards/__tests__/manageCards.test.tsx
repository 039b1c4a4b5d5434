import { screen } from '@testing-library/react-native';

import {
  getBoardLabels,
  getControl,
  getControlNames,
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
} from '../../../../test/storedData';

async function searchFor(query) {
  const customCards = [createCustomCard('Zoë', { speakText: 'My cousin' })];
  await launchInParentMode(['Manage Cards'], createInstalledServices({ customCards }));
  await typeText(/^Search/, query);
}

test.each(['  ZOE ', 'zoë', 'cousin'])('the query "%s" finds the card', async (query) => {
  await searchFor(query);
  expect(getControlNames(/^Edit /)).toEqual(['Edit Zoë']);
});

test('a typographic apostrophe finds a plain one', async () => {
  await searchFor('don’t want');
  expect(getControlNames(/^Edit /)).toEqual(["Edit Don't Want"]);
});

test('a search without results offers to create that card', async () => {
  await searchFor(' Trampoline ');
  await press('Create "Trampoline"');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Trampoline');
});

test('a Quick Word is listed as always shown, without controls', async () => {
  await searchFor('all done');
  expect(screen.getByText('Always shown')).toBeVisible();
  expect(getControlNames(/All Done/)).toEqual([]);
});

test('a new card starts in the filtered category', async () => {
  await launchInParentMode(['Manage Cards', 'Places', 'New card']);
  expect(getControl('Places')).toBeChecked();
});

test('a hidden card leaves its board, also after a restart', async () => {
  const services = await launchInParentMode(['Manage Cards', 'Show Sad']);
  await restartApp(services);
  await press('Feelings');
  expect(getBoardLabels().slice(0, 2)).toEqual(['Happy', 'Angry']);
});

test('hiding a whole category shows its empty state', async () => {
  await launchInParentMode([
    'Manage Cards',
    'Hide all: Feelings',
    'Back',
    'Exit parent mode',
    'Feelings',
  ]);
  expect(screen.getByText('No cards yet')).toBeVisible();
  expect(screen.getByText('Add one in parent settings')).toBeVisible();
});

test('"Show all" restores a hidden category', async () => {
  await launchInParentMode(['Manage Cards', 'Hide all: Feelings', 'Show all: Feelings']);
  expect(screen.getByText('13 of 13 shown')).toBeVisible();
});

test('629 cards mount only a window of rows', async () => {
  const customCards = createNumberedList(500, (label) => createCustomCard(label));
  await launchInParentMode(['Manage Cards'], createInstalledServices({ customCards }));

  expect(screen.getByLabelText('Search 629 cards')).toBeVisible();
  expect(queryControls(/^Edit /).length).toBeLessThan(30);
});
