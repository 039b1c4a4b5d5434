import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores without subscribing to them. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext.');
  return stores;
}

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useToastStore = createStoreHook((stores) => stores.toast);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useCardsStore = createStoreHook((stores) => stores.cards);
export const useCardDraftStore = createStoreHook((stores) => stores.cardDraft);
export const useSpeechStore = createStoreHook((stores) => stores.speech);
export const useBuildStripStore = createStoreHook((stores) => stores.buildStrip);
export const usePhrasesStore = createStoreHook((stores) => stores.phrases);
export const useScheduleStore = createStoreHook((stores) => stores.schedule);
export const useParentSessionStore = createStoreHook((stores) => stores.parentSession);
