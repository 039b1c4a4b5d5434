import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}
