import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextLine } from '@/components/detailLines';
import { formatAddressBlock, getOrderListName, getRecipient, type Order } from '@/lib/orders';

import { useCopyText } from '../records/useCopyText';

/** The last cards of a detail screen: where the goods go, and the note. */
export function OrderDeliveryCards({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText(t('orders.addressCopied'));
  const listName = getOrderListName(order);
  const { phone, address } = getRecipient(order);
  const addressBlock = formatAddressBlock(order);
  return (
    <>
      <Card>
        <TextLine icon="phone" label={t(`${listName}.phone`)} value={phone} />
        <TextLine icon="map-pin" label={t(`${listName}.address`)} value={address} />
        <TextLine icon="truck" label={t('orders.deliveryMethod')} value={order.deliveryMethod} />
        {addressBlock !== '' && (
          <Button
            variant="outline"
            icon="copy"
            label={t(`${listName}.copyAddress`)}
            onPress={() => copyText(addressBlock)}
          />
        )}
      </Card>
      <Card>
        <TextLine icon="message-square" label={t('orders.note')} value={order.note} />
      </Card>
    </>
  );
}
