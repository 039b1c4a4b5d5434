import { useEffect } from 'react';

import type { LocalDate } from '../domain/localDate';
import type { ScheduleDay } from '../stores/scheduleStore';
import { useScheduleStore } from './useStores';

/** Returns `undefined` while `date` loads. */
export function useScheduleDay(date: LocalDate): ScheduleDay | undefined {
  const loadDay = useScheduleStore((state) => state.loadDay);
  useEffect(() => void loadDay(date), [loadDay, date]);
  return useScheduleStore((state) => state.days[date]);
}
