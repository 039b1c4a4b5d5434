import ISO6391 from 'iso-639-1';

import type { Voice } from './types';

export const DEFAULT_VOICE_NAME = 'Default voice';

const REGION_NAMES: Readonly<Record<string, string>> = {
  AU: 'Australia',
  BR: 'Brazil',
  CA: 'Canada',
  CN: 'China',
  DE: 'Germany',
  ES: 'Spain',
  FR: 'France',
  GB: 'United Kingdom',
  IE: 'Ireland',
  IN: 'India',
  MX: 'Mexico',
  NG: 'Nigeria',
  NZ: 'New Zealand',
  PT: 'Portugal',
  TW: 'Taiwan',
  US: 'United States',
  ZA: 'South Africa',
};

export interface NamedVoice {
  id: string;
  name: string;
  regionName: string | undefined;
}

export interface VoiceGroup {
  languageName: string;
  voices: NamedVoice[];
}

/** Android uses the identifier, such as `en-us-x-sfg-local`, as the name. */
function hasReadableName({ name }: Voice): boolean {
  return !/^[a-z]{2,3}[-_]/.test(name);
}

function compareLanguageNames(first: string, second: string): number {
  const englishFirst = Number(second === 'English') - Number(first === 'English');
  return englishFirst || first.localeCompare(second);
}

/** Groups `voices` by language, English first. A voice without a readable name is numbered. */
export function groupVoices(voices: readonly Voice[]): VoiceGroup[] {
  const voicesByLanguage = new Map<string, NamedVoice[]>();
  // Android returns voices in no fixed order; sorting keeps each number stable.
  const sortedVoices = [...voices].sort(
    (first, second) =>
      first.language.localeCompare(second.language) || first.name.localeCompare(second.name),
  );
  for (const voice of sortedVoices) {
    const [languageCode = '', regionCode = ''] = voice.language.split(/[-_]/);
    const languageName = ISO6391.getName(languageCode.toLowerCase()) || 'Other languages';
    const group = voicesByLanguage.get(languageName) ?? [];
    group.push({
      id: voice.id,
      name: hasReadableName(voice) ? voice.name : `${languageName} voice ${group.length + 1}`,
      regionName: REGION_NAMES[regionCode.toUpperCase()],
    });
    voicesByLanguage.set(languageName, group);
  }
  return [...voicesByLanguage]
    .map(([languageName, namedVoices]) => ({ languageName, voices: namedVoices }))
    .sort((first, second) => compareLanguageNames(first.languageName, second.languageName));
}
