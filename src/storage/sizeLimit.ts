import { countUtf8Bytes, isLargerThan } from './byteLength';
import type { KeyValueStorage } from './KeyValueStorage';
import { StorageError } from './StorageError';

export const MAX_LIST_MEGABYTES = 32;
const MAX_LIST_BYTES = MAX_LIST_MEGABYTES * 1024 * 1024;

/** Refuses a write that would grow a value past the limit. A value may always shrink. */
export function limitValueSize(storage: KeyValueStorage): KeyValueStorage {
  /** The size of each value that was already over the limit when it was read. */
  const oversizedByteCounts = new Map<string, number>();

  return {
    async get(key) {
      const value = await storage.get(key);
      if (value !== null && isLargerThan(value, MAX_LIST_BYTES)) {
        oversizedByteCounts.set(key, countUtf8Bytes(value));
      }
      return value;
    },

    async set(key, value) {
      const maxBytes = oversizedByteCounts.get(key) ?? MAX_LIST_BYTES;
      if (isLargerThan(value, maxBytes)) {
        throw new StorageError('listFull', `Value of key "${key}" exceeds ${maxBytes} bytes`);
      }
      await storage.set(key, value);
      if (oversizedByteCounts.has(key)) {
        oversizedByteCounts.set(key, Math.max(countUtf8Bytes(value), MAX_LIST_BYTES));
      }
    },

    async remove(keys) {
      await storage.remove(keys);
      for (const key of keys) oversizedByteCounts.delete(key);
    },
  };
}
