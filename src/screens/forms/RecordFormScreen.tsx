import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/layout/Screen';
import { formatShortCode, type ListName, type RecordFields } from '@/lib/records';
import { useGoBack } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { ScreenHeader } from '../records/ScreenHeader';
import { DiscardGuard } from './DiscardGuard';
import { useSaveRecord } from './useSaveRecord';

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
  const goBack = useGoBack();
  const { isSaving, isSaved, saveRecord } = useSaveRecord(listName, id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function submitForm(): Promise<void> {
    // Focusing the first invalid field does not scroll to it if it already has the focus.
    const revealError = (): void => scrollRef.current?.assureFocusedInputVisible();
    return form.handleSubmit(saveRecord, revealError)();
  }

  const header = (
    <ScreenHeader
      exit="close"
      title={t(`${listName as ListName}.${id ? 'editTitle' : 'newTitle'}`)}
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
        label={t(isSaving ? 'actions.saving' : 'actions.save')}
        isBusy={isSaving}
        onPress={submitForm}
        style={styles.save}
      />
    </View>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen header={header} footer={footer} isLocked={isSaving} scrollRef={scrollRef}>
        {children}
      </ScrollScreen>
      {!isSaved && <DiscardGuard hasUnsavedChanges={form.formState.isDirty} isSaving={isSaving} />}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  cancel: { minWidth: '28%' },
  save: { flex: 1 },
});
