import { z } from 'zod';

import { parseQuantity } from '../integers';
import { MAX_CENTS, MAX_LENGTHS } from '../limits';
import {
  calculateShipmentTotal,
  formatMoney,
  formatMoneyInput,
  parseMoney,
  type Cents,
  type ShipmentPricing,
} from '../money';
import type { ParseResult } from '../parseResult';
import type { Shipment } from '../records';
import {
  addressField,
  createTrimmedTextField,
  moneyField,
  orderFormFields,
  phoneField,
  unwrapResult,
} from './fieldSchemas';
import { createOrderFormValues, formatOptionalAmount } from './orderForm';

type PricingInputs = Record<'unitPrice' | 'quantity' | 'shippingFee', string>;

/** Returns null while any of the three inputs is invalid. */
export function parsePricing(inputs: PricingInputs): ShipmentPricing | null {
  const unitPrice = parseMoney(inputs.unitPrice);
  const quantity = parseQuantity(inputs.quantity);
  const shippingFee = parseMoney(inputs.shippingFee);
  if (unitPrice.error || quantity.error || shippingFee.error) return null;
  return {
    unitPriceCents: unitPrice.value,
    quantity: quantity.value,
    shippingFeeCents: shippingFee.value,
  };
}

export function calculateStorableTotal(pricing: ShipmentPricing): ParseResult<Cents> {
  const totalCents = calculateShipmentTotal(pricing);
  if (totalCents <= MAX_CENTS) return { value: totalCents };
  return { error: { code: 'totalTooLarge', maxAmount: formatMoney(MAX_CENTS) } };
}

const fieldsSchema = z
  .object({
    ...orderFormFields,
    name: createTrimmedTextField({ maxLength: MAX_LENGTHS.name, requiredError: 'buyerRequired' }),
    phone: phoneField,
    address: addressField,
    unitPrice: moneyField,
    totalOverridden: z.boolean(),
    completed: z.boolean(),
  })
  .transform(({ unitPrice, shippingFee, ...fields }) => ({
    ...fields,
    unitPriceCents: unitPrice,
    shippingFeeCents: shippingFee,
  }));

/** Separate from `fieldsSchema`, so that an error in an unrelated field cannot hide its error. */
const totalSchema = z
  .object({
    unitPrice: z.string(),
    quantity: z.string(),
    shippingFee: z.string(),
    total: z.string(),
    totalOverridden: z.boolean(),
  })
  .transform((inputs, context) => {
    if (inputs.totalOverridden) {
      return { totalCents: unwrapResult(parseMoney(inputs.total), context, ['total']) };
    }
    const pricing = parsePricing(inputs);
    // fieldsSchema reports the invalid input, which discards this total.
    if (!pricing) return { totalCents: 0 };
    return { totalCents: unwrapResult(calculateStorableTotal(pricing), context, ['total']) };
  });

export const shipmentFormSchema = fieldsSchema.and(totalSchema);

export type ShipmentFormValues = z.input<typeof shipmentFormSchema>;

export function createShipmentFormValues(shipment?: Shipment): ShipmentFormValues {
  return {
    ...createOrderFormValues(shipment),
    name: shipment?.name ?? '',
    phone: shipment?.phone ?? '',
    address: shipment?.address ?? '',
    unitPrice: formatOptionalAmount(shipment?.unitPriceCents),
    total: shipment?.totalOverridden ? formatMoneyInput(shipment.totalCents) : '',
    totalOverridden: shipment?.totalOverridden ?? false,
    completed: shipment?.completed ?? false,
  };
}
