import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { rankDeliveryMethods, type OrderListName } from '@/lib/orders';
import { useList } from '@/stores/ledgerContext';

import { FormTextField } from '../forms/FormTextField';

/** Suggests the methods of both lists, because the same carriers serve both. */
export function DeliveryMethodField({ nextName }: { nextName: string }): ReactElement {
  const { t } = useTranslation();
  const shipments = useList('shipments').records;
  const purchases = useList('purchases').records;
  const methods = useMemo(
    () => rankDeliveryMethods([...shipments, ...purchases]),
    [shipments, purchases],
  );
  return (
    <FormTextField
      name="deliveryMethod"
      label={t('orders.deliveryMethod')}
      nextName={nextName}
      suggestedLabels={methods}
    />
  );
}

export function NoteField(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="note"
      kind="wrapping"
      label={t('orders.note')}
      contentStyle={styles.note}
    />
  );
}

export function StatusField({ listName }: { listName: OrderListName }): ReactElement {
  const { t } = useTranslation();
  const name = listName === 'shipments' ? 'completed' : 'received';
  const { value, onChange } = useController<Record<string, boolean>>({ name }).field;
  return (
    <Card>
      <SwitchRow
        label={t(`${listName}.status.closed`)}
        description={t(`${listName}.closedHint`)}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 96 },
});
