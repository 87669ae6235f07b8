import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Figure } from '@/components/Figure';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatMoney } from '@/lib/money';
import { getCounterpartyName, type Order } from '@/lib/orders';
import type { LedgerRecord, SavedText } from '@/lib/records';
import { createPreview } from '@/lib/text';
import { colors, radii, spacing } from '@/theme/tokens';

function OrderSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const time = useDateFormat().formatShortDateTime(order.time);
  return (
    <>
      <SplitRow
        minStartWidth={140}
        start={
          <Text variant="bodyStrong" numberOfLines={2}>
            {getCounterpartyName(order)}
          </Text>
        }
        end={<Figure>{formatMoney(order.totalCents)}</Figure>}
      />
      <Text variant="caption" color="textMuted">
        {`${time} · ${t('orders.shortQuantity', { quantity: order.quantity })}`}
      </Text>
    </>
  );
}

function TextSummary({ savedText }: { savedText: SavedText }): ReactElement {
  return (
    <>
      <View style={styles.tag}>
        <Badge icon="tag" label={savedText.tag} />
      </View>
      <Text variant="small" numberOfLines={2}>
        {createPreview(savedText.text, 1)}
      </Text>
    </>
  );
}

/** Identifies a record in the delete confirmation. */
export function RecordSummary({ record }: { record: LedgerRecord }): ReactElement {
  return (
    <View accessible style={styles.summary}>
      {'wid' in record ? <TextSummary savedText={record} /> : <OrderSummary order={record} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  tag: { flexDirection: 'row' },
});
