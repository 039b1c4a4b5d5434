import { addLocalDays, type LocalDate } from './localDate';

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
}

/** `activeDates` is ascending and has no duplicates. */
export function calculateStreaks(activeDates: readonly LocalDate[], today: LocalDate): Streaks {
  const runLengthByEndDate = new Map<LocalDate, number>();
  let longestStreak = 0;
  for (const date of activeDates) {
    const runLength = (runLengthByEndDate.get(addLocalDays(date, -1)) ?? 0) + 1;
    runLengthByEndDate.set(date, runLength);
    longestStreak = Math.max(longestStreak, runLength);
  }
  const currentStreak =
    runLengthByEndDate.get(today) ?? runLengthByEndDate.get(addLocalDays(today, -1)) ?? 0;
  return { currentStreak, longestStreak };
}
