import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { createChunkedStorage } from './chunkedStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import { limitValueSize } from './sizeLimit';

function createDirectStorage(asyncStorage: AsyncStorageStatic): KeyValueStorage {
  return {
    get: (key) => asyncStorage.getItem(key),
    set: (key, value) => asyncStorage.setItem(key, value),
    remove: (keys) => asyncStorage.multiRemove(keys),
  };
}

export function createAsyncStorageAdapter(
  asyncStorage: AsyncStorageStatic,
  platform: string,
): KeyValueStorage {
  const createStorage = platform === 'android' ? createChunkedStorage : createDirectStorage;
  return limitValueSize(createStorage(asyncStorage));
}
