import type { SpeechService, Voice } from './types';
import { getOfflineVoices, selectVoiceId } from './voiceSelection';

export const ENGINE_INITIALIZATION_TIMEOUT_MS = 5_000;
export const UTTERANCE_START_TIMEOUT_MS = 3_000;
/** With the start timeout, an upper bound on the duration of an utterance at the lowest rate. */
const MAX_CHARACTER_DURATION_MS = 400;

export type SpeechOutcome = 'completed' | 'interrupted' | 'failed';

interface Utterance {
  text: string;
  rate: number;
  preferredVoiceId: string | null;
  /** Called exactly once. */
  onFinish: (outcome: SpeechOutcome) => void;
}

export interface SpeechController {
  /** Call at launch and on foreground. Configures audio and reloads the voice list. */
  prepareEngine(): void;
  /** Interrupts the current utterance. Calls the engine synchronously once it is initialized. */
  speak(utterance: Utterance): void;
}

/** Engines read a single uppercase letter as "capital I". */
function normalizeSpokenText(text: string): string {
  const trimmedText = text.trim();
  return trimmedText.length === 1 ? trimmedText.toLowerCase() : trimmedText;
}

function ignoreRejection(): void {}

/** `onVoicesChange` receives an empty list if the engine does not initialize in time. */
export function createSpeechController(
  speech: SpeechService,
  onVoicesChange: (voices: readonly Voice[]) => void,
): SpeechController {
  // Android queues every utterance sent before it is ready, and `stop` does not clear that queue.
  let engineState: 'initializing' | 'timedOut' | 'ready' = 'initializing';
  let voices: readonly Voice[] = [];
  // Android lists voices whose data is not installed. The engine's default replaces one that fails.
  let failedVoiceId: string | null = null;
  let currentUtterance: Utterance | null = null;
  let utteranceTimer: ReturnType<typeof setTimeout> | undefined;

  function finishUtterance(utterance: Utterance, outcome: SpeechOutcome): void {
    if (utterance !== currentUtterance) return;
    clearTimeout(utteranceTimer);
    currentUtterance = null;
    utterance.onFinish(outcome);
  }

  function sendToEngine(utterance: Utterance): void {
    const { text, rate, preferredVoiceId } = utterance;
    const selectedVoiceId = selectVoiceId(voices, preferredVoiceId);
    const voiceId = selectedVoiceId === failedVoiceId ? null : selectedVoiceId;
    const maxDurationMs = UTTERANCE_START_TIMEOUT_MS + text.length * MAX_CHARACTER_DURATION_MS;

    function setUtteranceTimeout(onTimeout: () => void, delayMs: number): void {
      if (utterance !== currentUtterance) return;
      clearTimeout(utteranceTimer);
      utteranceTimer = setTimeout(onTimeout, delayMs);
    }

    function handleEnd(): void {
      finishUtterance(utterance, 'completed');
    }

    function handleError(): void {
      if (utterance === currentUtterance) failedVoiceId = voiceId;
      finishUtterance(utterance, 'failed');
    }

    // iOS never reports an error, so a missing start event counts as one.
    setUtteranceTimeout(handleError, UTTERANCE_START_TIMEOUT_MS);
    try {
      // Both calls share a serial native queue, so `stop` is not awaited.
      speech.stop().catch(ignoreRejection);
      speech.speak(normalizeSpokenText(text), {
        rate,
        voiceId,
        onStart: () => setUtteranceTimeout(handleEnd, maxDurationMs),
        onEnd: handleEnd,
        onError: handleError,
      });
    } catch {
      handleError();
    }
  }

  function handleInitializationTimeout(): void {
    if (engineState !== 'initializing') return;
    engineState = 'timedOut';
    if (currentUtterance) finishUtterance(currentUtterance, 'failed');
    onVoicesChange([]);
  }

  async function loadVoices(): Promise<void> {
    const timer = setTimeout(handleInitializationTimeout, ENGINE_INITIALIZATION_TIMEOUT_MS);
    voices = await speech.getVoices().then(getOfflineVoices, () => voices);
    clearTimeout(timer);
    const heldUtterance = engineState === 'initializing' ? currentUtterance : null;
    engineState = 'ready';
    if (heldUtterance) sendToEngine(heldUtterance);
    onVoicesChange(voices);
  }

  return {
    prepareEngine() {
      failedVoiceId = null;
      speech.configureAudioSession().catch(ignoreRejection);
      void loadVoices();
    },
    speak(utterance) {
      const interruptedUtterance = currentUtterance;
      currentUtterance = utterance;
      if (engineState === 'ready') sendToEngine(utterance);
      else if (engineState === 'timedOut') finishUtterance(utterance, 'failed');
      interruptedUtterance?.onFinish('interrupted');
    },
  };
}
