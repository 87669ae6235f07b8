import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { formatMoney } from '@/lib/money';
import { groupByStatus, sumOrders, type OrderListName } from '@/lib/orders';
import { useList } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import { STATUS_APPEARANCE } from '../orders/StatusBadge';
import { HomeCard } from './HomeCard';

export function OrdersCard({ listName }: { listName: OrderListName }): ReactElement {
  const { t } = useTranslation();
  const { records } = useList(listName);
  const openTotals = useMemo(() => sumOrders(groupByStatus(records).open), [records]);

  const isOnGradient = listName === 'shipments';
  const openCount = t(`${listName}.openCount`, { value: openTotals.count });
  const totalLabel = t(`${listName}.openTotal`);
  const total = formatMoney(openTotals.totalCents);

  return (
    <HomeCard
      listName={listName}
      isOnGradient={isOnGradient}
      footerLabel={`${openCount}, ${totalLabel} ${total}`}
    >
      <View style={styles.footer}>
        <Badge
          {...STATUS_APPEARANCE[openTotals.count > 0 ? 'open' : 'closed']}
          label={openCount}
          isOnGradient={isOnGradient}
        />
        <Text variant="small" color={isOnGradient ? 'text' : 'textMuted'} style={styles.totalLabel}>
          {totalLabel}
        </Text>
        <Figure variant="title">{total}</Figure>
      </View>
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  totalLabel: { flexGrow: 1, textAlign: 'right' },
});
