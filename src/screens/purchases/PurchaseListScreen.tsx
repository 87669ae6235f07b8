import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { OrderListScreen } from '../orders/OrderListScreen';

export function PurchaseListScreen({ route }: ScreenProps<'PurchaseList'>): ReactElement {
  return <OrderListScreen listName="purchases" lastSave={route.params?.lastSave} />;
}
