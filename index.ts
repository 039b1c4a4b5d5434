import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './app/services/device/createDeviceServices';
import { unlockTabletOrientation } from './app/services/device/unlockTabletOrientation';
import { withReloadOnRemount } from './app/services/device/withReloadOnRemount';

// The splash screen stays until the app calls `services.system.hideSplashScreen()`.
void SplashScreen.preventAutoHideAsync();
void unlockTabletOrientation();

const services = createDeviceServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(withReloadOnRemount(Root));
