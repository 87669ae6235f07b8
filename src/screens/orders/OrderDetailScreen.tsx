import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { OrderListName } from '@/lib/orders';
import type { RecordOf } from '@/lib/records';

import { RecordDetailScreen } from '../records/RecordDetailScreen';
import { OrderDeliveryCards } from './OrderDeliveryCards';
import { OrderHeroCard } from './OrderHeroCard';
import { ToggleStatusButton } from './ToggleStatusButton';

interface OrderDetailScreenProps<Name extends OrderListName> {
  listName: Name;
  id: string;
  /** Renders the lines that differ between a shipment and a purchase. */
  children: (order: RecordOf<Name>) => ReactNode;
}

export function OrderDetailScreen<Name extends OrderListName>({
  listName,
  id,
  children,
}: OrderDetailScreenProps<Name>): ReactElement {
  return (
    <RecordDetailScreen
      listName={listName}
      id={id}
      renderFooter={(order) => <ToggleStatusButton order={order} />}
    >
      {(order) => (
        <>
          <OrderHeroCard order={order} />
          <Card>{children(order)}</Card>
          <OrderDeliveryCards order={order} />
        </>
      )}
    </RecordDetailScreen>
  );
}
