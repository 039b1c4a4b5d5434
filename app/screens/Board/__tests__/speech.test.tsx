import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../../../test/clock';
import { UTTERANCE_DURATION_MS } from '../../../../test/fakes/speech';
import { getControl, launchApp, press, setAppState } from '../../../../test/renderApp';
import { createCustomCard, createInstalledServices } from '../../../../test/storedData';
import {
  ENGINE_INITIALIZATION_TIMEOUT_MS,
  UTTERANCE_START_TIMEOUT_MS,
} from '../../../services/speechController';
import { FLASH_DURATION_MS } from '../../../stores/speechStore';

function createAndroidVoice(id, language) {
  return { id, name: id, language };
}

async function launchWithSpeech(speechFields, settings = {}) {
  const services = createInstalledServices({ settings });
  Object.assign(services.speech, speechFields);
  return (await launchApp(services)).speech;
}

test('the saved voice and rate are used', async () => {
  const speech = await launchWithSpeech({}, { voiceId: 'voice.daniel', voiceRate: 0.7 });
  await press('Yes');
  expect(speech.utterances).toMatchObject([{ voiceId: 'voice.daniel', rate: 0.7 }]);
});

test('the default voice speaks if the saved voice no longer exists', async () => {
  const speech = await launchWithSpeech({}, { voiceId: 'voice.uninstalled' });
  await press('Yes');
  expect(speech.utterances).toMatchObject([{ text: 'Yes', voiceId: null }]);
});

test('a local English voice replaces a saved network voice', async () => {
  const voices = [
    createAndroidVoice('de-de-x-a-local', 'de-DE'),
    createAndroidVoice('en-us-x-a-network', 'en-US'),
    createAndroidVoice('en-us-x-a-local', 'en-US'),
  ];
  const speech = await launchWithSpeech({ voices }, { voiceId: 'en-us-x-a-network' });
  await press('Yes');
  expect(speech.utterances).toMatchObject([{ voiceId: 'en-us-x-a-local' }]);
});

test('the default voice replaces a voice that failed', async () => {
  const speech = await launchWithSpeech({}, { voiceId: 'voice.daniel' });
  speech.behavior = 'reportError';
  await press('Yes', 'No');
  expect(speech.utterances.map(({ voiceId }) => voiceId)).toEqual(['voice.daniel', null]);
});

test('each utterance stops the current one first', async () => {
  const speech = await launchWithSpeech({});
  await press('Yes', 'No');
  expect(speech.calls).toEqual(['stop', 'speak', 'stop', 'speak']);
});

test('the end of an interrupted utterance does not unmark the new card', async () => {
  await launchApp();
  await press('Yes', 'No');
  await advanceTime(UTTERANCE_DURATION_MS / 2);
  expect(within(getControl('No')).getByTestId('speaking-outline')).toBeVisible();
});

test.each(['reportError', 'throw', 'neverStart'])(
  'the engine behavior "%s" flashes the label and shows a toast',
  async (behavior) => {
    await launchWithSpeech({ behavior });
    await press('Stop');
    if (behavior === 'neverStart') await advanceTime(UTTERANCE_START_TIMEOUT_MS);

    expect(within(screen.getByTestId('speech-failure-flash')).getByText('Stop')).toBeVisible();
    expect(screen.getByText('Speech unavailable')).toBeVisible();
  },
);

test('the next tap works after the engine never called back', async () => {
  const speech = await launchWithSpeech({ behavior: 'neverStart' });
  await press('Stop');
  await advanceTime(UTTERANCE_START_TIMEOUT_MS);

  speech.behavior = 'speak';
  await press('Yes');

  expect(speech.spokenTexts).toEqual(['Stop', 'Yes']);
  expect(screen.queryByTestId('speech-failure-flash')).toBeNull();
});

test('the flash ends by itself', async () => {
  await launchWithSpeech({ behavior: 'throw' });
  await press('Stop');
  await advanceTime(FLASH_DURATION_MS);
  expect(screen.queryByTestId('speech-failure-flash')).toBeNull();
});

test('a toast is announced to the screen reader', async () => {
  await launchWithSpeech({ behavior: 'throw' });
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press('Stop');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Speech unavailable');
});

test('of five taps before the engine is ready, only the last is spoken', async () => {
  const voices = new Promise((resolve) => setTimeout(() => resolve([]), 1_000));
  const speech = await launchWithSpeech({ voices });
  await press('More', 'All Done', 'Stop', 'Yes', 'No');
  await advanceTime(1_000);
  expect(speech.spokenTexts).toEqual(['No']);
});

test('a voice that failed is tried again after the app returns to the foreground', async () => {
  const speech = await launchWithSpeech({ behavior: 'reportError' }, { voiceId: 'voice.daniel' });
  await press('Yes');
  await setAppState('active');
  await press('No');
  expect(speech.utterances.at(-1).voiceId).toBe('voice.daniel');
});

test('a tap is flashed if the engine never initializes', async () => {
  await launchWithSpeech({ voices: new Promise(() => undefined) });
  await press('Yes');
  await advanceTime(ENGINE_INITIALIZATION_TIMEOUT_MS);
  expect(screen.getByTestId('speech-failure-flash')).toBeVisible();
});

test('an engine that initializes after the timeout speaks only later taps', async () => {
  const delayMs = 2 * ENGINE_INITIALIZATION_TIMEOUT_MS;
  const speech = await launchWithSpeech({
    voices: new Promise((resolve) => setTimeout(() => resolve([]), delayMs)),
  });
  await advanceTime(ENGINE_INITIALIZATION_TIMEOUT_MS);
  await press('More', 'Stop');
  await advanceTime(ENGINE_INITIALIZATION_TIMEOUT_MS);
  await press('Yes');
  expect(speech.spokenTexts).toEqual(['Yes']);
});

test('a voice list that fails to load does not prevent speech', async () => {
  const speech = await launchWithSpeech({
    getVoices: () => Promise.reject(new Error('Simulated getVoices failure.')),
  });
  await press('Yes');
  expect(speech.spokenTexts).toEqual(['Yes']);
});

test('the audio session is configured at launch and on foreground', async () => {
  const speech = await launchWithSpeech({});
  await setAppState('background');
  await setAppState('active');
  expect(speech.configureAudioSession).toHaveBeenCalledTimes(2);
});

test('a lone "I" is not read as a capital letter', async () => {
  const { speech } = await launchApp(
    createInstalledServices({ customCards: [createCustomCard('I')] }),
  );
  await press('People', 'I');
  expect(speech.spokenTexts).toEqual(['i']);
});
