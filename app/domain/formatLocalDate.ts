import { format } from 'date-fns/format';

import { parseLocalDate, type LocalDate } from './localDate';

const DATE_PATTERNS = {
  weekday: 'EEE',
  fullWeekday: 'EEEE',
  monthDay: 'MMM d',
  weekdayMonthDay: 'EEE, MMM d',
  monthDayYear: 'MMM d, yyyy',
} as const;

/** Separate from `localDate.ts`, so that the launch path does not load the date-fns locale. */
export function formatLocalDate(localDate: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseLocalDate(localDate), DATE_PATTERNS[style]);
}
