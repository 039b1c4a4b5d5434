import { screen } from '@testing-library/react-native';

import { getBoardLabels, launchInParentMode, press } from '../../../test/renderApp';
import { createCustomCard, createInstalledServices } from '../../../test/storedData';

test('a render error offers a way back to the board', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const customCards = [createCustomCard('Grandma', { imageUri: 'a.jpg' })];
  const { photos } = await launchInParentMode(
    ['Manage Cards'],
    createInstalledServices({ customCards }),
  );
  photos.getPhotoUri = () => {
    throw new Error('Simulated render error.');
  };

  await press('People');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await press('Back to the board');
  expect(getBoardLabels()).toContain('Feelings');
});
