import { getCategoryCards, QUICK_WORDS_CATEGORY_ID, type Card } from './card';
import { normalizeCardFields, type CardFields } from './cardDraft';
import { moveItem } from './moveItem';
import { normalizeForSearch } from './text';

export const MAX_CUSTOM_CARD_COUNT = 500;

export function isAtCustomCardLimit(cards: readonly Card[]): boolean {
  return cards.filter(({ isSeed }) => !isSeed).length >= MAX_CUSTOM_CARD_COUNT;
}

export function excludeQuickWords(cards: readonly Card[]): Card[] {
  return cards.filter(({ categoryId }) => categoryId !== QUICK_WORDS_CATEGORY_ID);
}

/** Updates or adds the card `cardId`. A card that enters a category goes last in it. */
export function upsertCard(
  cards: readonly Card[],
  cardId: string,
  fields: CardFields,
  now: Date,
): Card[] {
  const timestamp = now.toISOString();
  const existingCard = cards.find(({ id }) => id === cardId);
  const nextOrder = (getCategoryCards(cards, fields.categoryId).at(-1)?.order ?? -1) + 1;
  const savedCard: Card = {
    id: cardId,
    isSeed: false,
    hidden: false,
    createdAt: timestamp,
    ...existingCard,
    ...normalizeCardFields(fields),
    order: existingCard?.categoryId === fields.categoryId ? existingCard.order : nextOrder,
    updatedAt: timestamp,
  };
  if (!existingCard) return [...cards, savedCard];
  return cards.map((card) => (card === existingCard ? savedCard : card));
}

export function setCardsHidden(
  cards: readonly Card[],
  cardIds: readonly string[],
  hidden: boolean,
): Card[] {
  const changedIds = new Set(cardIds);
  return cards.map((card) => (changedIds.has(card.id) ? { ...card, hidden } : card));
}

/** Moves the card at `fromIndex` of `categoryId` to `toIndex`. Indexes count hidden cards. */
export function moveCard(
  cards: readonly Card[],
  categoryId: string,
  fromIndex: number,
  toIndex: number,
): Card[] {
  const reorderedCards = moveItem(getCategoryCards(cards, categoryId), fromIndex, toIndex);
  const orderById = new Map(reorderedCards.map(({ id }, order) => [id, order]));
  return cards.map((card) => {
    const order = orderById.get(card.id) ?? card.order;
    return order === card.order ? card : { ...card, order };
  });
}

/** Returns the cards whose label or spoken text contains `query`; all cards if it is blank. */
export function searchCards(cards: readonly Card[], query: string): readonly Card[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') return cards;
  return cards.filter(({ label, speakText }) =>
    [label, speakText].some((text) => text && normalizeForSearch(text).includes(normalizedQuery)),
  );
}
