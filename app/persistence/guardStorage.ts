import type { StorageService } from '../services/types';

/**
 * If `storage.dropsUnreadableKeys`, rejects every write that follows a failed read, until the next
 * launch. Any such write would make the unreadable key look missing from then on.
 */
export function guardStorage(storage: StorageService): StorageService {
  let unreadableKey: string | null = null;

  function assertWritable(key: string): void {
    if (storage.dropsUnreadableKeys && unreadableKey !== null) {
      throw new Error(
        `Key "${key}" was not written, because key "${unreadableKey}" is unreadable.`,
      );
    }
  }

  return {
    dropsUnreadableKeys: false,
    getAllKeys: () => storage.getAllKeys(),
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        unreadableKey = key;
        throw error;
      }
    },
    async setItem(key, value) {
      assertWritable(key);
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      await storage.removeItem(key);
    },
  };
}
