import type { LocalDate } from './localDate';

export const MAX_USAGE_EVENT_COUNT = 50_000;
export const USAGE_RETENTION_DAYS = 365;

export const USAGE_EVENT_TYPES = ['card', 'quick', 'sentence', 'typed', 'phrase', 'calm'] as const;

export type UsageEventType = (typeof USAGE_EVENT_TYPES)[number];

/** What happened, without when. It never holds typed text. */
export interface UsageEventDetails {
  type: UsageEventType;
  cardId: string | null;
  categoryId: string | null;
  wordCount: number;
  /** The cards of a sentence, in order. Empty for every other type. */
  cardIds: readonly string[];
}

export interface UsageEvent extends UsageEventDetails {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** The device's date when the event happened; it does not change with the time zone. */
  localDate: LocalDate;
}

/** Whether an event of `type` makes its date count toward a streak. */
export function qualifiesForStreak(type: UsageEventType): boolean {
  return type !== 'calm';
}
