import { screen } from '@testing-library/react-native';

import { launchInParentMode, press, typeText } from '../../../../test/renderApp';
import { getStoredCard } from '../../../../test/storedData';

test('a symbol found by an everyday word is saved on the card', async () => {
  const { storage } = await launchInParentMode(['New card']);
  await typeText('Label', 'Rex');
  await press('Pick a symbol');
  await typeText('Search symbols', ' Doggy ');
  await press('Dog symbol', 'Save');
  expect(getStoredCard(storage, 'Rex').symbol).toBe('dog');
});

test('"No symbol" removes the symbol', async () => {
  const { storage } = await launchInParentMode([
    'Manage Cards',
    'Edit Happy',
    'Pick a symbol',
    'No symbol',
    'Save',
  ]);
  expect(getStoredCard(storage, 'Happy').symbol).toBeNull();
});

test('a search without results suggests a photo', async () => {
  await launchInParentMode(['New card', 'Pick a symbol']);
  await typeText('Search symbols', 'xyzzy');
  expect(screen.getByText(/use a photo/)).toBeVisible();
});
