import { MAX_CENTS, MAX_LENGTHS, MAX_QUANTITY } from '@/lib/limits';

import { buildPurchase, buildSavedText, buildShipment } from '../../test/support/factories';
import type { RecordLists } from './RecordLists';

/** Words, an unbroken run of the widest letter, and Chinese. */
const FILLERS = ['Harbour Street Tea Room and Bakery ', 'W', '武夷山岩茶合作社'];

/** Records with every text at its length limit and every number at its maximum. */
export function createExtremeLists(): RecordLists {
  const lists: RecordLists = { shipments: [], purchases: [], texts: [] };
  for (const filler of FILLERS) {
    const fillField = (field: keyof typeof MAX_LENGTHS): string =>
      ''.padEnd(MAX_LENGTHS[field], filler).trim();
    const phone = '+86 138-0000-0000 12';
    const orderFields = {
      time: '2024-12-28T12:00:00.000Z',
      quantity: MAX_QUANTITY,
      totalCents: MAX_CENTS,
      shippingFeeCents: MAX_CENTS,
      deliveryMethod: fillField('deliveryMethod'),
      note: fillField('note'),
    };
    lists.shipments.push(
      buildShipment({
        ...orderFields,
        name: fillField('name'),
        address: fillField('address'),
        phone,
        unitPriceCents: MAX_CENTS,
        totalOverridden: true,
      }),
    );
    lists.purchases.push(
      buildPurchase({
        ...orderFields,
        supplierName: fillField('name'),
        goods: fillField('goods'),
        receiveAddress: fillField('address'),
        receiverPhone: phone,
      }),
    );
    lists.texts.push(buildSavedText({ tag: fillField('tag'), text: fillField('text') }));
  }
  return lists;
}
