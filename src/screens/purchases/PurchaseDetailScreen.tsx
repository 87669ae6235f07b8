import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureLine, TextLine } from '@/components/detailLines';
import { Divider } from '@/components/Divider';
import { formatInteger } from '@/lib/integers';
import { formatMoney } from '@/lib/money';
import type { ScreenProps } from '@/navigation/routes';

import { OrderDetailScreen } from '../orders/OrderDetailScreen';

export function PurchaseDetailScreen({ route }: ScreenProps<'PurchaseDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderDetailScreen listName="purchases" id={route.params.id}>
      {({ goods, quantity, totalCents, shippingFeeCents }) => (
        <>
          <TextLine icon="package" label={t('purchases.goods')} value={goods} />
          <Divider />
          <FigureLine label={t('orders.quantity')} value={formatInteger(quantity)} />
          <FigureLine isEmphasized label={t('purchases.total')} value={formatMoney(totalCents)} />
          <Divider />
          <FigureLine
            label={t('orders.shippingFee')}
            value={formatMoney(shippingFeeCents)}
            caption={t('purchases.shippingFeeHint')}
          />
        </>
      )}
    </OrderDetailScreen>
  );
}
