import type { SpeechService, UtteranceOptions, Voice } from '../../app/services/types';

export const UTTERANCE_DURATION_MS = 500;

export class FakeSpeech implements SpeechService {
  utterances: (UtteranceOptions & { text: string })[] = [];
  calls: ('stop' | 'speak')[] = [];
  behavior: 'speak' | 'reportError' | 'throw' | 'neverStart' | 'neverEnd' = 'speak';
  voices: Voice[] | Promise<Voice[]> = [
    { id: 'voice.amelie', name: 'Amélie', language: 'fr-CA' },
    { id: 'voice.daniel', name: 'Daniel', language: 'en-GB' },
  ];
  configureAudioSession = jest.fn(async () => undefined);

  get spokenTexts() {
    return this.utterances.map(({ text }) => text);
  }

  speak(text, options) {
    if (this.behavior === 'throw') throw new Error('Simulated speech engine failure.');
    this.calls.push('speak');
    this.utterances.push({ text, ...options });
    if (this.behavior === 'reportError') setTimeout(options.onError, 0);
    if (this.behavior === 'speak' || this.behavior === 'neverEnd') setTimeout(options.onStart, 0);
    if (this.behavior === 'speak') setTimeout(options.onEnd, UTTERANCE_DURATION_MS);
  }

  /** Like iOS, it reports the end of the stopped utterance. */
  async stop() {
    this.calls.push('stop');
    const stoppedUtterance = this.utterances.at(-1);
    if (stoppedUtterance) setTimeout(stoppedUtterance.onEnd, 0);
  }

  async getVoices() {
    return this.voices;
  }
}
