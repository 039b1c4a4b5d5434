import { z } from 'zod/v3';

export const categorySchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** A symbol name. */
  icon: z.string(),
  order: z.number().int(),
  isSeed: z.boolean(),
});

export const cardSchema = z.object({
  id: z.string().min(1),
  categoryId: z.string().min(1),
  label: z.string().min(1),
  speakText: z.string().nullable(),
  symbol: z.string().nullable(),
  /** A file name in the photo directory, whose path changes with each iOS app update. */
  imageUri: z.string().nullable(),
  isSeed: z.boolean(),
  hidden: z.boolean(),
  order: z.number().int(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Category = z.infer<typeof categorySchema>;
export type Card = z.infer<typeof cardSchema>;

/** The hidden system category that holds the Quick Words. */
export const QUICK_WORDS_CATEGORY_ID = 'quick-words';

export function getSpokenText(card: Pick<Card, 'label' | 'speakText'>): string {
  return card.speakText ?? card.label;
}

/** Returns the cards of `categoryId` in board order, including hidden cards. */
export function getCategoryCards(cards: readonly Card[], categoryId: string): Card[] {
  return cards
    .filter((card) => card.categoryId === categoryId)
    .sort((first, second) => first.order - second.order);
}
