import type { SpeechService, UtteranceOptions, Voice } from '../../app/services/types';

declare global {
  interface Window {
    spokenTexts: string[];
  }
}

const SIMULATED_START_DELAY_MS = 20;
const SIMULATED_BASE_DURATION_MS = 500;
const SIMULATED_CHARACTER_DURATION_MS = 50;

/** Listed in a browser that has no voices. The identifiers follow Android's format. */
const SIMULATED_VOICES: Voice[] = ['en-US', 'en-GB', 'en-AU', 'es-ES', 'fr-FR'].map((language) => {
  const id = `${language.toLowerCase()}-x-preview-local`;
  return { id, name: id, language };
});

function getLocalVoices(): SpeechSynthesisVoice[] {
  return window.speechSynthesis.getVoices().filter(({ localService }) => localService);
}

function speakAloud(text: string, { rate, voiceId, onStart, onEnd }: UtteranceOptions): void {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.rate = rate;
  utterance.lang = 'en';
  utterance.voice = getLocalVoices().find(({ voiceURI }) => voiceURI === voiceId) ?? null;
  utterance.onstart = onStart;
  utterance.onend = onEnd;
  window.speechSynthesis.speak(utterance);
}

function simulateSpeech(text: string, { onStart, onEnd }: UtteranceOptions): void {
  setTimeout(onStart, SIMULATED_START_DELAY_MS);
  setTimeout(onEnd, SIMULATED_BASE_DURATION_MS + text.length * SIMULATED_CHARACTER_DURATION_MS);
}

export function createBrowserSpeech(failures: ReadonlySet<string>): SpeechService {
  window.spokenTexts = [];
  // Chromium fills its voice list asynchronously, after the first `getVoices` call.
  let hasVoices = getLocalVoices().length > 0;
  window.speechSynthesis.onvoiceschanged = () => (hasVoices = getLocalVoices().length > 0);

  return {
    speak(text, options) {
      if (failures.has('speech')) throw new Error('Simulated failure: speech.');
      window.spokenTexts.push(text);
      if (hasVoices) speakAloud(text, options);
      else simulateSpeech(text, options);
    },
    async stop() {
      if (hasVoices) window.speechSynthesis.cancel();
    },
    async getVoices() {
      if (failures.has('speech')) return [];
      if (!hasVoices) return SIMULATED_VOICES;
      return getLocalVoices().map(({ voiceURI, name, lang }) => ({
        id: voiceURI,
        name,
        language: lang,
      }));
    },
    configureAudioSession: () => Promise.resolve(),
  };
}
