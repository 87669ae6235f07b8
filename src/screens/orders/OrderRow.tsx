import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/Figure';
import { SplitRow } from '@/components/layout/SplitRow';
import { SwipeableRow, type RowControls } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatMoney } from '@/lib/money';
import { getCounterpartyName, type Order } from '@/lib/orders';

import { StatusBadge, useStatusLabel } from './StatusBadge';

interface OrderRowProps extends RowControls {
  order: Order;
  isDayShown: boolean;
}

export function OrderRow({ order, isDayShown, ...controls }: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatShortDateTime } = useDateFormat();
  const status = useStatusLabel(order);

  const name = getCounterpartyName(order);
  const goods = 'goods' in order ? order.goods : undefined;
  const total = formatMoney(order.totalCents);
  const time = isDayShown ? formatShortDateTime(order.time) : formatTime(order.time);
  const timeAndQuantity = `${time} · ${t('orders.shortQuantity', { quantity: order.quantity })}`;

  return (
    <SwipeableRow
      {...controls}
      label={[name, goods, total, timeAndQuantity, status].filter(Boolean).join(', ')}
    >
      <SplitRow
        start={
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
        }
        end={<Figure variant="subtitle">{total}</Figure>}
      />
      {goods !== undefined && (
        <Text variant="small" numberOfLines={1}>
          {goods}
        </Text>
      )}
      <SplitRow
        start={
          <Text variant="small" color="textMuted">
            {timeAndQuantity}
          </Text>
        }
        end={<StatusBadge order={order} />}
      />
    </SwipeableRow>
  );
}
