import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { deviceSpeech } from '../speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech');

const callbacks = { onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

test("passes the language 'en' when voiceId is null", () => {
  deviceSpeech.speak('Water', { rate: 1, voiceId: null, ...callbacks });

  expect(Speech.speak).toHaveBeenCalledWith('Water', expect.objectContaining({ language: 'en' }));
});

test('leaves the audio mode unchanged', async () => {
  await deviceSpeech.configureAudioSession();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
