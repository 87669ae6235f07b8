import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureLine } from '@/components/detailLines';
import { Divider } from '@/components/Divider';
import { formatInteger } from '@/lib/integers';
import { formatMoney } from '@/lib/money';
import type { ScreenProps } from '@/navigation/routes';

import { OrderDetailScreen } from '../orders/OrderDetailScreen';

export function ShipmentDetailScreen({ route }: ScreenProps<'ShipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderDetailScreen listName="shipments" id={route.params.id}>
      {({ unitPriceCents, quantity, shippingFeeCents, totalCents, totalOverridden }) => (
        <>
          <FigureLine label={t('shipments.unitPrice')} value={formatMoney(unitPriceCents)} />
          <FigureLine label={t('orders.quantity')} value={`× ${formatInteger(quantity)}`} />
          <FigureLine label={t('orders.shippingFee')} value={formatMoney(shippingFeeCents)} />
          <Divider />
          <FigureLine
            isEmphasized
            label={t('shipments.total')}
            value={formatMoney(totalCents)}
            caption={totalOverridden ? t('shipments.totalOverridden') : undefined}
          />
        </>
      )}
    </OrderDetailScreen>
  );
}
