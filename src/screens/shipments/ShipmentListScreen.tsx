import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { OrderListScreen } from '../orders/OrderListScreen';

export function ShipmentListScreen({ route }: ScreenProps<'ShipmentList'>): ReactElement {
  return <OrderListScreen listName="shipments" lastSave={route.params?.lastSave} />;
}
