import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Dialog } from '@/components/dialogs/Dialog';
import { DialogActions } from '@/components/dialogs/DialogActions';
import { TextField } from '@/components/fields/TextField';
import { Message } from '@/components/Message';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/Toast';
import { CONFIRMATION_WORD, isConfirmationWord } from '@/lib/deleteConfirmation';
import { useLedger, useLedgerActions } from '@/stores/ledgerContext';

import { useMutation } from '../records/useMutation';

interface ConfirmationControlsProps {
  isPending: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

/** Owns the typed text, because state outside Paper's portal reaches an input one render late. */
function ConfirmationControls({
  isPending,
  onCancel,
  onConfirm,
}: ConfirmationControlsProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  return (
    <>
      <TextField
        label={t('settings.confirmationLabel', { word: CONFIRMATION_WORD })}
        background="surface"
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
      />
      <DialogActions
        secondary={{ label: t('actions.cancel'), isDisabled: isPending, onPress: onCancel }}
        primary={{
          label: t('settings.deleteAll'),
          variant: 'danger',
          isDisabled: !isConfirmationWord(typedText),
          isBusy: isPending,
          onPress: onConfirm,
        }}
      />
    </>
  );
}

interface DeleteAllDialogProps {
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteAllDialog({ onCancel, onDeleted }: DeleteAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const lists = useLedger((state) => state.lists);
  const { deleteAllRecords } = useLedgerActions();
  const { isPending, runMutation } = useMutation('deleteAll');

  const confirmDeleteAll = (): Promise<void> =>
    runMutation(async () => {
      Keyboard.dismiss();
      await deleteAllRecords();
      showToast('success', t('settings.allDeleted'));
      onDeleted();
    });

  const hasUnreadableData = Object.values(lists).some(
    (list) => list.loadFailure !== null || list.invalidEntries.length > 0,
  );

  return (
    <Dialog
      hasTextInput
      onDismiss={isPending ? undefined : onCancel}
      footer={
        <ConfirmationControls
          isPending={isPending}
          onCancel={onCancel}
          onConfirm={confirmDeleteAll}
        />
      }
    >
      <Message
        icon="alert-triangle"
        tone="error"
        title={t('settings.deleteAllTitle')}
        message={t('settings.deleteAllMessage', {
          shipments: t('shipments.count', { count: lists.shipments.records.length }),
          purchases: t('purchases.count', { count: lists.purchases.records.length }),
          texts: t('texts.count', { count: lists.texts.records.length }),
        })}
      />
      {hasUnreadableData && (
        <Text variant="small" color="warning" isCentered>
          {t('settings.deleteAllUnreadable')}
        </Text>
      )}
    </Dialog>
  );
}
