import { useEffect, useState } from 'react';

import { toLocalDate, type LocalDate } from '../../domain/localDate';
import { getRangeStart, summarizeProgress, type ProgressSummary } from '../../domain/progress';
import { useClockValue } from '../../hooks/useClockValue';
import { useStores } from '../../hooks/useStores';
import type { Stores } from '../../stores/createStores';

type ProgressState =
  { status: 'loading' | 'empty' | 'unreadable' } | { status: 'ready'; summary: ProgressSummary };

async function loadProgress(
  stores: Stores,
  today: LocalDate,
  dayCount: number,
): Promise<ProgressState> {
  const { usageLog, cards } = stores;
  try {
    const [hasEvents, events, activeDates] = await Promise.all([
      usageLog.hasEvents(),
      usageLog.readEvents(getRangeStart(today, dayCount), today),
      usageLog.readActiveDates(),
    ]);
    if (!hasEvents && activeDates.length === 0) return { status: 'empty' };
    const summary = summarizeProgress({
      ...cards.getState(),
      today,
      dayCount,
      events,
      activeDates,
    });
    return { status: 'ready', summary };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Keeps the previous summary until the summary for a new `dayCount` is loaded. */
export function useProgressSummary(dayCount: number): ProgressState {
  const stores = useStores();
  const today = useClockValue(toLocalDate);
  const [state, setState] = useState<ProgressState>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    void loadProgress(stores, today, dayCount).then((loadedState) => {
      if (isCurrent) setState(loadedState);
    });
    return () => {
      isCurrent = false;
    };
  }, [stores, today, dayCount]);

  return state;
}
