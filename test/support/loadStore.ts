import type { Language } from '@/lib/language';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import { createLedgerStore, type LedgerStore } from '@/stores/ledgerStore';

import { generateSequentialId } from './factories';

/** Returns a new, loaded store. A second call with the same `storage` is a restart of the app. */
export async function loadStore(
  storage: KeyValueStorage,
  deviceLanguage: Language = 'en',
): Promise<LedgerStore> {
  const store = createLedgerStore({ storage, deviceLanguage, generateId: generateSequentialId });
  await store.actions.loadLedger();
  return store;
}

/** Returns the valid records of each list. */
export function getRecords(store: LedgerStore) {
  const { shipments, purchases, texts } = store.getState().lists;
  return { shipments: shipments.records, purchases: purchases.records, texts: texts.records };
}

/** Resolves once every promise that does not wait for a delayed operation has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
