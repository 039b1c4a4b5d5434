import * as Speech from 'expo-speech';

import type { UtteranceOptions } from '../../types';
import { deviceSpeech } from '../speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech');

const options: UtteranceOptions = {
  rate: 0.8,
  voiceId: 'voice-1',
  onStart: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('passes the text, rate and voice', () => {
  deviceSpeech.speak('Water', options);

  expect(Speech.speak).toHaveBeenCalledWith(
    'Water',
    expect.objectContaining({ rate: 0.8, voice: 'voice-1' }),
  );
});

test('passes no language with a voice', () => {
  deviceSpeech.speak('Water', options);

  expect(jest.mocked(Speech.speak).mock.lastCall?.[1]).not.toHaveProperty('language');
});

test.each([
  ['onStart', 'onStart'],
  ['onDone', 'onEnd'],
  ['onStopped', 'onEnd'],
  ['onError', 'onError'],
] as const)('maps %s to %s', (libraryCallback, serviceCallback) => {
  deviceSpeech.speak('Water', options);

  const libraryOptions = jest.mocked(Speech.speak).mock.lastCall?.[1];
  expect(libraryOptions?.[libraryCallback]).toBe(options[serviceCallback]);
});

test("uses a voice's identifier as its id", async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([
    {
      identifier: 'voice-1',
      name: 'Ava',
      language: 'en-US',
      quality: Speech.VoiceQuality.Default,
    },
  ]);

  expect(await deviceSpeech.getVoices()).toEqual([
    { id: 'voice-1', name: 'Ava', language: 'en-US' },
  ]);
});
