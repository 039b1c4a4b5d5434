import type { Voice } from './types';

/**
 * Android lists voices that send the text to a server, and only their identifier reveals it.
 * Its list has no fixed order, so the result is sorted to keep the default voice the same.
 */
export function getOfflineVoices(voices: readonly Voice[]): Voice[] {
  return voices
    .filter(({ id }) => !id.toLowerCase().includes('network'))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

/**
 * Returns `preferredVoiceId` if it is in `voices`, because an unknown id is silence on iOS.
 * Otherwise returns a local English voice (Android), or `null` for the engine's default.
 */
export function selectVoiceId(
  voices: readonly Voice[],
  preferredVoiceId: string | null,
): string | null {
  const isLocal = ({ id }: Voice): boolean => id.endsWith('-local');
  const voice =
    voices.find(({ id }) => id === preferredVoiceId) ??
    voices.find((voice) => isLocal(voice) && voice.language === 'en-US') ??
    voices.find((voice) => isLocal(voice) && voice.language.startsWith('en-'));
  return voice?.id ?? null;
}
