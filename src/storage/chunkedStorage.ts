import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { isLargerThan, MAX_BYTES_PER_CODE_UNIT } from './byteLength';
import type { KeyValueStorage } from './KeyValueStorage';

/** Android writes a value over about 2 MB without error, and then cannot read it. */
const MAX_VALUE_BYTES = 1_800_000;
const MAX_CHUNK_LENGTH = MAX_VALUE_BYTES / MAX_BYTES_PER_CODE_UNIT;
const HEADER_PATTERN = /^chunks=(\d{1,3});length=(\d+)$/;

type Entry = [key: string, value: string];

function getChunkKeyPrefix(key: string): string {
  return `${key}:chunk:`;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Returns `value` under `key` if it fits, and otherwise a header under `key` and the chunks. */
function splitIntoEntries(key: string, value: string): Entry[] {
  if (!isLargerThan(value, MAX_VALUE_BYTES)) return [[key, value]];

  const chunks: Entry[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding, so a pair stays in one chunk.
    if (isHighSurrogate(value.charCodeAt(end - 1))) end -= 1;
    chunks.push([getChunkKeyPrefix(key) + chunks.length, value.slice(start, end)]);
    start = end;
  }
  return [[key, `chunks=${chunks.length};length=${value.length}`], ...chunks];
}

/** AsyncStorage on Android, where `multiSet` and `multiRemove` are each one SQLite transaction. */
export function createChunkedStorage(asyncStorage: AsyncStorageStatic): KeyValueStorage {
  /** Lists the stored keys instead of reading a header, which may be corrupt. */
  async function findChunkKeys(keys: readonly string[]): Promise<string[]> {
    const prefixes = keys.map(getChunkKeyPrefix);
    const storedKeys = await asyncStorage.getAllKeys();
    return storedKeys.filter((storedKey) =>
      prefixes.some((prefix) => storedKey.startsWith(prefix)),
    );
  }

  /** Returns a blank entry for each chunk of `key` that has content and is not in `entries`. */
  async function createBlankEntries(key: string, entries: Entry[]): Promise<Entry[]> {
    const usedKeys = new Set(entries.map(([entryKey]) => entryKey));
    const unusedKeys = (await findChunkKeys([key])).filter((chunkKey) => !usedKeys.has(chunkKey));
    if (unusedKeys.length === 0) return [];
    const unusedChunks = await asyncStorage.multiGet(unusedKeys);
    return unusedChunks.filter(([, chunk]) => chunk).map(([chunkKey]) => [chunkKey, '']);
  }

  return {
    async get(key) {
      const storedValue = await asyncStorage.getItem(key);
      const header = HEADER_PATTERN.exec(storedValue ?? '');
      if (!header) return storedValue;

      const chunkKeys = Array.from(
        { length: Number(header[1]) },
        (_, index) => getChunkKeyPrefix(key) + index,
      );
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => asyncStorage.getItem(chunkKey)));
      const value = chunks.join('');
      if (value.length !== Number(header[2])) {
        throw new Error(`Chunks of key "${key}" have length ${value.length}, not ${header[2]}`);
      }
      return value;
    },

    async set(key, value) {
      const entries = splitIntoEntries(key, value);
      entries.push(...(await createBlankEntries(key, entries)));
      await (entries.length === 1
        ? asyncStorage.setItem(key, value)
        : asyncStorage.multiSet(entries));
    },

    async remove(keys) {
      await asyncStorage.multiRemove([...keys, ...(await findChunkKeys(keys))]);
    },
  };
}
