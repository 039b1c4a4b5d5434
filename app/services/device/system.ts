import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { SystemService } from '../types';

function setKeepAwake(isEnabled: boolean): void {
  const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
  // Rejects on Android when the Activity has been destroyed, which also clears the flag.
  request.catch(() => undefined);
}

export const deviceSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  openSettings: () => Linking.openSettings(),
  setKeepAwake,
  hideSplashScreen: () => SplashScreen.hide(),
};
