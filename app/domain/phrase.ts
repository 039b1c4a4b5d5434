import { z } from 'zod/v3';

import { collapseWhitespace, countCharacters } from './text';

export const MAX_MESSAGE_LENGTH = 200;
export const MAX_PHRASE_COUNT = 100;

export const savedPhraseSchema = z.object({
  id: z.string().min(1),
  text: z.string().min(1),
  createdAt: z.string(),
  useCount: z.number().int().min(0),
});

export const messageFormSchema = z.object({
  text: z
    .string()
    .refine(
      (text) => countCharacters(text.trim()) <= MAX_MESSAGE_LENGTH,
      `Keep it to ${MAX_MESSAGE_LENGTH} characters.`,
    ),
});

export type SavedPhrase = z.infer<typeof savedPhraseSchema>;
export type MessageFormValues = z.infer<typeof messageFormSchema>;

function getComparisonKey(text: string): string {
  return collapseWhitespace(text)
    .normalize()
    .replace(/\u2019/g, "'")
    .toLowerCase();
}

/** Ignores letter case and extra whitespace. Accents are significant. */
export function isPhraseSaved(phrases: readonly SavedPhrase[], text: string): boolean {
  const key = getComparisonKey(text);
  return phrases.some((phrase) => getComparisonKey(phrase.text) === key);
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}
