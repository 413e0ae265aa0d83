import {DeviceError} from '../../src/services/DeviceError';
import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

export class MemoryKeyValueStorage implements KeyValueStorage {
  readonly valueByKey: Map<string, string>;
  isFull = false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.valueByKey = new Map(entries);
  }

  async getItem(key: string): Promise<string | null> {
    return this.valueByKey.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.valueByKey.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.valueByKey.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new DeviceError('storage_full', `no space for key ${key}`);
    }
    this.valueByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.valueByKey.delete(key);
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.valueByKey.delete(key));
  }
}
