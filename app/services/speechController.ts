import type { SpeechService, Voice } from './types';
import { excludeNetworkVoices, selectVoiceId } from './voiceSelection';

export const ENGINE_INITIALIZATION_TIMEOUT_MS = 5_000;
export const UTTERANCE_START_TIMEOUT_MS = 3_000;
/** With the start timeout, an upper bound on the duration of an utterance at the lowest rate. */
const MAX_CHARACTER_DURATION_MS = 400;

export type SpeechOutcome = 'completed' | 'interrupted' | 'failed';

export interface Utterance {
  text: string;
  rate: number;
  preferredVoiceId: string | null;
  /** Called exactly once. */
  onFinish: (outcome: SpeechOutcome) => void;
}

export interface SpeechController {
  /** Call at launch and on foreground. Configures audio and reloads the voice list. */
  prepare(): void;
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
  // `null` until the engine initializes. Android would queue every utterance sent before that.
  let voices: readonly Voice[] | null = null;
  let currentUtterance: Utterance | null = null;
  let utteranceTimer: ReturnType<typeof setTimeout> | undefined;

  function finishUtterance(utterance: Utterance, outcome: SpeechOutcome): void {
    if (utterance !== currentUtterance) return;
    clearTimeout(utteranceTimer);
    currentUtterance = null;
    // The selected voice may have been uninstalled; the next utterance then uses another.
    if (outcome === 'failed') loadVoices();
    utterance.onFinish(outcome);
  }

  function setUtteranceTimeout(
    utterance: Utterance,
    outcome: SpeechOutcome,
    delayMs: number,
  ): void {
    if (utterance !== currentUtterance) return;
    clearTimeout(utteranceTimer);
    utteranceTimer = setTimeout(() => finishUtterance(utterance, outcome), delayMs);
  }

  function sendToEngine(utterance: Utterance, availableVoices: readonly Voice[]): void {
    const { text, rate, preferredVoiceId } = utterance;
    const maxDurationMs = UTTERANCE_START_TIMEOUT_MS + text.length * MAX_CHARACTER_DURATION_MS;
    // iOS never reports an error, so a missing start event counts as one.
    setUtteranceTimeout(utterance, 'failed', UTTERANCE_START_TIMEOUT_MS);
    try {
      // Both calls share a serial native queue, so `stop` is not awaited.
      speech.stop().catch(ignoreRejection);
      speech.speak(normalizeSpokenText(text), {
        rate,
        voiceId: selectVoiceId(availableVoices, preferredVoiceId),
        onStart: () => setUtteranceTimeout(utterance, 'completed', maxDurationMs),
        onEnd: () => finishUtterance(utterance, 'completed'),
        onError: () => finishUtterance(utterance, 'failed'),
      });
    } catch {
      finishUtterance(utterance, 'failed');
    }
  }

  function setVoices(newVoices: readonly Voice[]): void {
    const heldUtterance = voices === null ? currentUtterance : null;
    voices = newVoices;
    if (heldUtterance) sendToEngine(heldUtterance, newVoices);
    onVoicesChange(newVoices);
  }

  function loadVoices(): void {
    const keepKnownVoices = (): void => setVoices(voices ?? []);
    const timer = setTimeout(keepKnownVoices, ENGINE_INITIALIZATION_TIMEOUT_MS);
    void speech
      .getVoices()
      .then((allVoices) => setVoices(excludeNetworkVoices(allVoices)), keepKnownVoices)
      .finally(() => clearTimeout(timer));
  }

  return {
    prepare() {
      speech.configureAudioSession().catch(ignoreRejection);
      loadVoices();
    },
    speak(utterance) {
      const interruptedUtterance = currentUtterance;
      currentUtterance = utterance;
      if (voices !== null) sendToEngine(utterance, voices);
      interruptedUtterance?.onFinish('interrupted');
    },
  };
}
