import { z } from 'zod';

import { MAX_CENTS, MAX_LENGTHS, MAX_QUANTITY, MIN_QUANTITY } from './limits';
import { calculateShipmentTotal } from './money';
import { PHONE_PATTERN } from './phone';
import { VISIBLE_CHARACTER } from './text';

const id = z.guid();
const instant = z.iso.datetime({ offset: true });
const cents = z.int().min(0).max(MAX_CENTS);
const quantity = z.int().min(MIN_QUANTITY).max(MAX_QUANTITY);
const phone = z.string().regex(PHONE_PATTERN);
const requiredText = z.string().regex(VISIBLE_CHARACTER);
// zod measures strings in code points.
const name = requiredText.max(MAX_LENGTHS.name);
const address = z.string().max(MAX_LENGTHS.address);

const timeFields = { time: instant, createdAt: instant, updatedAt: instant };

const orderFields = {
  ...timeFields,
  quantity,
  totalCents: cents,
  shippingFeeCents: cents,
  deliveryMethod: z.string().max(MAX_LENGTHS.deliveryMethod),
  note: z.string().max(MAX_LENGTHS.note),
};

export const shipmentSchema = z
  .object({
    ...orderFields,
    cid: id,
    name,
    address,
    phone,
    unitPriceCents: cents,
    totalOverridden: z.boolean(),
    completed: z.boolean(),
  })
  .refine(
    (shipment) =>
      shipment.totalOverridden || shipment.totalCents === calculateShipmentTotal(shipment),
    'totalCents must equal unitPriceCents * quantity + shippingFeeCents unless totalOverridden',
  );

export const purchaseSchema = z.object({
  ...orderFields,
  jid: id,
  supplierName: name,
  receiveAddress: address,
  receiverPhone: phone,
  goods: requiredText.max(MAX_LENGTHS.goods),
  received: z.boolean(),
});

export const savedTextSchema = z.object({
  ...timeFields,
  wid: id,
  tag: requiredText.max(MAX_LENGTHS.tag),
  text: requiredText.max(MAX_LENGTHS.text),
});
