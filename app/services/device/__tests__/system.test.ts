import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceSystem } from '../system';

jest.mock('expo-keep-awake');

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) handles a rejection', (isEnabled, libraryFunction) => {
  const rejection = Promise.reject(new Error('No Activity'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(libraryFunction).mockReturnValue(rejection);

  deviceSystem.setKeepAwake(isEnabled);

  expect(catchSpy).toHaveBeenCalled();
});
