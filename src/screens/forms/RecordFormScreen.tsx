import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/layout/Screen';
import { useShowToast } from '@/components/Toast';
import { formatShortCode, type ListName, type RecordFields } from '@/lib/records';
import { useAppNavigation, useGoBack, type LastSave } from '@/navigation/routes';
import { useLedgerActions } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import { ScreenHeader } from '../records/ScreenHeader';
import { useMutation } from '../records/useMutation';
import { DiscardGuard } from './DiscardGuard';

interface RecordFormScreenProps<
  Name extends ListName,
  Values extends FieldValues,
> extends PropsWithChildren {
  listName: Name;
  /** The record to edit. Without it, Save adds a record. */
  id: string | undefined;
  form: UseFormReturn<Values, unknown, RecordFields<Name>>;
}

/** What the three forms share: Save, Cancel, the discard prompt and the return to the list. */
export function RecordFormScreen<Name extends ListName, Values extends FieldValues>({
  listName,
  id,
  form,
  children,
}: RecordFormScreenProps<Name, Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { addRecord, updateRecord } = useLedgerActions();
  const { isPending, runMutation } = useMutation('save');
  const [lastSave, setLastSave] = useState<LastSave | null>(null);
  const textPrefix: ListName = listName;

  async function saveRecord(fields: RecordFields<Name>): Promise<void> {
    if (id) await updateRecord(listName, id, fields);
    setLastSave({ id: id ?? (await addRecord(listName, fields)) });
    showToast('success', t(`${textPrefix}.saved`));
  }

  // Runs after the render that releases the discard guard.
  useEffect(() => {
    if (!lastSave) return;
    // An edit has the detail screen between the form and its list or search results.
    const listRoute = navigation.getState().routes.at(id ? -3 : -2);
    if (listRoute) {
      navigation.dispatch(StackActions.popTo(listRoute.name, { lastSave }, { merge: true }));
    }
  }, [navigation, id, lastSave]);

  const header = (
    <ScreenHeader
      exit="close"
      title={t(id ? `${textPrefix}.editTitle` : `${textPrefix}.newTitle`)}
      subtitle={id && formatShortCode(id)}
    />
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        label={t('actions.cancel')}
        onPress={goBack}
        style={styles.cancel}
      />
      <Button
        label={t(isPending ? 'actions.saving' : 'actions.save')}
        isBusy={isPending}
        onPress={() => runMutation(form.handleSubmit(saveRecord))}
        style={styles.save}
      />
    </View>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen header={header} footer={footer}>
        {children}
      </ScrollScreen>
      {!lastSave && (
        <DiscardGuard hasUnsavedChanges={form.formState.isDirty} isSaving={isPending} />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  cancel: { minWidth: '28%' },
  save: { flex: 1 },
});
