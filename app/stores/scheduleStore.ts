import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '../domain/localDate';
import { scheduleItemSchema, type ScheduleItem } from '../domain/schedule';
import { STORAGE_KEY_PREFIXES } from '../persistence/keys';
import { parseList } from '../persistence/parseList';
import type { RecordStorage } from '../persistence/recordStorage';

export type ScheduleDay =
  { status: 'ready'; items: readonly ScheduleItem[] } | { status: 'unreadable' };

export interface ScheduleState {
  /** Only the dates that were loaded since launch. */
  days: Readonly<Record<LocalDate, ScheduleDay>>;
  /** Reads `date` from storage, unless it is already in `days`. */
  loadDay(date: LocalDate): Promise<ScheduleDay>;
  /** Does nothing unless `date` is loaded and readable, so no stored item is overwritten unseen. */
  updateItems(
    date: LocalDate,
    update: (items: readonly ScheduleItem[]) => readonly ScheduleItem[],
  ): void;
}

function getScheduleKey(date: LocalDate): string {
  return `${STORAGE_KEY_PREFIXES.schedule}${date}`;
}

async function readDay(records: RecordStorage, date: LocalDate): Promise<ScheduleDay> {
  const result = await records.load(getScheduleKey(date), (data) =>
    parseList(data, scheduleItemSchema),
  );
  if (result.status === 'unreadable') return result;
  return { status: 'ready', items: result.status === 'loaded' ? result.value : [] };
}

export function createScheduleStore(records: RecordStorage): StoreApi<ScheduleState> {
  const pendingReads = new Map<LocalDate, Promise<ScheduleDay>>();

  return createStore<ScheduleState>((set, get) => {
    function setDay(date: LocalDate, day: ScheduleDay): ScheduleDay {
      set({ days: { ...get().days, [date]: day } });
      return day;
    }

    return {
      days: {},
      async loadDay(date) {
        const loadedDay = get().days[date];
        if (loadedDay) return loadedDay;
        const read =
          pendingReads.get(date) ?? readDay(records, date).then((day) => setDay(date, day));
        pendingReads.set(date, read);
        return read;
      },
      updateItems(date, update) {
        const day = get().days[date];
        if (day?.status !== 'ready') return;
        const items = update(day.items);
        setDay(date, { status: 'ready', items });
        if (items.length > 0) records.save(getScheduleKey(date), items);
        else records.remove(getScheduleKey(date));
      },
    };
  });
}
