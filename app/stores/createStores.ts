import type { StoreApi } from 'zustand/vanilla';

import { loadBoardRecords } from '../persistence/boardRecords';
import { STORAGE_KEYS } from '../persistence/keys';
import { createRecordStorage, type RecordStorage } from '../persistence/recordStorage';
import { createUsageLog, type UsageLog } from '../persistence/usageLog';
import type { HapticPattern, Services } from '../services/types';
import { createBuildStripStore, type BuildStripState } from './buildStripStore';
import { createCardDraftStore, type CardDraftState } from './cardDraftStore';
import { createCardsStore, type CardsState } from './cardsStore';
import { createChildActions, type ChildActions } from './childActions';
import { createParentSessionStore, type ParentSessionState } from './parentSessionStore';
import { createPhrasesStore, type PhrasesState } from './phrasesStore';
import { createScheduleStore, type ScheduleState } from './scheduleStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSpeechStore, type SpeechState } from './speechStore';
import { createToastStore, SAVE_FAILURE_MESSAGE, type ToastState } from './toastStore';

/** The state of one `App` instance. */
export interface Stores {
  services: Services;
  records: RecordStorage;
  usageLog: UsageLog;
  /** `true` if the settings or the cards were unreadable at launch. */
  hasReadError: boolean;
  toast: StoreApi<ToastState>;
  settings: StoreApi<SettingsState>;
  cards: StoreApi<CardsState>;
  cardDraft: StoreApi<CardDraftState>;
  speech: StoreApi<SpeechState>;
  buildStrip: StoreApi<BuildStripState>;
  phrases: StoreApi<PhrasesState>;
  schedule: StoreApi<ScheduleState>;
  parentSession: StoreApi<ParentSessionState>;
  childActions: ChildActions;
  /** Does nothing while haptics are off. */
  playHaptic(pattern: HapticPattern): void;
  /** Shows `message` as a toast, unless writes are failing, which would make it untrue. */
  confirmSave(message: string): void;
  /** Stores the seed records, then the settings. `pin` is `null` if the parent skipped it. */
  completeFirstLaunch(pin: string | null): void;
}

/** Reads only the records that the board needs. Never rejects. */
export async function createStores(services: Services): Promise<Stores> {
  const toast = createToastStore();
  const { showToast } = toast.getState();
  const records = createRecordStorage(services.storage, () => showToast(SAVE_FAILURE_MESSAGE));
  const boardRecords = await loadBoardRecords(records);

  const usageLog = createUsageLog(records);
  const settings = createSettingsStore(boardRecords.settings, records, services.random);
  const cards = createCardsStore(boardRecords, records, services.photos);
  const speech = createSpeechStore(services.speech, settings, showToast);
  const phrases = createPhrasesStore(records, services.random);
  const buildStrip = createBuildStripStore({ cards, speech, usageLog, playHaptic });

  function playHaptic(pattern: HapticPattern): void {
    if (settings.getState().settings.haptics) services.haptics.play(pattern);
  }

  function completeFirstLaunch(pin: string | null): void {
    records.save(STORAGE_KEYS.categories, cards.getState().categories);
    records.save(STORAGE_KEYS.cards, cards.getState().cards);
    const seedWrites = [STORAGE_KEYS.categories, STORAGE_KEYS.cards].map(records.waitUntilStored);
    settings.getState().completeOnboarding(pin, Promise.all(seedWrites));
  }

  return {
    services,
    records,
    usageLog,
    hasReadError: boardRecords.hasReadError,
    toast,
    settings,
    cards,
    cardDraft: createCardDraftStore(records, cards, services),
    speech,
    buildStrip,
    phrases,
    schedule: createScheduleStore(records),
    parentSession: createParentSessionStore(),
    childActions: createChildActions({
      settings,
      speech,
      buildStrip,
      phrases,
      usageLog,
      playHaptic,
    }),
    playHaptic,
    confirmSave: (message) => showToast(records.hasFailedWrites() ? SAVE_FAILURE_MESSAGE : message),
    completeFirstLaunch,
  };
}
