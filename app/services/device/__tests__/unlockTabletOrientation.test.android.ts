import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { unlockTabletOrientation } from '../unlockTabletOrientation';

jest.mock('expo-screen-orientation', () => ({ unlockAsync: jest.fn() }));

function setScreenSize(width: number, height: number): void {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });
}

beforeEach(() => jest.clearAllMocks());

test('unlocks the orientation of a tablet', async () => {
  setScreenSize(600, 960);

  await unlockTabletOrientation();

  expect(unlockAsync).toHaveBeenCalled();
});

test('keeps a phone in portrait, even when launched in landscape', async () => {
  setScreenSize(915, 412);

  await unlockTabletOrientation();

  expect(unlockAsync).not.toHaveBeenCalled();
});
