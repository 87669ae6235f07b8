import {
  getRecordId,
  ID_FIELDS,
  RECORD_SCHEMAS,
  type ListName,
  type RecordOf,
} from '@/lib/records';
import { sortNewestFirst } from '@/lib/sorting';

import type { KeyValueStorage } from './KeyValueStorage';
import { parseJson } from './parseJson';
import { awaitWrite } from './StorageError';

/** `readRejected` may pass after a restart; `corrupt` is a value that is not a JSON array. */
export type LoadFailure = 'readRejected' | 'corrupt';

export interface StoredList<Name extends ListName> {
  /** The valid records, newest first. */
  records: RecordOf<Name>[];
  /** Entries that failed validation. They are never shown, and are written back unchanged. */
  invalidEntries: unknown[];
  loadFailure: LoadFailure | null;
}

export const EMPTY_LIST = { records: [], invalidEntries: [], loadFailure: null };

function validateEntries<Name extends ListName>(name: Name, entries: unknown[]): StoredList<Name> {
  const schema = RECORD_SCHEMAS[name];
  const ids = new Set<string>();
  const records: RecordOf<Name>[] = [];
  const invalidEntries: unknown[] = [];
  for (const entry of entries) {
    if (schema.validate(entry) && !ids.has(getRecordId(entry))) {
      ids.add(getRecordId(entry));
      records.push(entry);
    } else {
      invalidEntries.push(entry);
    }
  }
  return { records: sortNewestFirst(records), invalidEntries, loadFailure: null };
}

/** Never rejects: a list that cannot be read has a `loadFailure`. */
export async function loadList<Name extends ListName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<StoredList<Name>> {
  let storedValue: string | null;
  try {
    storedValue = await storage.get(name);
  } catch {
    return { ...EMPTY_LIST, loadFailure: 'readRejected' };
  }
  if (storedValue === null) return EMPTY_LIST;

  const entries = parseJson(storedValue);
  if (!Array.isArray(entries)) return { ...EMPTY_LIST, loadFailure: 'corrupt' };
  return validateEntries(name, entries);
}

export async function saveList<Name extends ListName>(
  storage: KeyValueStorage,
  name: Name,
  list: StoredList<Name>,
): Promise<void> {
  // Records come first, so a record still wins over its duplicate on the next load.
  const entries = (list.records as unknown[]).concat(list.invalidEntries);
  await awaitWrite(storage.set(name, JSON.stringify(entries)), `write list "${name}"`);
}

/** Returns `list` without any entry that has `id`, whether that entry is valid or not. */
export function removeEntries<Name extends ListName>(
  name: Name,
  list: StoredList<Name>,
  id: string,
): StoredList<Name> {
  const idField = ID_FIELDS[name];
  const hasOtherId = (entry: unknown): boolean =>
    (entry as Record<string, unknown> | null)?.[idField] !== id;
  return {
    ...list,
    records: list.records.filter(hasOtherId),
    invalidEntries: list.invalidEntries.filter(hasOtherId),
  };
}
