import { toLocalDate, type LocalDate } from '../domain/localDate';
import { qualifiesForStreak, type UsageEvent, type UsageEventDetails } from '../domain/usageEvent';
import { STORAGE_KEY_PREFIXES } from './keys';
import type { RecordStorage } from './recordStorage';
import { openUsageChunkList, type UsageChunkList } from './usageChunkList';

export const USAGE_FLUSH_DELAY_MS = 1_000;

type NewUsageEvent = Pick<UsageEventDetails, 'type'> & Partial<UsageEventDetails>;

/** Each read includes the events recorded before it, and rejects if storage is unreadable. */
export interface UsageLog {
  /** Buffers the event in memory. It is on the tap path, so it does not access storage. */
  record(event: NewUsageEvent): void;
  /** Stores the buffered events. The first call also prunes expired events. Never rejects. */
  flush(): Promise<void>;
  hasEvents(): Promise<boolean>;
  /** Both dates are inclusive. Reads only the chunks of that range. */
  readEvents(startDate: LocalDate, endDate: LocalDate): Promise<UsageEvent[]>;
  /** The dates that qualify for a streak, ascending. They are never pruned. */
  readActiveDates(): Promise<LocalDate[]>;
}

export function createUsageLog(records: RecordStorage): UsageLog {
  const bufferedEvents: UsageEvent[] = [];
  const savedActiveDates = new Set<LocalDate>();
  let chunkListPromise: Promise<UsageChunkList> | undefined;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  // Each date has its own key, so saving one needs no read and cannot damage another.
  function saveActiveDates(): void {
    for (const { type, localDate } of bufferedEvents) {
      if (qualifiesForStreak(type) && !savedActiveDates.has(localDate)) {
        savedActiveDates.add(localDate);
        records.save(`${STORAGE_KEY_PREFIXES.activeDate}${localDate}`, true);
      }
    }
  }

  async function getUpdatedChunkList(): Promise<UsageChunkList> {
    chunkListPromise ??= openUsageChunkList(records).catch((error: unknown) => {
      chunkListPromise = undefined;
      throw error;
    });
    const chunkList = await chunkListPromise;
    saveActiveDates();
    chunkList.append(bufferedEvents.splice(0));
    return chunkList;
  }

  async function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    try {
      await getUpdatedChunkList();
    } catch {
      // The chunk keys are unknown, so the events stay buffered until the next flush.
      saveActiveDates();
    }
  }

  return {
    flush,
    record(event) {
      const now = new Date();
      bufferedEvents.push({
        cardId: null,
        categoryId: null,
        wordCount: 0,
        cardIds: [],
        ...event,
        timestamp: now.getTime(),
        localDate: toLocalDate(now),
      });
      flushTimer ??= setTimeout(() => void flush(), USAGE_FLUSH_DELAY_MS);
    },
    async hasEvents() {
      return !(await getUpdatedChunkList()).isEmpty();
    },
    async readEvents(startDate, endDate) {
      return (await getUpdatedChunkList()).readRange(startDate, endDate);
    },
    async readActiveDates() {
      saveActiveDates();
      const keys = await records.listKeys(STORAGE_KEY_PREFIXES.activeDate);
      return keys.map((key) => key.slice(STORAGE_KEY_PREFIXES.activeDate.length)).sort();
    },
  };
}
