import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/layout/Screen';
import { MessageCard } from '@/components/Message';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatShortCode, type LedgerRecord, type ListName, type RecordOf } from '@/lib/records';
import { RECORD_ROUTES, useAppNavigation, useGoBack } from '@/navigation/routes';
import { useRecord } from '@/stores/ledgerContext';

import { DeleteRecordDialog } from './DeleteRecordDialog';
import { ScreenHeader } from './ScreenHeader';

function RecordHistory({ record }: { record: LedgerRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatAbsoluteDateTime } = useDateFormat();
  const parts = [t('records.created', { time: formatAbsoluteDateTime(record.createdAt) })];
  if (record.updatedAt !== record.createdAt) {
    parts.push(t('records.updated', { time: formatAbsoluteDateTime(record.updatedAt) }));
  }
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {parts.join(' · ')}
    </Text>
  );
}

interface RecordDetailScreenProps<Name extends ListName> {
  listName: Name;
  id: string;
  renderFooter: (record: RecordOf<Name>) => ReactNode;
  children: (record: RecordOf<Name>) => ReactNode;
}

/** What the three detail screens share: the short code, Edit, Delete and the missing state. */
export function RecordDetailScreen<Name extends ListName>({
  listName,
  id,
  renderFooter,
  children,
}: RecordDetailScreenProps<Name>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [recordToDelete, setRecordToDelete] = useState<RecordOf<Name>>();
  // A record that is deleted here stays on screen until the screen has closed.
  const record = useRecord(listName, id) ?? recordToDelete;
  const title = t(`${listName as ListName}.detailTitle`);

  if (!record) {
    return (
      <ScrollScreen isCentered header={<ScreenHeader title={title} />}>
        <MessageCard
          icon="file-minus"
          title={t('records.missingTitle')}
          message={t('records.missingMessage')}
          action={{ label: t('actions.goBack'), onPress: goBack }}
        />
      </ScrollScreen>
    );
  }

  const header = (
    <ScreenHeader title={title} subtitle={formatShortCode(id)}>
      <IconButton
        icon="edit-2"
        label={t('actions.edit')}
        onPress={() => navigation.navigate(RECORD_ROUTES[listName as ListName].form, { id })}
      />
      <IconButton
        icon="trash-2"
        tone="error"
        label={t('actions.delete')}
        onPress={() => setRecordToDelete(record)}
      />
    </ScreenHeader>
  );

  return (
    <ScrollScreen header={header} footer={renderFooter(record)}>
      {children(record)}
      <RecordHistory record={record} />
      {recordToDelete && (
        <DeleteRecordDialog
          listName={listName}
          record={recordToDelete}
          onCancel={() => setRecordToDelete(undefined)}
          onDeleted={goBack}
        />
      )}
    </ScrollScreen>
  );
}
