import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { createAsyncStorageAdapter } from '@/storage/asyncStorageAdapter';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

/** The size of the CursorWindow, which must hold a whole row. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

type Entry = readonly [key: string, value: string];

/** A fake of AsyncStorage with the limits and the transactions of its Android implementation. */
export class AndroidAsyncStorage {
  values = new Map<string, string>();
  /** A transaction fails when it reaches this key. */
  failingKey: string | undefined;

  /** Returns the app's adapter for this database, as after a restart. */
  createAdapter(): KeyValueStorage {
    return createAsyncStorageAdapter(this as unknown as AsyncStorageStatic, 'android');
  }

  /** Like the library, and unlike `multiGet`, returns null for an empty string. */
  async getItem(key: string): Promise<string | null> {
    return this.readRow(key) || null;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readRow(key)]);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.runTransaction([[key, value]], []);
  }

  async multiSet(entries: readonly Entry[]): Promise<void> {
    this.runTransaction(entries, []);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.runTransaction([], keys);
  }

  private readRow(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Row of key "${key}" is too big to fit into CursorWindow`);
    }
    return value;
  }

  private runTransaction(writtenEntries: readonly Entry[], removedKeys: readonly string[]): void {
    const nextValues = new Map(this.values);
    for (const [key, value] of writtenEntries) {
      this.checkWritable(key);
      // Encoding as UTF-8 replaces a lone surrogate with U+FFFD.
      nextValues.set(key, Buffer.from(value).toString());
    }
    for (const key of removedKeys) {
      this.checkWritable(key);
      nextValues.delete(key);
    }
    this.values = nextValues;
  }

  private checkWritable(key: string): void {
    if (key === this.failingKey) throw new Error(`Database or disk is full at key "${key}"`);
  }
}
