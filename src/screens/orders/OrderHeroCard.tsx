import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/Figure';
import { Gradient } from '@/components/Gradient';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatMoney } from '@/lib/money';
import { getCounterpartyName, type Order } from '@/lib/orders';
import { GLOW_SHADOW, radii, spacing } from '@/theme/tokens';

import { StatusBadge } from './StatusBadge';

/** The first card of a detail screen: who, how much, when and the status. */
export function OrderHeroCard({ order }: { order: Order }): ReactElement {
  const { formatFullDateTime } = useDateFormat();
  return (
    <View style={styles.glow}>
      <Gradient name="card" style={styles.card}>
        <SplitRow
          align="flex-start"
          minStartWidth={120}
          start={
            <Text variant="subtitle" selectable>
              {getCounterpartyName(order)}
            </Text>
          }
          end={<StatusBadge order={order} isOnGradient />}
        />
        <Figure variant="display">{formatMoney(order.totalCents)}</Figure>
        <Text variant="small">{formatFullDateTime(order.time)}</Text>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: radii.panel, boxShadow: GLOW_SHADOW },
  card: { padding: spacing.xl, gap: spacing.sm, borderRadius: radii.panel },
});
