import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPinCredentials, PIN_SALT_BYTE_COUNT } from '../domain/pin';
import type { Settings } from '../domain/settings';
import { STORAGE_KEYS } from '../persistence/keys';
import type { RecordStorage } from '../persistence/recordStorage';
import type { RandomService } from '../services/types';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
  /** Replaces the PIN and clears every failure count and lockout. */
  setPin(pin: string): void;
  /** Applies immediately, but is stored only after `seedWrites` resolves. */
  completeOnboarding(pin: string | null, seedWrites: Promise<unknown>): void;
}

export function createSettingsStore(
  initialSettings: Settings,
  records: RecordStorage,
  random: RandomService,
): StoreApi<SettingsState> {
  function hashWithNewSalt(pin: string): Partial<Settings> {
    return createPinCredentials(pin, random.getBytes(PIN_SALT_BYTE_COUNT));
  }

  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      records.save(STORAGE_KEYS.settings, settings);
    },
    setPin(pin) {
      get().updateSettings({
        ...hashWithNewSalt(pin),
        failedPinCount: 0,
        pinLockedUntil: null,
        failedRecoveryCount: 0,
        recoveryLockedUntil: null,
      });
    },
    completeOnboarding(pin, seedWrites) {
      const credentials = pin === null ? {} : hashWithNewSalt(pin);
      set({ settings: { ...get().settings, ...credentials, onboardingDone: true } });
      void seedWrites.then(() => records.save(STORAGE_KEYS.settings, get().settings));
    },
  }));
}
