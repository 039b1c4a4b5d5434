import type { StorageService } from '../services/types';
import { guardStorage } from './guardStorage';
import { STORAGE_KEY_PREFIXES } from './keys';
import { createWriteQueue } from './writeQueue';

/** Stored inside every value, so that each key can be migrated with one atomic write. */
const FORMAT_VERSION = 1;

export interface ParsedRecord<Value> {
  /** Every valid part of the input. */
  value: Value;
  /** `false` if a part of the input was invalid and is not in `value`. */
  isIntact: boolean;
}

/** Must accept any input, including `undefined` for text that is not a stored record. */
export type RecordParser<Value> = (data: unknown) => ParsedRecord<Value>;

export type LoadResult<Value> =
  | { status: 'loaded'; value: Value }
  | { status: 'missing' }
  /** The key is neither read nor written again until the next launch. */
  | { status: 'unreadable' };

export interface RecordStorage {
  /** Never rejects. Copies corrupt text to a recovery key, then stores the valid parts. */
  load<Value>(key: string, parse: RecordParser<Value>): Promise<LoadResult<Value>>;
  /** Returns immediately and retries until stored. Refuses, and reports, an unreadable key. */
  save(key: string, data: unknown): void;
  remove(key: string): void;
  /** Resolves with `true` once the latest change to `key` is stored, or `false` if unreadable. */
  waitUntilStored(key: string): Promise<boolean>;
  /** Includes changes that are not stored yet. Rejects if storage cannot list its keys. */
  listKeys(prefix: string): Promise<string[]>;
  /** Whether a write has failed and is waiting for its retry. */
  hasFailedWrites(): boolean;
  /** Retries failed writes immediately. */
  flush(): void;
}

function parseEnvelope(text: string): { version?: unknown; data?: unknown } {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

export function createRecordStorage(
  deviceStorage: StorageService,
  onSaveFailure: () => void,
): RecordStorage {
  const storage = guardStorage(deviceStorage);
  const queue = createWriteQueue(storage, onSaveFailure);
  // On iOS a retry after a failed read returns null, which would look like a missing key.
  const unreadableKeys = new Set<string>();

  function save(key: string, data: unknown): void {
    if (unreadableKeys.has(key)) onSaveFailure();
    else queue.enqueue(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  async function readRecord<Value>(
    key: string,
    parse: RecordParser<Value>,
  ): Promise<LoadResult<Value>> {
    const pendingWrite = queue.pendingWrites.get(key);
    const text = pendingWrite ? pendingWrite.text : await storage.getItem(key);
    if (text === null) return { status: 'missing' };

    const { version, data } = parseEnvelope(text);
    if (typeof version === 'number' && version > FORMAT_VERSION) {
      throw new Error(`Key "${key}" has format version ${version}; expected ${FORMAT_VERSION}.`);
    }

    const { value, isIntact } = parse(data);
    if (!isIntact) {
      await storage.setItem(`${STORAGE_KEY_PREFIXES.recovery}${key}/${Date.now()}`, text);
      save(key, value);
    }
    return { status: 'loaded', value };
  }

  return {
    save,
    hasFailedWrites: queue.hasFailedWrites,
    flush: queue.flush,
    async load(key, parse) {
      if (unreadableKeys.has(key)) return { status: 'unreadable' };
      try {
        return await readRecord(key, parse);
      } catch {
        unreadableKeys.add(key);
        return { status: 'unreadable' };
      }
    },
    remove(key) {
      if (!unreadableKeys.has(key)) queue.enqueue(key, null);
    },
    async waitUntilStored(key) {
      await queue.waitForKey(key);
      return !unreadableKeys.has(key);
    },
    async listKeys(prefix) {
      const pendingWrites = [...queue.pendingWrites];
      const keys = new Set(await storage.getAllKeys());
      for (const [key, { text }] of pendingWrites) {
        if (text === null) keys.delete(key);
        else keys.add(key);
      }
      return [...keys].filter((key) => key.startsWith(prefix));
    },
  };
}
