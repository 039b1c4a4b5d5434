import type { LocalDate } from './localDate';

const DAY_MS = 86_400_000;

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
}

/** `Date.parse` reads `YYYY-MM-DD` as UTC, where consecutive dates are exactly one day apart. */
function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** `activeDates` is ascending and has no duplicates. */
export function calculateStreaks(activeDates: readonly LocalDate[], today: LocalDate): Streaks {
  const runLengthByLastDay = new Map<number, number>();
  let longestStreak = 0;
  for (const day of activeDates.map(getDayNumber)) {
    const runLength = (runLengthByLastDay.get(day - 1) ?? 0) + 1;
    runLengthByLastDay.set(day, runLength);
    longestStreak = Math.max(longestStreak, runLength);
  }
  const currentDay = getDayNumber(today);
  const currentStreak =
    runLengthByLastDay.get(currentDay) ?? runLengthByLastDay.get(currentDay - 1) ?? 0;
  return { currentStreak, longestStreak };
}
