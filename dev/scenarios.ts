import type { Services } from '@/services/Services';
import { StorageError } from '@/storage/StorageError';

import { MemoryStorage } from '../test/support/MemoryStorage';
import { createExtremeLists } from './data/extremeLists';
import { generateLists } from './data/generatedLists';
import { createSampleLists } from './data/sampleLists';

const SLOW_OPERATION_MS = 4000;
const DEFAULT_LARGE_COUNT = 20_000;

function createSampleStorage(configure?: (storage: MemoryStorage) => void): MemoryStorage {
  const storage = new MemoryStorage(createSampleLists());
  configure?.(storage);
  return storage;
}

function createCorruptStorage(): MemoryStorage {
  const lists = createSampleLists();
  return new MemoryStorage({ ...lists, shipments: [...lists.shipments, { name: 42 }, null] });
}

function createSlowWriteStorage(): MemoryStorage {
  const storage = createSampleStorage();
  const writeValue = storage.set.bind(storage);
  storage.set = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_OPERATION_MS));
    await writeValue(key, value);
  };
  return storage;
}

const SCENARIOS: Record<string, (parameters: URLSearchParams) => Partial<Services>> = {
  sample: () => ({ storage: createSampleStorage() }),
  large: (parameters) => ({
    storage: new MemoryStorage(
      generateLists(Number(parameters.get('count') ?? DEFAULT_LARGE_COUNT)),
    ),
  }),
  extreme: () => ({ storage: new MemoryStorage(createExtremeLists()) }),
  corrupt: () => ({ storage: createCorruptStorage() }),
  unreadable: () => ({
    storage: createSampleStorage((storage) => {
      storage.failOperation('get', 'shipments');
      storage.values.set('texts', '{');
    }),
  }),
  'newer-version': () => ({
    storage: createSampleStorage((storage) =>
      storage.values.set('settings', '{"schemaVersion":2}'),
    ),
  }),
  'write-failure': () => ({
    storage: createSampleStorage((storage) => {
      storage.failOperation('set');
      storage.failOperation('remove', 'purchases');
    }),
    copyToClipboard: () => Promise.resolve(false),
  }),
  'list-full': () => ({
    storage: createSampleStorage((storage) =>
      storage.failOperation('set', undefined, new StorageError('listFull', 'Scenario list-full')),
    ),
  }),
  'slow-read': () => ({
    storage: createSampleStorage((storage) =>
      setTimeout(storage.delayOperation('get', 'shipments'), SLOW_OPERATION_MS),
    ),
  }),
  'slow-write': () => ({ storage: createSlowWriteStorage() }),
  crash: () => ({
    storage: createSampleStorage(),
    DateTimePicker: () => {
      throw new Error('Scenario crash: DateTimePicker throws while it renders');
    },
  }),
};

/** Returns the stand-ins for `?scenario=`. They never touch the browser's stored records. */
export function createScenarioServices(parameters: URLSearchParams): Partial<Services> {
  const name = parameters.get('scenario');
  if (name === null) return {};
  const createServices = SCENARIOS[name];
  if (!createServices) {
    throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return createServices(parameters);
}
