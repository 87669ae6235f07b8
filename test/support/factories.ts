import { calculateShipmentTotal } from '@/lib/money';
import type { Purchase, SavedText, Shipment } from '@/lib/records';

const DEFAULT_TIME = '2024-03-05T12:00:00.000Z';

let idCount = 0;

/** Returns a new UUID. The sequence is the same in every run. */
export function generateSequentialId(): string {
  idCount += 1;
  // Multiplying by an odd number permutes the 32-bit integers, so short codes differ visibly.
  const prefix = (Math.imul(idCount, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
  return `${prefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildTimeFields(time = DEFAULT_TIME): Record<'time' | 'createdAt' | 'updatedAt', string> {
  return { time, createdAt: time, updatedAt: time };
}

/** Unless `fields` has `totalCents`, the total is calculated. */
export function buildShipment(fields: Partial<Shipment> = {}): Shipment {
  const shipment = {
    cid: generateSequentialId(),
    name: 'Li Wei',
    address: '',
    phone: '',
    unitPriceCents: 1000,
    quantity: 1,
    shippingFeeCents: 0,
    totalOverridden: false,
    deliveryMethod: '',
    note: '',
    completed: false,
    ...buildTimeFields(fields.time),
    ...fields,
  };
  return { totalCents: calculateShipmentTotal(shipment), ...shipment };
}

export function buildPurchase(fields: Partial<Purchase> = {}): Purchase {
  return {
    jid: generateSequentialId(),
    supplierName: 'West Lake Tea Co.',
    receiveAddress: '',
    receiverPhone: '',
    goods: 'Longjing 250 g',
    quantity: 1,
    totalCents: 1000,
    deliveryMethod: '',
    shippingFeeCents: 0,
    note: '',
    received: false,
    ...buildTimeFields(fields.time),
    ...fields,
  };
}

export function buildSavedText(fields: Partial<SavedText> = {}): SavedText {
  return {
    wid: generateSequentialId(),
    tag: 'Tea',
    text: 'Brew for two minutes.',
    ...buildTimeFields(fields.time),
    ...fields,
  };
}
