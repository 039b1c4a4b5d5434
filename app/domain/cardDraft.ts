import { z } from 'zod/v3';

import { cardSchema, type Card } from './card';
import { collapseWhitespace, countCharacters } from './text';

export const MAX_LABEL_LENGTH = 40;
export const MAX_SPEAK_TEXT_LENGTH = 120;

/** The length of `text` as it would be saved. */
export function getSavedLength(text: string): number {
  return countCharacters(collapseWhitespace(text));
}

export const labelSchema = z
  .string()
  .refine((label) => getSavedLength(label) > 0, 'Type a label first.')
  .refine(
    (label) => getSavedLength(label) <= MAX_LABEL_LENGTH,
    `Keep the label to ${MAX_LABEL_LENGTH} characters.`,
  );

export const cardTextSchema = z.object({
  label: labelSchema,
  speakText: z
    .string()
    .refine(
      (speakText) => getSavedLength(speakText) <= MAX_SPEAK_TEXT_LENGTH,
      `Keep the spoken text to ${MAX_SPEAK_TEXT_LENGTH} characters.`,
    ),
});

/** The editor's fields as typed, before validation and trimming. */
const cardFieldsSchema = cardSchema
  .pick({ categoryId: true, symbol: true, imageUri: true })
  .extend({ label: z.string(), speakText: z.string() });

export const cardDraftSchema = z.object({
  /** Assigned when the editor opens, so that saving a restored draft cannot add a duplicate. */
  cardId: z.string(),
  isNew: z.boolean(),
  initialFields: cardFieldsSchema,
  fields: cardFieldsSchema,
});

export type CardText = z.infer<typeof cardTextSchema>;
export type CardFields = z.infer<typeof cardFieldsSchema>;
export type CardDraft = z.infer<typeof cardDraftSchema>;

export function getCardFields(card: Card): CardFields {
  const { label, speakText, categoryId, symbol, imageUri } = card;
  return { label, speakText: speakText ?? '', categoryId, symbol, imageUri };
}

export function areFieldsEqual(first: CardFields, second: CardFields): boolean {
  return cardFieldsSchema.keyof().options.every((field) => first[field] === second[field]);
}

/** Converts `fields` to the values that a card stores. */
export function normalizeCardFields(fields: CardFields): Pick<Card, keyof CardFields> {
  return {
    ...fields,
    label: collapseWhitespace(fields.label),
    speakText: collapseWhitespace(fields.speakText) || null,
  };
}
