import { Platform } from 'react-native';

import type { StorageService } from '../../app/services/types';

export class FakeStorage implements StorageService {
  dropsUnreadableKeys = Platform.OS === 'ios';
  /** Like AsyncStorage's iOS manifest: the next write in this process removes these keys. */
  droppedKeys = new Set<string>();
  values = new Map<string, string>();
  readKeys: string[] = [];
  writes: { key: string; value: string }[] = [];
  /** Called with `*` for `getAllKeys`. */
  shouldFailRead = (_key: string) => false;
  shouldFailWrite = (_key: string) => false;
  /** Reads and writes wait for this promise. */
  latency: Promise<void> = Promise.resolve();

  async getItem(key) {
    this.readKeys.push(key);
    await this.latency;
    if (this.shouldFailRead(key)) {
      if (this.dropsUnreadableKeys) this.droppedKeys.add(key);
      throw new Error(`Simulated read failure for key "${key}".`);
    }
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    await this.latency;
    if (this.shouldFailRead('*')) throw new Error('Simulated failure of getAllKeys.');
    return [...this.values.keys()];
  }

  async setItem(key, value) {
    await this.latency;
    if (this.shouldFailWrite(key)) throw new Error(`Simulated write failure for key "${key}".`);
    this.droppedKeys.forEach((droppedKey) => this.values.delete(droppedKey));
    this.writes.push({ key, value });
    this.values.set(key, value);
  }

  async removeItem(key) {
    await this.latency;
    if (this.shouldFailWrite(key)) throw new Error(`Simulated remove failure for key "${key}".`);
    this.values.delete(key);
  }

  getRecord(key) {
    const text = this.values.get(key);
    return text === undefined ? undefined : JSON.parse(text).data;
  }

  setRecord(key, data) {
    this.values.set(key, JSON.stringify({ version: 1, data }));
  }

  getKeys(prefix) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }
}
