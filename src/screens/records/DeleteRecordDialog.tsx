import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialogs/Dialog';
import { DialogActions } from '@/components/dialogs/DialogActions';
import { Message } from '@/components/Message';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/Toast';
import { getRecordId, type LedgerRecord, type ListName } from '@/lib/records';
import { useLedgerActions } from '@/stores/ledgerContext';

import { RecordSummary } from './RecordSummary';
import { useMutation } from './useMutation';

interface DeleteRecordDialogProps {
  listName: ListName;
  record: LedgerRecord;
  onCancel: () => void;
  onDeleted: () => void;
}

/** The only way to delete one record, from a row or from its detail screen. */
export function DeleteRecordDialog({
  listName,
  record,
  onCancel,
  onDeleted,
}: DeleteRecordDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { deleteRecord } = useLedgerActions();
  const { isPending, runMutation } = useMutation('delete');

  const confirmDelete = (): Promise<void> =>
    runMutation(async () => {
      await deleteRecord(listName, getRecordId(record));
      showToast('success', t(`${listName}.deleted`));
      onDeleted();
    });

  return (
    <Dialog
      onDismiss={isPending ? undefined : onCancel}
      footer={
        <DialogActions
          secondary={{ label: t('actions.cancel'), isDisabled: isPending, onPress: onCancel }}
          primary={{
            label: t('actions.delete'),
            variant: 'danger',
            isBusy: isPending,
            onPress: confirmDelete,
          }}
        />
      }
    >
      <Message icon="trash-2" tone="error" title={t(`${listName}.deleteTitle`)} />
      <RecordSummary record={record} />
      <Text variant="small" color="textMuted" isCentered>
        {t('records.deleteWarning')}
      </Text>
    </Dialog>
  );
}
