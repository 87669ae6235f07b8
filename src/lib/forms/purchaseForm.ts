import { z } from 'zod';

import { MAX_LENGTHS } from '../limits';
import type { Purchase } from '../records';
import {
  addressField,
  createTrimmedTextField,
  moneyField,
  orderFormFields,
  phoneField,
} from './fieldSchemas';
import { createOrderFormValues, formatOptionalAmount } from './orderForm';

export const purchaseFormSchema = z
  .object({
    ...orderFormFields,
    supplierName: createTrimmedTextField({
      maxLength: MAX_LENGTHS.name,
      requiredError: 'supplierRequired',
    }),
    goods: createTrimmedTextField({ maxLength: MAX_LENGTHS.goods, requiredError: 'goodsRequired' }),
    total: moneyField,
    receiveAddress: addressField,
    receiverPhone: phoneField,
    received: z.boolean(),
  })
  .transform(({ total, shippingFee, ...fields }) => ({
    ...fields,
    totalCents: total,
    shippingFeeCents: shippingFee,
  }));

export type PurchaseFormValues = z.input<typeof purchaseFormSchema>;

export function createPurchaseFormValues(purchase?: Purchase): PurchaseFormValues {
  return {
    ...createOrderFormValues(purchase),
    supplierName: purchase?.supplierName ?? '',
    goods: purchase?.goods ?? '',
    total: formatOptionalAmount(purchase?.totalCents),
    receiveAddress: purchase?.receiveAddress ?? '',
    receiverPhone: purchase?.receiverPhone ?? '',
    received: purchase?.received ?? false,
  };
}
