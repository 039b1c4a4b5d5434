import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { deviceSpeech } from '../speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech');

const callbacks = { onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

test('passes neither a voice nor a language when voiceId is null', () => {
  deviceSpeech.speak('Water', { rate: 1, voiceId: null, ...callbacks });

  const libraryOptions = jest.mocked(Speech.speak).mock.lastCall?.[1];
  expect(libraryOptions).not.toHaveProperty('voice');
  expect(libraryOptions).not.toHaveProperty('language');
});

test('configures the audio session to play in silent mode', async () => {
  await deviceSpeech.configureAudioSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});
