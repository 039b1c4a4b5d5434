import type { StoreApi } from 'zustand/vanilla';

import { getSpokenText, type Card } from '../domain/card';
import { countWords, type SavedPhrase } from '../domain/phrase';
import type { UsageLog } from '../persistence/usageLog';
import type { HapticPattern } from '../services/types';
import type { BuildStripState } from './buildStripStore';
import type { PhrasesState } from './phrasesStore';
import type { SettingsState } from './settingsStore';
import type { SpeechRequest, SpeechState } from './speechStore';

/** Each action calls the speech engine first; the haptic pulse and the usage event follow. */
export interface ChildActions {
  /** Speaks `card` without a usage event. `sourceId` defaults to the card's id. */
  speakCard(card: Pick<Card, 'id' | 'label' | 'speakText'>, sourceId?: string): void;
  /** Speaks and logs `card`, or adds it to the strip in Build Mode. */
  pressCard(card: Card): void;
  /** Speaks and logs `card`, in Build Mode too. */
  pressQuickWord(card: Card): void;
  speakTypedText(text: string): void;
  speakPhrase(phrase: SavedPhrase): void;
}

interface ChildActionDependencies {
  settings: StoreApi<SettingsState>;
  speech: StoreApi<SpeechState>;
  buildStrip: StoreApi<BuildStripState>;
  phrases: StoreApi<PhrasesState>;
  usageLog: UsageLog;
  playHaptic: (pattern: HapticPattern) => void;
}

export function createChildActions(dependencies: ChildActionDependencies): ChildActions {
  const { settings, speech, buildStrip, phrases, usageLog, playHaptic } = dependencies;

  function speakWithHaptic(request: SpeechRequest): void {
    speech.getState().speak(request);
    playHaptic('tap');
  }

  const speakCard: ChildActions['speakCard'] = (card, sourceId = card.id) =>
    speakWithHaptic({ text: getSpokenText(card), label: card.label, sourceId });

  function speakAndLogCard(card: Card, type: 'card' | 'quick'): void {
    speakCard(card);
    usageLog.record({ type, cardId: card.id, categoryId: card.categoryId, wordCount: 1 });
  }

  return {
    speakCard,
    pressCard(card) {
      if (settings.getState().settings.buildMode) buildStrip.getState().addCard(card);
      else speakAndLogCard(card, 'card');
    },
    pressQuickWord: (card) => speakAndLogCard(card, 'quick'),
    speakTypedText(text) {
      if (text.trim() === '') return;
      speakWithHaptic({ text, sourceId: 'typedText' });
      usageLog.record({ type: 'typed', wordCount: countWords(text) });
    },
    speakPhrase({ id, text }) {
      speakWithHaptic({ text, sourceId: id });
      usageLog.record({ type: 'phrase', wordCount: countWords(text) });
      phrases.getState().incrementUseCount(id);
    },
  };
}
