import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['\u2018\u2019]/g;

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Removes differences of letter case, accents, apostrophes and whitespace. */
export function normalizeForSearch(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase();
}

/** Counts grapheme clusters, so an emoji or an accented letter counts as 1. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first grapheme cluster of `text`, or an empty string for blank text. */
export function getFirstCharacter(text: string): string {
  const [firstCharacter = ''] = splitGraphemes(text.trim());
  return firstCharacter;
}

/** Formats `count` with `singular` or `plural`, such as "1 card" or "2 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
