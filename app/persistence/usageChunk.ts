import type { LocalDate } from '../domain/localDate';
import { USAGE_EVENT_TYPES, type UsageEvent, type UsageEventType } from '../domain/usageEvent';
import { STORAGE_KEY_PREFIXES } from './keys';
import type { ParsedRecord } from './recordStorage';

export const MAX_CHUNK_EVENT_COUNT = 200;
export const MAX_CHUNK_CHARACTER_COUNT = 24_000;

export type EventTuple = [
  timestamp: number,
  type: UsageEventType,
  cardId: string | null,
  categoryId: string | null,
  wordCount: number,
  cardIds: readonly string[],
];

/**
 * Identifies a run of consecutive events that share a date. Both fields are in the storage key,
 * so the key list alone gives each chunk's date and, by subtraction, its event count.
 */
export interface ChunkAddress {
  /** The number of events recorded before this chunk's first event. */
  sequenceNumber: number;
  localDate: LocalDate;
}

export function formatChunkKey({ sequenceNumber, localDate }: ChunkAddress): string {
  return `${STORAGE_KEY_PREFIXES.usage}${sequenceNumber}/${localDate}`;
}

export function parseChunkKey(key: string): ChunkAddress {
  const [, sequenceNumber, localDate = ''] = key.split('/');
  return { sequenceNumber: Number(sequenceNumber), localDate };
}

export function encodeEvent(event: UsageEvent): EventTuple {
  const { timestamp, type, cardId, categoryId, wordCount, cardIds } = event;
  return [timestamp, type, cardId, categoryId, wordCount, cardIds];
}

export function decodeEvent(tuple: EventTuple, localDate: LocalDate): UsageEvent {
  const [timestamp, type, cardId, categoryId, wordCount, cardIds] = tuple;
  return { timestamp, localDate, type, cardId, categoryId, wordCount, cardIds };
}

// A type guard instead of a zod schema: on Hermes it is about 30 times faster on a full log.
function isEventTuple(value: unknown): value is EventTuple {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'number' &&
    USAGE_EVENT_TYPES.includes(value[1]) &&
    (value[2] === null || typeof value[2] === 'string') &&
    (value[3] === null || typeof value[3] === 'string') &&
    typeof value[4] === 'number' &&
    Array.isArray(value[5]) &&
    value[5].every((cardId) => typeof cardId === 'string')
  );
}

export function parseChunk(data: unknown): ParsedRecord<EventTuple[]> {
  if (!Array.isArray(data)) return { value: [], isIntact: false };
  const tuples = data.filter(isEventTuple);
  return { value: tuples, isIntact: tuples.length === data.length };
}
