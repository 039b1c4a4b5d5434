import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Card } from '../domain/card';
import {
  areFieldsEqual,
  cardDraftSchema,
  getCardFields,
  type CardDraft,
  type CardFields,
} from '../domain/cardDraft';
import { upsertCard } from '../domain/cardEditing';
import { STORAGE_KEYS } from '../persistence/keys';
import type { ParsedRecord, RecordStorage } from '../persistence/recordStorage';
import { importPhoto } from '../services/photoImport';
import type { PhotoPickResult, PhotoSource, Services } from '../services/types';
import type { CardsState } from './cardsStore';

const DEFAULT_CATEGORY_ID = 'people';

export interface PhotoError {
  source: PhotoSource;
  reason: 'denied' | 'unavailable' | 'unreadable' | 'notStored';
}

export interface CardDraftState {
  /** Keeps its value after `closeDraft`, so that the editor can render its exit transition. */
  draft: CardDraft | null;
  isOpen: boolean;
  isPhotoPending: boolean;
  photoError: PhotoError | null;
  /** Call once at launch. Loads the stored draft and a photo taken while Android killed the app. */
  restoreDraft(): Promise<void>;
  openNewDraft(fields?: Partial<Pick<CardFields, 'label' | 'categoryId'>>): void;
  openCardDraft(card: Card): void;
  updateFields(changes: Partial<CardFields>): void;
  pickPhoto(source: PhotoSource): Promise<void>;
  /** Writes the draft's fields to its card. The draft stays open. */
  commitDraft(): void;
  closeDraft(): void;
}

export function hasUnsavedChanges({ draft, isOpen, isPhotoPending }: CardDraftState): boolean {
  if (!isOpen || !draft) return false;
  return isPhotoPending || !areFieldsEqual(draft.fields, draft.initialFields);
}

function parseDraft(data: unknown): ParsedRecord<CardDraft | null> {
  const result = cardDraftSchema.nullable().safeParse(data);
  return { value: result.data ?? null, isIntact: result.success };
}

export function createCardDraftStore(
  records: RecordStorage,
  cards: StoreApi<CardsState>,
  { photos, random }: Pick<Services, 'photos' | 'random'>,
): StoreApi<CardDraftState> {
  // Changes with each opening, so that a late photo is not attached to another draft.
  let editingSessionId = 0;

  return createStore<CardDraftState>((set, get) => {
    function getOpenDraft(): CardDraft | null {
      return get().isOpen ? get().draft : null;
    }

    async function storeDraft(replacedFileName: string | null | undefined): Promise<void> {
      // Until a committed card is stored, the stored draft is its only durable copy.
      await records.waitUntilStored(STORAGE_KEYS.cards);
      const draft = getOpenDraft();
      if (draft) records.save(STORAGE_KEYS.cardDraft, draft);
      else records.remove(STORAGE_KEYS.cardDraft);

      if (!replacedFileName || replacedFileName === draft?.fields.imageUri) return;
      await records.waitUntilStored(STORAGE_KEYS.cardDraft);
      await cards.getState().releasePhoto(replacedFileName);
    }

    function changeDraft(changes: Partial<CardDraftState>): void {
      const previousFileName = getOpenDraft()?.fields.imageUri;
      set(changes);
      void storeDraft(previousFileName);
    }

    function openDraft(cardId: string, isNew: boolean, fields: CardFields): void {
      editingSessionId += 1;
      const draft = { cardId, isNew, initialFields: fields, fields };
      changeDraft({ draft, isOpen: true, isPhotoPending: false, photoError: null });
    }

    async function attachPhoto(source: PhotoSource, pick: Promise<PhotoPickResult>): Promise<void> {
      const requestSessionId = editingSessionId;
      set({ isPhotoPending: true, photoError: null });
      const pickResult = await pick;
      const result =
        pickResult.status === 'picked'
          ? await importPhoto(photos, pickResult.photo, random.createUuid())
          : pickResult;

      if (!get().isOpen || requestSessionId !== editingSessionId) {
        if (result.status === 'imported') await cards.getState().releasePhoto(result.fileName);
        return;
      }
      set({ isPhotoPending: false });
      if (result.status === 'imported') get().updateFields({ imageUri: result.fileName });
      else if (result.status !== 'canceled') set({ photoError: { source, reason: result.status } });
    }

    return {
      draft: null,
      isOpen: false,
      isPhotoPending: false,
      photoError: null,
      async restoreDraft() {
        const result = await records.load(STORAGE_KEYS.cardDraft, parseDraft);
        if (result.status !== 'loaded' || !result.value || get().isOpen) return;
        set({ draft: result.value, isOpen: true });

        const photo = await photos.getPendingPhoto().catch(() => null);
        if (photo) await attachPhoto('camera', Promise.resolve({ status: 'picked', photo }));
      },
      openNewDraft({ label = '', categoryId = DEFAULT_CATEGORY_ID } = {}) {
        const fields = { label, categoryId, speakText: '', symbol: null, imageUri: null };
        openDraft(random.createUuid(), true, fields);
      },
      openCardDraft: (card) => openDraft(card.id, false, getCardFields(card)),
      updateFields(changes) {
        const draft = getOpenDraft();
        if (draft) changeDraft({ draft: { ...draft, fields: { ...draft.fields, ...changes } } });
      },
      async pickPhoto(source) {
        if (!get().isPhotoPending) await attachPhoto(source, photos.pickPhoto(source));
      },
      commitDraft() {
        const draft = getOpenDraft();
        if (!draft) return;
        const { updateCards } = cards.getState();
        updateCards((allCards) => upsertCard(allCards, draft.cardId, draft.fields, new Date()));
      },
      closeDraft: () => changeDraft({ isOpen: false, isPhotoPending: false }),
    };
  });
}
