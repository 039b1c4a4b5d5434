import type { StorageService } from '../services/types';

export const WRITE_RETRY_DELAY_MS = 5_000;

interface PendingWrite {
  /** `null` removes the key. */
  text: string | null;
  isInFlight: boolean;
  hasFailed: boolean;
  listeners: (() => void)[];
}

export interface WriteQueue {
  /** Stores `text` under `key`, or removes `key` if `text` is `null`. Retries until it succeeds. */
  enqueue(key: string, text: string | null): void;
  /** Resolves when `key` has no pending write. */
  waitForKey(key: string): Promise<void>;
  /** The value of each key that is not stored yet. */
  readonly pendingWrites: ReadonlyMap<string, { readonly text: string | null }>;
  hasFailedWrites(): boolean;
  /** Retries every failed write immediately. */
  flush(): void;
}

/**
 * Serializes writes per key; a newer value replaces one that has not been written.
 * `onFailure` is called once per outage: it is not called again until every failed write succeeds.
 */
export function createWriteQueue(storage: StorageService, onFailure: () => void): WriteQueue {
  const pendingWrites = new Map<string, PendingWrite>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function hasFailedWrites(): boolean {
    return [...pendingWrites.values()].some(({ hasFailed }) => hasFailed);
  }

  function handleFailure(write: PendingWrite): void {
    const isOutageReported = hasFailedWrites();
    write.hasFailed = true;
    retryTimer ??= setTimeout(flush, WRITE_RETRY_DELAY_MS);
    if (!isOutageReported) onFailure();
  }

  async function writeLatestValue(key: string, write: PendingWrite): Promise<void> {
    if (write.isInFlight) return;
    write.isInFlight = true;
    try {
      let text: string | null;
      do {
        text = write.text;
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      } while (text !== write.text);
      pendingWrites.delete(key);
      write.listeners.forEach((listener) => listener());
    } catch {
      handleFailure(write);
    } finally {
      write.isInFlight = false;
    }
  }

  function flush(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    pendingWrites.forEach((write, key) => void writeLatestValue(key, write));
  }

  return {
    pendingWrites,
    hasFailedWrites,
    flush,
    enqueue(key, text) {
      const write = pendingWrites.get(key) ?? {
        text,
        isInFlight: false,
        hasFailed: false,
        listeners: [],
      };
      write.text = text;
      pendingWrites.set(key, write);
      void writeLatestValue(key, write);
    },
    waitForKey(key) {
      const write = pendingWrites.get(key);
      return write ? new Promise((resolve) => write.listeners.push(resolve)) : Promise.resolve();
    },
  };
}
