import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { AppState, Platform, type AppStateStatus } from 'react-native';

/** `reloadAppAsync` rejects until the new Activity has resumed. */
function reloadIfActive(appState: AppStateStatus): void {
  if (appState === 'active') {
    void reloadAppAsync('The Activity was recreated');
  }
}

function RuntimeReloader(): null {
  useEffect(() => {
    reloadIfActive(AppState.currentState);
    const subscription = AppState.addEventListener('change', reloadIfActive);
    return () => subscription.remove();
  }, []);
  return null;
}

/**
 * Reloads the JavaScript runtime instead of mounting `Root` in it a second time.
 *
 * Android can destroy the Activity and keep the runtime. expo-speech then shuts its engine down,
 * and only a new runtime creates another. Debug builds are exempt because Fast Refresh remounts.
 */
export function withReloadOnRemount(Root: ComponentType): ComponentType {
  if (Platform.OS !== 'android' || __DEV__) {
    return Root;
  }

  let hasMounted = false;
  return function ReloadOnRemount(): ReactElement {
    const [isRemount] = useState(hasMounted);
    useEffect(() => {
      hasMounted = true;
    }, []);
    return isRemount ? <RuntimeReloader /> : <Root />;
  };
}
