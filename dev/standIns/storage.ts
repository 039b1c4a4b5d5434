import { del, get, keys, set } from 'idb-keyval';

import type { StorageService } from '../../app/services/types';
import { recordDatabase } from './databases';

export function createBrowserStorage(failures: ReadonlySet<string>): StorageService {
  function throwIfFailing(failureName: 'storageRead' | 'storageWrite'): void {
    if (failures.has(failureName)) throw new Error(`Simulated failure: ${failureName}.`);
  }

  return {
    dropsUnreadableKeys: false,
    async getItem(key) {
      throwIfFailing('storageRead');
      return (await get<string>(key, recordDatabase)) ?? null;
    },
    async getAllKeys() {
      throwIfFailing('storageRead');
      return keys<string>(recordDatabase);
    },
    async setItem(key, value) {
      throwIfFailing('storageWrite');
      await set(key, value, recordDatabase);
    },
    async removeItem(key) {
      throwIfFailing('storageWrite');
      await del(key, recordDatabase);
    },
  };
}
