import type { Settings } from '../domain/settings';
import { useStores } from './useStores';

const VOICE_SAMPLE = 'Hello! This is my voice.';

/** Returns a function that applies a voice setting and speaks a sample with it. */
export function useVoiceSample(): (
  changes: Partial<Pick<Settings, 'voiceId' | 'voiceRate'>>,
) => void {
  const { settings, speech } = useStores();
  return (changes) => {
    settings.getState().updateSettings(changes);
    speech.getState().speak({ text: VOICE_SAMPLE, sourceId: 'voiceSample' });
  };
}
