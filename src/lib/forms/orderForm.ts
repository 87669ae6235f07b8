import { formatMoneyInput, type Cents } from '../money';
import type { Order } from '../orders';

type OrderFormValues = Record<
  'time' | 'quantity' | 'shippingFee' | 'deliveryMethod' | 'note',
  string
>;

/** A blank field parses as zero, so zero is shown as blank and needs no erasing. */
export function formatOptionalAmount(cents: Cents = 0): string {
  return cents === 0 ? '' : formatMoneyInput(cents);
}

/** Returns the shared initial values for editing `order`, or for a new order. */
export function createOrderFormValues(order?: Order): OrderFormValues {
  return {
    time: order?.time ?? new Date().toISOString(),
    quantity: String(order?.quantity ?? 1),
    shippingFee: formatOptionalAmount(order?.shippingFeeCents),
    deliveryMethod: order?.deliveryMethod ?? '',
    note: order?.note ?? '',
  };
}
