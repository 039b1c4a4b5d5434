import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics');

test.each([
  ['tap', ImpactFeedbackStyle.Medium],
  ['limit', ImpactFeedbackStyle.Light],
  ['breath', ImpactFeedbackStyle.Soft],
] as const)('plays %s as a %s impact', (pattern, expectedStyle) => {
  jest.mocked(impactAsync).mockResolvedValue();

  deviceHaptics.play(pattern);

  expect(impactAsync).toHaveBeenLastCalledWith(expectedStyle);
});

test('handles a rejection', () => {
  const rejection = Promise.reject(new Error('No vibration motor'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValue(rejection);

  deviceHaptics.play('tap');

  expect(catchSpy).toHaveBeenCalled();
});
