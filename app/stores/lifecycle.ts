import { AppState } from 'react-native';

import type { Stores } from './createStores';

/** Long enough for the board to render and take its first tap. */
export const CLEANUP_DELAY_MS = 2_000;

/** Starts the work that follows launch and app state changes. Returns a function that stops it. */
export function startLifecycle(stores: Stores): () => void {
  const { services, records, usageLog, speech, parentSession, cardDraft, phrases } = stores;

  speech.getState().prepareEngine();
  void cardDraft.getState().restoreDraft();
  void phrases.getState().loadPhrases();

  const cleanupTimer = setTimeout(() => {
    void usageLog.flush();
    // A file that cannot be deleted now is tried again at the next launch.
    services.sharing.deleteSharedFiles().catch(() => undefined);
  }, CLEANUP_DELAY_MS);

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      speech.getState().prepareEngine();
      parentSession.getState().checkIdleTimeout();
    } else {
      records.flush();
      void usageLog.flush();
    }
  });

  return () => {
    clearTimeout(cleanupTimer);
    subscription.remove();
  };
}
