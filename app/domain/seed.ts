import { QUICK_WORDS_CATEGORY_ID, type Card, type Category } from './card';
import vocabulary from './vocabulary.json';

const SEED_TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** Stored schedules and usage events refer to these ids, so the format never changes. */
export function getSeedCardId(symbol: string): string {
  return `seed-${symbol}`;
}

function createSeedCards(categoryId: string, words: { label: string; symbol: string }[]): Card[] {
  return words.map(({ label, symbol }, order) => ({
    id: getSeedCardId(symbol),
    categoryId,
    label,
    speakText: null,
    symbol,
    imageUri: null,
    isSeed: true,
    hidden: false,
    order,
    createdAt: SEED_TIMESTAMP,
    updatedAt: SEED_TIMESTAMP,
  }));
}

export const SEED_CATEGORIES: readonly Category[] = vocabulary.categories.map(
  ({ id, name, icon }, order) => ({ id, name, icon, order, isSeed: true }),
);

/** Quick Words cannot be edited or hidden, so the bar renders this constant. */
export const QUICK_WORDS: readonly Card[] = createSeedCards(
  QUICK_WORDS_CATEGORY_ID,
  vocabulary.quickWords,
);

/** The 129 board cards and the 5 Quick Words. */
export const SEED_CARDS: readonly Card[] = [
  ...vocabulary.categories.flatMap(({ id, cards }) => createSeedCards(id, cards)),
  ...QUICK_WORDS,
];
