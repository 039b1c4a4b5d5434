import { QUICK_WORDS_CATEGORY_ID, type Card } from '../../app/domain/card';
import { addLocalDays, parseLocalDate, type LocalDate } from '../../app/domain/localDate';
import type { UsageEvent, UsageEventDetails } from '../../app/domain/usageEvent';

const FIRST_EVENT_OFFSET_MS = 7 * 3_600_000;
const EVENT_INTERVAL_MS = 120_000;
const GOLDEN_RATIO = 0.618034;

/** A deterministic, evenly distributed value from 0 to 1. */
function getFraction(index: number): number {
  return (index * GOLDEN_RATIO) % 1;
}

/** Cards near the start of `cards` are selected most often. */
function selectCards(cards: readonly Card[], eventIndex: number, cardCount: number): Card[] {
  return Array.from({ length: cardCount }).flatMap(
    (_, offset) => cards[Math.floor(getFraction(eventIndex + offset) ** 3 * cards.length)] ?? [],
  );
}

function createDetails(cards: readonly Card[], eventIndex: number): UsageEventDetails {
  const empty = { cardId: null, categoryId: null, wordCount: 0, cardIds: [] };
  if (eventIndex % 61 === 0) return { ...empty, type: 'calm' };
  if (eventIndex % 43 === 0) return { ...empty, type: 'typed', wordCount: 4 };
  if (eventIndex % 29 === 0) return { ...empty, type: 'phrase', wordCount: 5 };
  if (eventIndex % 11 === 0) {
    const cardIds = selectCards(cards, eventIndex, 2 + (eventIndex % 3)).map(({ id }) => id);
    return { ...empty, type: 'sentence', wordCount: cardIds.length, cardIds };
  }
  const [card] = selectCards(cards, eventIndex, 1);
  if (!card) throw new Error('generateEvents requires at least 1 card.');
  const type = card.categoryId === QUICK_WORDS_CATEGORY_ID ? 'quick' : 'card';
  return { ...empty, type, cardId: card.id, categoryId: card.categoryId, wordCount: 1 };
}

/** `dailyEventCounts` ends with the count for `today`. */
export function generateEvents(
  cards: readonly Card[],
  dailyEventCounts: readonly number[],
  today: LocalDate,
): UsageEvent[] {
  const events: UsageEvent[] = [];
  dailyEventCounts.forEach((eventCount, dayIndex) => {
    const localDate = addLocalDays(today, dayIndex + 1 - dailyEventCounts.length);
    const firstTimestamp = parseLocalDate(localDate).getTime() + FIRST_EVENT_OFFSET_MS;
    for (let index = 0; index < eventCount; index += 1) {
      const timestamp = firstTimestamp + index * EVENT_INTERVAL_MS;
      events.push({ ...createDetails(cards, events.length), timestamp, localDate });
    }
  });
  return events;
}
