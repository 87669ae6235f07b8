import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/lib/language';
import {
  getRecordId,
  ID_FIELDS,
  LIST_NAMES,
  RECORD_SCHEMAS,
  type ListName,
  type RecordFields,
} from '@/lib/records';
import { insertNewestFirst } from '@/lib/sorting';
import type { Services } from '@/services/Services';
import {
  EMPTY_LIST,
  loadList,
  removeEntries,
  saveList,
  type StoredList,
} from '@/storage/listStorage';
import { loadSettings, saveLanguage, SCHEMA_VERSION } from '@/storage/settingsStorage';
import { awaitWrite, StorageError } from '@/storage/StorageError';

import { createTaskQueue } from './taskQueue';

type Lists = { [Name in ListName]: StoredList<Name> };

export interface LedgerState {
  loadPhase: 'settings' | 'lists' | 'done';
  language: Language;
  /** True when a newer version of the app wrote the data. Every mutation is then refused. */
  isUpdateRequired: boolean;
  lists: Lists;
}

/**
 * A mutation changes the state only after its write succeeds. Otherwise it rejects with
 * `StorageError`, or with `ZodError` if its fields are invalid.
 */
export interface LedgerActions {
  loadLedger(): Promise<void>;
  /** Resolves to the ID of the new record. */
  addRecord<Name extends ListName>(name: Name, fields: RecordFields<Name>): Promise<string>;
  updateRecord<Name extends ListName>(
    name: Name,
    id: string,
    changes: Partial<RecordFields<Name>>,
  ): Promise<void>;
  deleteRecord(name: ListName, id: string): Promise<void>;
  deleteAllRecords(): Promise<void>;
  setLanguage(language: Language): Promise<void>;
}

export type LedgerStore = StoreApi<LedgerState> & { actions: LedgerActions };

const EMPTY_LISTS: Lists = { shipments: EMPTY_LIST, purchases: EMPTY_LIST, texts: EMPTY_LIST };

type LedgerServices = Pick<Services, 'storage' | 'deviceLanguage' | 'generateId'>;

export function createLedgerStore(services: LedgerServices): LedgerStore {
  const { storage, deviceLanguage, generateId } = services;
  const store = createStore<LedgerState>(() => ({
    loadPhase: 'settings',
    language: deviceLanguage,
    isUpdateRequired: false,
    lists: EMPTY_LISTS,
  }));
  const { getState, setState } = store;
  const enqueueTask = createTaskQueue();

  async function readLists(): Promise<Lists> {
    // A rejected read is not retried: on iOS, a second read can return null for existing data.
    async function readList<Name extends ListName>(name: Name): Promise<StoredList<Name>> {
      const list = getState().lists[name];
      return list.loadFailure === 'readRejected' ? list : loadList(storage, name);
    }
    const [shipments, purchases, texts] = await Promise.all([
      readList('shipments'),
      readList('purchases'),
      readList('texts'),
    ]);
    return { shipments, purchases, texts };
  }

  function enqueueMutation(mutate: () => Promise<void>): Promise<void> {
    return enqueueTask(() => {
      if (getState().isUpdateRequired) {
        throw new StorageError('updateRequired', `Stored schemaVersion exceeds ${SCHEMA_VERSION}`);
      }
      return mutate();
    });
  }

  function mutateList<Name extends ListName>(
    name: Name,
    computeNextList: (list: StoredList<Name>) => StoredList<Name>,
  ): Promise<void> {
    return enqueueMutation(async () => {
      const { lists } = getState();
      if (lists[name].loadFailure) {
        throw new StorageError('listUnreadable', `List "${name}" failed to load`);
      }
      const nextList = computeNextList(lists[name]);
      await saveList(storage, name, nextList);
      setState({ lists: { ...lists, [name]: nextList } });
    });
  }

  const actions: LedgerActions = {
    loadLedger: () =>
      enqueueTask(async () => {
        const { language, schemaVersion } = await loadSettings(storage, deviceLanguage);
        setState({
          loadPhase: 'lists',
          language,
          isUpdateRequired: schemaVersion > SCHEMA_VERSION,
        });
        setState({ loadPhase: 'done', lists: await readLists() });
      }),

    addRecord: async (name, fields) => {
      const id = generateId();
      await mutateList(name, (list) => {
        const now = new Date().toISOString();
        const entry = { ...fields, [ID_FIELDS[name]]: id, createdAt: now, updatedAt: now };
        const record = RECORD_SCHEMAS[name].parse(entry);
        return { ...list, records: insertNewestFirst(list.records, record) };
      });
      return id;
    },

    updateRecord: (name, id, changes) =>
      mutateList(name, (list) => {
        const previous = list.records.find((record) => getRecordId(record) === id);
        if (!previous) {
          throw new StorageError('recordMissing', `List "${name}" has no record with ID ${id}`);
        }
        const entry = { ...previous, ...changes, updatedAt: new Date().toISOString() };
        const record = RECORD_SCHEMAS[name].parse(entry);
        const otherRecords = list.records.filter((other) => other !== previous);
        return { ...list, records: insertNewestFirst(otherRecords, record) };
      }),

    deleteRecord: (name, id) => mutateList(name, (list) => removeEntries(name, list, id)),

    deleteAllRecords: () =>
      enqueueMutation(async () => {
        try {
          await awaitWrite(storage.remove(LIST_NAMES), 'remove the lists');
          setState({ lists: EMPTY_LISTS });
        } catch (error) {
          // The removal may have stopped part-way, so memory must be read again.
          setState({ lists: await readLists() });
          throw error;
        }
      }),

    setLanguage: (language) =>
      enqueueMutation(async () => {
        await saveLanguage(storage, language);
        setState({ language });
      }),
  };

  return { ...store, actions };
}
