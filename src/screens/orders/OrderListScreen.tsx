import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageCard } from '@/components/Message';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatInteger } from '@/lib/integers';
import { formatMoney } from '@/lib/money';
import {
  groupByStatus,
  insertDayHeaders,
  sumOrders,
  type OrderListName,
  type StatusFilter,
} from '@/lib/orders';
import type { LastSave } from '@/navigation/routes';
import { useList } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import { RecordListScreen } from '../records/RecordListScreen';
import { STATUS_APPEARANCE } from './StatusBadge';

const STATUS_FILTERS: StatusFilter[] = ['all', 'open', 'closed'];

interface OrderListScreenProps {
  listName: OrderListName;
  lastSave: LastSave | undefined;
}

export function OrderListScreen({ listName, lastSave }: OrderListScreenProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useList(listName);
  const [filter, setFilter] = useState<StatusFilter>('all');

  const ordersByStatus = useMemo(() => groupByStatus(records), [records]);
  const orders = ordersByStatus[filter];
  const items = useMemo(() => insertDayHeaders(orders), [orders]);
  const { count, totalCents } = useMemo(() => sumOrders(orders), [orders]);
  const showAll = (): void => setFilter('all');

  function getFilterLabel(value: StatusFilter): string {
    const name = value === 'all' ? t('records.all') : t(`${listName}.status.${value}`);
    return `${name} ${formatInteger(ordersByStatus[value].length)}`;
  }

  return (
    <RecordListScreen
      listName={listName}
      subtitle={`${t('records.count', { count })} · ${formatMoney(totalCents)}`}
      items={items}
      filterKey={filter}
      lastSave={lastSave}
      onShowAll={showAll}
      filterControl={
        <View style={styles.filter}>
          <SegmentedControl
            values={STATUS_FILTERS}
            selectedValue={filter}
            getLabel={getFilterLabel}
            onSelect={setFilter}
          />
        </View>
      }
      filterEmptyState={
        filter === 'all' ? undefined : (
          <View style={styles.emptyState}>
            <MessageCard
              icon={STATUS_APPEARANCE[filter].icon}
              title={t(`${listName}.filterEmptyTitle.${filter}`)}
              message={t(`${listName}.filterEmptyMessage.${filter}`)}
              action={{ label: t('actions.showAll'), variant: 'outline', onPress: showAll }}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  emptyState: { paddingTop: spacing.sm },
});
