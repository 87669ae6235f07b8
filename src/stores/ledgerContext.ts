import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { getRecordId, type ListName, type RecordOf } from '@/lib/records';
import type { StoredList } from '@/storage/listStorage';

import type { LedgerActions, LedgerState, LedgerStore } from './ledgerStore';

export const LedgerContext = createContext<LedgerStore | null>(null);

export function useLedger<Value>(select: (state: LedgerState) => Value): Value {
  return useStore(useRequiredContext(LedgerContext), select);
}

export function useLedgerActions(): LedgerActions {
  return useRequiredContext(LedgerContext).actions;
}

export function useList<Name extends ListName>(name: Name): StoredList<Name> {
  return useLedger((state) => state.lists[name]);
}

export function useRecord<Name extends ListName>(
  name: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  const { records } = useList(name);
  return useMemo(
    () => (id === undefined ? undefined : records.find((record) => getRecordId(record) === id)),
    [records, id],
  );
}
