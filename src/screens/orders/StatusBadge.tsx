import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { getOrderListName, getOrderStatus, type Order } from '@/lib/orders';

export const STATUS_APPEARANCE = {
  open: { icon: 'clock', tone: 'warning' },
  closed: { icon: 'check', tone: 'success' },
} as const;

export function useStatusLabel(order: Order): string {
  const { t } = useTranslation();
  return t(`${getOrderListName(order)}.status.${getOrderStatus(order)}`);
}

interface StatusBadgeProps {
  order: Order;
  isOnGradient?: boolean;
}

export function StatusBadge({ order, isOnGradient }: StatusBadgeProps): ReactElement {
  const label = useStatusLabel(order);
  return (
    <Badge
      {...STATUS_APPEARANCE[getOrderStatus(order)]}
      label={label}
      isOnGradient={isOnGradient}
    />
  );
}
