import { QUICK_WORDS_CATEGORY_ID, type Card, type Category } from './card';
import { addLocalDays, type LocalDate } from './localDate';
import { calculateStreaks, type Streaks } from './streaks';
import type { UsageEvent, UsageEventType } from './usageEvent';

const TOP_CARD_COUNT = 10;

export interface DayTotal {
  date: LocalDate;
  tapCount: number;
}

export interface CardTotal {
  cardId: string;
  label: string;
  /** `null` if the card was deleted. */
  card: Card | null;
  count: number;
}

export interface CategoryTotal {
  categoryId: string;
  name: string;
  /** A symbol name. */
  icon: string | null;
  count: number;
}

/** Every figure except the streaks covers `startDate` to `endDate`, inclusive. */
export interface ProgressSummary extends Streaks {
  startDate: LocalDate;
  endDate: LocalDate;
  eventCount: number;
  tapCount: number;
  todayTapCount: number;
  days: DayTotal[];
  topCards: CardTotal[];
  topSentenceCards: CardTotal[];
  categoryTotals: CategoryTotal[];
  sentenceCount: number;
  averageSentenceLength: number;
  distinctCardCount: number;
  typedCount: number;
  phraseCount: number;
  calmCount: number;
}

interface ProgressInput {
  today: LocalDate;
  dayCount: number;
  /** The events from `getRangeStart(today, dayCount)` to `today`. */
  events: readonly UsageEvent[];
  activeDates: readonly LocalDate[];
  cards: readonly Card[];
  categories: readonly Category[];
}

export function getRangeStart(today: LocalDate, dayCount: number): LocalDate {
  return addLocalDays(today, 1 - dayCount);
}

function countOccurrences(values: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Descending by count. Equal counts keep the order of first occurrence. */
function rankByCount(values: readonly string[]): [value: string, count: number][] {
  return [...countOccurrences(values)].sort((first, second) => second[1] - first[1]);
}

function getTopCards(cardIds: readonly string[], cards: readonly Card[]): CardTotal[] {
  return rankByCount(cardIds)
    .slice(0, TOP_CARD_COUNT)
    .map(([cardId, count]) => {
      const card = cards.find(({ id }) => id === cardId) ?? null;
      return { cardId, label: card?.label ?? 'Deleted card', card, count };
    });
}

function getCategoryTotals(
  categoryIds: readonly string[],
  categories: readonly Category[],
): CategoryTotal[] {
  return rankByCount(categoryIds).map(([categoryId, count]) => {
    if (categoryId === QUICK_WORDS_CATEGORY_ID) {
      return { categoryId, name: 'Quick Words', icon: 'yes', count };
    }
    const category = categories.find(({ id }) => id === categoryId);
    return { categoryId, name: category?.name ?? 'Other', icon: category?.icon ?? null, count };
  });
}

/** The one calculation behind both the dashboard and the report. */
export function summarizeProgress(input: ProgressInput): ProgressSummary {
  const { today, dayCount, events, activeDates, cards, categories } = input;
  const getEvents = (...types: UsageEventType[]): UsageEvent[] =>
    events.filter(({ type }) => types.includes(type));

  const startDate = getRangeStart(today, dayCount);
  const taps = getEvents('card', 'quick');
  const sentences = getEvents('sentence');
  const tapCountByDate = countOccurrences(taps.map(({ localDate }) => localDate));
  const tappedCardIds = taps.flatMap(({ cardId }) => cardId ?? []);
  const tappedCategoryIds = taps.flatMap(({ categoryId }) => categoryId ?? []);
  const sentenceCardIds = sentences.flatMap(({ cardIds }) => cardIds);

  return {
    ...calculateStreaks(activeDates, today),
    startDate,
    endDate: today,
    eventCount: events.length,
    tapCount: taps.length,
    todayTapCount: tapCountByDate.get(today) ?? 0,
    days: Array.from({ length: dayCount }, (_, dayIndex) => {
      const date = addLocalDays(startDate, dayIndex);
      return { date, tapCount: tapCountByDate.get(date) ?? 0 };
    }),
    topCards: getTopCards(tappedCardIds, cards),
    topSentenceCards: getTopCards(sentenceCardIds, cards),
    categoryTotals: getCategoryTotals(tappedCategoryIds, categories),
    sentenceCount: sentences.length,
    averageSentenceLength: sentences.length > 0 ? sentenceCardIds.length / sentences.length : 0,
    distinctCardCount: new Set([...tappedCardIds, ...sentenceCardIds]).size,
    typedCount: getEvents('typed').length,
    phraseCount: getEvents('phrase').length,
    calmCount: getEvents('calm').length,
  };
}
