import type { ReactElement } from 'react';

import { useParentSessionStore, useSettingsStore, useStores } from '../hooks/useStores';
import { FirstLaunchScreen } from '../screens/FirstLaunch/FirstLaunchScreen';
import { ChildNavigator } from './ChildNavigator';
import { ParentNavigator } from './ParentNavigator';

/** Leaving parent mode unmounts its stack, so Back cannot reach a parent screen. */
export function RootNavigator(): ReactElement {
  const { hasReadError } = useStores();
  const isOnboardingDone = useSettingsStore(({ settings }) => settings.onboardingDone);
  const isParentMode = useParentSessionStore((state) => state.isParentMode);
  if (!isOnboardingDone && !hasReadError) return <FirstLaunchScreen />;
  return isParentMode ? <ParentNavigator /> : <ChildNavigator />;
}
