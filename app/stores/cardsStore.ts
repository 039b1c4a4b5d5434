import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Card, Category } from '../domain/card';
import { STORAGE_KEYS } from '../persistence/keys';
import type { RecordStorage } from '../persistence/recordStorage';
import type { PhotoService } from '../services/types';

export interface CardsState {
  /** In board order. Excludes the system category of the Quick Words. */
  categories: readonly Category[];
  /** Includes the Quick Words and hidden cards. */
  cards: readonly Card[];
  /** Applies and saves `update`, then releases each photo that the update stopped using. */
  updateCards(update: (cards: readonly Card[]) => readonly Card[]): void;
  /** Deletes the photo `fileName` once the cards are stored, unless a card uses it. */
  releasePhoto(fileName: string): Promise<void>;
}

function getPhotoFileNames(cards: readonly Card[]): Set<string> {
  return new Set(cards.flatMap(({ imageUri }) => imageUri ?? []));
}

export function createCardsStore(
  initialState: Pick<CardsState, 'categories' | 'cards'>,
  records: RecordStorage,
  photos: PhotoService,
): StoreApi<CardsState> {
  return createStore<CardsState>((set, get) => ({
    categories: initialState.categories,
    cards: initialState.cards,
    updateCards(update) {
      const previousFileNames = getPhotoFileNames(get().cards);
      const cards = update(get().cards);
      set({ cards });
      records.save(STORAGE_KEYS.cards, cards);

      const currentFileNames = getPhotoFileNames(cards);
      for (const fileName of previousFileNames) {
        if (!currentFileNames.has(fileName)) void get().releasePhoto(fileName);
      }
    },
    async releasePhoto(fileName) {
      const isStored = await records.waitUntilStored(STORAGE_KEYS.cards);
      if (!isStored || getPhotoFileNames(get().cards).has(fileName)) return;
      try {
        await photos.deletePhoto(fileName);
      } catch {
        // An unreferenced file only occupies disk space, and the parent cannot act on the error.
      }
    },
  }));
}
