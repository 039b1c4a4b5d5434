import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSpeechController, type SpeechOutcome } from '../services/speechController';
import type { SpeechService, Voice } from '../services/types';
import type { SettingsState } from './settingsStore';

export const FLASH_DURATION_MS = 2_500;

export interface SpeechRequest {
  /** Blank text is skipped. */
  text: string;
  /** Identifies the control to mark while `text` is spoken. */
  sourceId: string;
  /** Flashed if speech fails. Defaults to `text`. */
  label?: string;
  onFinish?: (outcome: SpeechOutcome) => void;
}

export interface SpeechState {
  activeRequest: SpeechRequest | null;
  /** The label to show large because its speech failed. */
  flashedLabel: string | null;
  /** The offline voices. `null` while the engine initializes; empty if it has none or times out. */
  voices: readonly Voice[] | null;
  /** Speaks with the current voice and rate settings. Does not log a usage event. */
  speak(request: SpeechRequest): void;
  /** Configures audio and reloads `voices`. */
  prepareEngine(): void;
}

export function createSpeechStore(
  speech: SpeechService,
  settingsStore: StoreApi<SettingsState>,
  showToast: (message: string) => void,
): StoreApi<SpeechState> {
  return createStore<SpeechState>((set, get) => {
    const controller = createSpeechController(speech, (voices) => set({ voices }));
    let flashTimer: ReturnType<typeof setTimeout> | undefined;

    function flashLabel(label: string): void {
      clearTimeout(flashTimer);
      flashTimer = setTimeout(() => set({ flashedLabel: null }), FLASH_DURATION_MS);
      set({ flashedLabel: label });
      showToast('Speech unavailable');
    }

    function finishRequest(request: SpeechRequest, outcome: SpeechOutcome): void {
      if (get().activeRequest === request) set({ activeRequest: null });
      if (outcome === 'failed') flashLabel(request.label ?? request.text);
      request.onFinish?.(outcome);
    }

    return {
      activeRequest: null,
      flashedLabel: null,
      voices: null,
      prepareEngine: controller.prepareEngine,
      speak(request) {
        if (request.text.trim() === '') return;
        const { voiceRate, voiceId } = settingsStore.getState().settings;
        let isFinished = false;
        controller.speak({
          text: request.text,
          rate: voiceRate,
          preferredVoiceId: voiceId,
          onFinish(outcome) {
            isFinished = true;
            finishRequest(request, outcome);
          },
        });
        // State is set after the engine call to keep subscribers off the tap-to-speech path.
        if (!isFinished) set({ activeRequest: request, flashedLabel: null });
      },
    };
  });
}
