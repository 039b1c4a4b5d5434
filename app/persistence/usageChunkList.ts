import { addLocalDays, toLocalDate, type LocalDate } from '../domain/localDate';
import { MAX_USAGE_EVENT_COUNT, USAGE_RETENTION_DAYS, type UsageEvent } from '../domain/usageEvent';
import { STORAGE_KEY_PREFIXES } from './keys';
import type { RecordStorage } from './recordStorage';
import {
  decodeEvent,
  encodeEvent,
  formatChunkKey,
  MAX_CHUNK_CHARACTER_COUNT,
  MAX_CHUNK_EVENT_COUNT,
  parseChunk,
  parseChunkKey,
  type ChunkAddress,
  type EventTuple,
} from './usageChunk';

interface WritableChunk {
  address: ChunkAddress;
  tuples: EventTuple[];
  characterCount: number;
}

export interface UsageChunkList {
  isEmpty(): boolean;
  /** Rewrites only the last chunk, and removes the oldest chunks while the log exceeds its cap. */
  append(events: readonly UsageEvent[]): void;
  /** Both dates are inclusive. Rejects if a chunk in the range is unreadable. */
  readRange(startDate: LocalDate, endDate: LocalDate): Promise<UsageEvent[]>;
}

/** Lists the stored chunks, removes the expired ones, and reads the last one. */
export async function openUsageChunkList(records: RecordStorage): Promise<UsageChunkList> {
  const keys = await records.listKeys(STORAGE_KEY_PREFIXES.usage);
  const storedAddresses = keys
    .map(parseChunkKey)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

  const oldestRetainedDate = addLocalDays(toLocalDate(new Date()), -USAGE_RETENTION_DAYS);
  const addresses: ChunkAddress[] = [];
  for (const address of storedAddresses) {
    if (address.localDate < oldestRetainedDate) records.remove(formatChunkKey(address));
    else addresses.push(address);
  }

  let writableChunk: WritableChunk | null = null;
  let nextSequenceNumber = 0;
  const lastAddress = storedAddresses.at(-1);
  if (lastAddress) {
    const result = await records.load(formatChunkKey(lastAddress), parseChunk);
    const tuples = result.status === 'loaded' ? result.value : [];
    // A chunk of unknown size counts as full, so that its key is never reused.
    nextSequenceNumber = lastAddress.sequenceNumber + (tuples.length || MAX_CHUNK_EVENT_COUNT);
    if (tuples.length > 0) {
      const characterCount = JSON.stringify(tuples).length;
      writableChunk = { address: lastAddress, tuples, characterCount };
    }
  }

  function getChunkForDate(localDate: LocalDate): WritableChunk {
    if (
      writableChunk?.address.localDate !== localDate ||
      writableChunk.tuples.length >= MAX_CHUNK_EVENT_COUNT ||
      writableChunk.characterCount >= MAX_CHUNK_CHARACTER_COUNT
    ) {
      const address = { sequenceNumber: nextSequenceNumber, localDate };
      addresses.push(address);
      writableChunk = { address, tuples: [], characterCount: 0 };
    }
    return writableChunk;
  }

  function removeChunksOverCap(): void {
    const oldestRetainedNumber = nextSequenceNumber - MAX_USAGE_EVENT_COUNT;
    while (addresses[0] && addresses[0].sequenceNumber < oldestRetainedNumber) {
      records.remove(formatChunkKey(addresses[0]));
      addresses.shift();
    }
  }

  async function readChunk(address: ChunkAddress): Promise<UsageEvent[]> {
    const key = formatChunkKey(address);
    const result = await records.load(key, parseChunk);
    if (result.status === 'unreadable') throw new Error(`Usage chunk "${key}" is unreadable.`);
    if (result.status === 'missing') return [];
    return result.value.map((tuple) => decodeEvent(tuple, address.localDate));
  }

  return {
    isEmpty: () => addresses.length === 0,
    append(events) {
      const changedChunks = new Set<WritableChunk>();
      for (const event of events) {
        const chunk = getChunkForDate(event.localDate);
        const tuple = encodeEvent(event);
        chunk.tuples.push(tuple);
        chunk.characterCount += JSON.stringify(tuple).length;
        nextSequenceNumber += 1;
        changedChunks.add(chunk);
      }
      changedChunks.forEach(({ address, tuples }) => records.save(formatChunkKey(address), tuples));
      removeChunksOverCap();
    },
    async readRange(startDate, endDate) {
      const addressesInRange = addresses.filter(
        ({ localDate }) => localDate >= startDate && localDate <= endDate,
      );
      return (await Promise.all(addressesInRange.map(readChunk))).flat();
    },
  };
}
