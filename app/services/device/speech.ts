import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService, UtteranceOptions, Voice } from '../types';

function getVoiceOptions(voiceId: string | null): Speech.SpeechOptions {
  if (voiceId !== null) {
    return { voice: voiceId };
  }
  // Android defaults to the device language. It passes `language` to `Locale(String)`, which
  // accepts a language code but not a tag such as `en-US`.
  return Platform.OS === 'android' ? { language: 'en' } : {};
}

function speakText(text: string, options: UtteranceOptions): void {
  Speech.speak(text, {
    ...getVoiceOptions(options.voiceId),
    rate: options.rate,
    onStart: options.onStart,
    onDone: options.onEnd,
    onStopped: options.onEnd,
    onError: options.onError,
  });
}

async function getVoices(): Promise<Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
}

async function configureAudioSession(): Promise<void> {
  if (Platform.OS === 'ios') {
    await setAudioModeAsync({ playsInSilentMode: true });
  }
}

export const deviceSpeech: SpeechService = {
  speak: speakText,
  stop: () => Speech.stop(),
  getVoices,
  configureAudioSession,
};
