import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { iconFontSources, textFontSources } from '../design-system';
import type { Services } from '../services/types';
import { createStores, type Stores } from '../stores/createStores';
import { startLifecycle } from '../stores/lifecycle';

async function loadFonts(): Promise<void> {
  try {
    await loadAsync({ ...textFontSources, ...iconFontSources });
  } catch {
    // The board is usable with the system font.
  }
}

/** Loads the fonts and the board's records in parallel. Returns `null` until both are done. */
export function useLaunch(services: Services): Stores | null {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    void Promise.all([createStores(services), loadFonts()]).then(([loadedStores]) =>
      setStores(loadedStores),
    );
  }, [services]);

  useEffect(() => {
    if (!stores) return undefined;
    stores.services.system.hideSplashScreen();
    return startLifecycle(stores);
  }, [stores]);

  return stores;
}
