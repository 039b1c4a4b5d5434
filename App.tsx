import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from './app/components/AppFrame';
import { ColorProvider } from './app/design-system';
import { useLaunch } from './app/hooks/useLaunch';
import { StoresContext } from './app/hooks/useStores';
import { RootNavigator } from './app/navigators/RootNavigator';
import type { Services } from './app/services/types';

export function App({ services }: { services: Services }): ReactElement {
  const stores = useLaunch(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorProvider>
          {stores && (
            <StoresContext value={stores}>
              <AppFrame>
                <RootNavigator />
              </AppFrame>
            </StoresContext>
          )}
        </ColorProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
