import { screen } from '@testing-library/react-native';

import {
  getBoardLabels,
  holdLock,
  launchApp,
  launchInParentMode,
  press,
  pressAndroidBack,
} from '../../../../test/renderApp';
import { createInstalledServices } from '../../../../test/storedData';

test('Android Back on the Home Board keeps the board open', async () => {
  await launchApp();
  expect(await pressAndroidBack()).toBe(true);
  expect(getBoardLabels()).toContain('Feelings');
});

test.each(['Needs', 'Keyboard'])('Android Back from %s returns to the Home Board', async (name) => {
  await launchApp();
  await press(name);
  await pressAndroidBack();
  expect(getBoardLabels()).toContain('Feelings');
});

test('Android Back in Parent Settings exits parent mode', async () => {
  await launchInParentMode();
  await pressAndroidBack();
  expect(getBoardLabels()).toContain('Feelings');
});

test('Android Back after exiting parent mode stays locked', async () => {
  await launchApp(createInstalledServices({ pin: '4071' }));
  await holdLock();
  await press(...'4071', 'Exit parent mode');
  await pressAndroidBack();

  expect(screen.queryByText('Parent Settings', { includeHiddenElements: true })).toBeNull();
  expect(getBoardLabels()).toContain('Feelings');
});
