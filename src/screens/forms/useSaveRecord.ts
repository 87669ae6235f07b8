import { StackActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useShowToast } from '@/components/Toast';
import type { ListName, RecordFields } from '@/lib/records';
import { useAppNavigation, type LastSave } from '@/navigation/routes';
import { useLedgerActions } from '@/stores/ledgerContext';

import { useMutation } from '../records/useMutation';

interface SaveRecord<Name extends ListName> {
  isSaving: boolean;
  isSaved: boolean;
  /** Stores the record once, then returns to the list or search results that the user came from. */
  saveRecord: (fields: RecordFields<Name>) => Promise<void>;
}

/** Saves to the record with `id`, or adds a record when `id` is undefined. */
export function useSaveRecord<Name extends ListName>(
  listName: Name,
  id: string | undefined,
): SaveRecord<Name> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { addRecord, updateRecord } = useLedgerActions();
  const { isPending, runMutation } = useMutation('save');
  const [lastSave, setLastSave] = useState<LastSave | null>(null);
  // A second tap can arrive after the write and before the form closes.
  const isSavedRef = useRef(false);

  async function storeFields(fields: RecordFields<Name>): Promise<string> {
    if (!id) return addRecord(listName, fields);
    await updateRecord(listName, id, fields);
    return id;
  }

  async function saveRecord(fields: RecordFields<Name>): Promise<void> {
    if (isSavedRef.current) return;
    // Text typed during the write would not be stored.
    Keyboard.dismiss();
    await runMutation(async () => {
      const savedId = await storeFields(fields);
      isSavedRef.current = true;
      setLastSave({ id: savedId });
      showToast('success', t(`${listName as ListName}.saved`));
    });
  }

  // Runs after the render in which `isSaved` releases the discard guard.
  useEffect(() => {
    if (!lastSave) return;
    // An edit has the detail screen between the form and its list or search results.
    const listRoute = navigation.getState().routes.at(id ? -3 : -2);
    if (listRoute) {
      navigation.dispatch(StackActions.popTo(listRoute.name, { lastSave }, { merge: true }));
    }
  }, [navigation, id, lastSave]);

  return { isSaving: isPending, isSaved: lastSave !== null, saveRecord };
}
