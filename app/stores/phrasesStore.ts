import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  isPhraseSaved,
  MAX_PHRASE_COUNT,
  savedPhraseSchema,
  type SavedPhrase,
} from '../domain/phrase';
import { collapseWhitespace } from '../domain/text';
import { STORAGE_KEYS } from '../persistence/keys';
import { parseList } from '../persistence/parseList';
import type { RecordStorage } from '../persistence/recordStorage';
import type { RandomService } from '../services/types';

export type AddPhraseResult = 'added' | 'blank' | 'duplicate' | 'atLimit' | 'unavailable';

export interface PhrasesState {
  status: 'loading' | 'ready' | 'unreadable';
  /** In the order they were saved. */
  phrases: readonly SavedPhrase[];
  loadPhrases(): Promise<void>;
  addPhrase(text: string): AddPhraseResult;
  deletePhrase(phraseId: string): void;
  incrementUseCount(phraseId: string): void;
}

export function createPhrasesStore(
  records: RecordStorage,
  random: RandomService,
): StoreApi<PhrasesState> {
  return createStore<PhrasesState>((set, get) => {
    function savePhrases(phrases: readonly SavedPhrase[]): void {
      set({ phrases });
      records.save(STORAGE_KEYS.phrases, phrases);
    }

    return {
      status: 'loading',
      phrases: [],
      async loadPhrases() {
        const result = await records.load(STORAGE_KEYS.phrases, (data) =>
          parseList(data, savedPhraseSchema),
        );
        if (result.status === 'unreadable') set({ status: 'unreadable' });
        else set({ status: 'ready', phrases: result.status === 'loaded' ? result.value : [] });
      },
      addPhrase(typedText) {
        const { status, phrases } = get();
        const text = collapseWhitespace(typedText);
        if (text === '') return 'blank';
        if (status !== 'ready') return 'unavailable';
        if (isPhraseSaved(phrases, text)) return 'duplicate';
        if (phrases.length >= MAX_PHRASE_COUNT) return 'atLimit';

        const createdAt = new Date().toISOString();
        savePhrases([...phrases, { id: random.createUuid(), text, createdAt, useCount: 0 }]);
        return 'added';
      },
      deletePhrase(phraseId) {
        savePhrases(get().phrases.filter(({ id }) => id !== phraseId));
      },
      incrementUseCount(phraseId) {
        savePhrases(
          get().phrases.map((phrase) =>
            phrase.id === phraseId ? { ...phrase, useCount: phrase.useCount + 1 } : phrase,
          ),
        );
      },
    };
  });
}
