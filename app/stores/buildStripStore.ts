import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Card } from '../domain/card';
import type { UsageLog } from '../persistence/usageLog';
import type { HapticPattern } from '../services/types';
import type { CardsState } from './cardsStore';
import type { SpeechState } from './speechStore';

const MAX_STRIP_CARD_COUNT = 20;

export const SENTENCE_SOURCE_ID = 'sentence';

export interface StripEntry {
  /** Unique per entry, because a card can be in the strip more than once. */
  id: number;
  card: Card;
}

export interface BuildStripState {
  entries: readonly StripEntry[];
  addCard(card: Card): void;
  removeEntry(entryId: number): void;
  removeLastEntry(): void;
  clearEntries(): void;
  speakSentence(): void;
}

interface BuildStripDependencies {
  cards: StoreApi<CardsState>;
  speech: StoreApi<SpeechState>;
  usageLog: UsageLog;
  playHaptic: (pattern: HapticPattern) => void;
}

export function createBuildStripStore(
  dependencies: BuildStripDependencies,
): StoreApi<BuildStripState> {
  const { cards, speech, usageLog, playHaptic } = dependencies;
  let nextEntryId = 0;
  let spokenEntries: readonly StripEntry[] | null = null;

  return createStore<BuildStripState>((set, get) => {
    function editEntries(entries: readonly StripEntry[]): void {
      playHaptic('tap');
      set({ entries });
    }

    // A parent can edit or delete a card while it is in the strip.
    cards.subscribe((state) => {
      const entries = get().entries.flatMap((entry) => {
        const card = state.cards.find(({ id }) => id === entry.card.id);
        return card ? [{ ...entry, card }] : [];
      });
      set({ entries });
    });

    return {
      entries: [],
      addCard(card) {
        const { entries } = get();
        if (entries.length >= MAX_STRIP_CARD_COUNT) playHaptic('limit');
        else editEntries([...entries, { id: nextEntryId++, card }]);
      },
      removeEntry: (entryId) => editEntries(get().entries.filter(({ id }) => id !== entryId)),
      removeLastEntry: () => editEntries(get().entries.slice(0, -1)),
      clearEntries: () => editEntries([]),
      speakSentence() {
        const { entries } = get();
        const isAlreadySpeaking = entries === spokenEntries;
        if (entries.length === 0 || isAlreadySpeaking) return;

        spokenEntries = entries;
        speech.getState().speak({
          text: entries.map(({ card }) => card.label).join(' '),
          sourceId: SENTENCE_SOURCE_ID,
          onFinish(outcome) {
            if (spokenEntries === entries) spokenEntries = null;
            if (outcome !== 'completed') return;
            const spokenIds = new Set(entries.map(({ id }) => id));
            set({ entries: get().entries.filter(({ id }) => !spokenIds.has(id)) });
          },
        });
        playHaptic('tap');
        const cardIds = entries.map(({ card }) => card.id);
        usageLog.record({ type: 'sentence', wordCount: cardIds.length, cardIds });
      },
    };
  });
}
