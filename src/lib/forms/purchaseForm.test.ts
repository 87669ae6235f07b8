import { buildPurchase } from '@test/support/factories';
import { getInputErrors } from '@test/support/getInputErrors';

import {
  createPurchaseFormValues,
  purchaseFormSchema,
  type PurchaseFormValues,
} from './purchaseForm';

function buildValues(values: Partial<PurchaseFormValues>): PurchaseFormValues {
  return { ...createPurchaseFormValues(), supplierName: 'Tea Co.', goods: 'Cups', ...values };
}

describe('the purchase form', () => {
  it('defaults to one pending item', () => {
    expect(purchaseFormSchema.parse(buildValues({}))).toMatchObject({
      quantity: 1,
      received: false,
    });
  });

  it('stores the typed total, without the quantity or the shipping fee', () => {
    const values = buildValues({ total: '2,480.50', quantity: '3', shippingFee: '8' });

    expect(purchaseFormSchema.parse(values)).toMatchObject({
      totalCents: 248050,
      shippingFeeCents: 800,
    });
  });

  it.each([
    ['supplierName', '\u3000', 'supplierRequired'],
    ['goods', '', 'goodsRequired'],
    ['goods', ' ', 'goodsRequired'],
    ['total', '100000000', 'amountTooLarge'],
    ['quantity', '1.5', 'quantityInvalid'],
    ['shippingFee', 'abc', 'amountInvalid'],
    ['receiverPhone', 'call me', 'phoneInvalid'],
  ])('reports %s %j under that field alone', (field, input, code) => {
    expect(getInputErrors(purchaseFormSchema, buildValues({ [field]: input }))).toEqual({
      [field]: expect.objectContaining({ code }),
    });
  });

  describe.each([
    ['supplierName', 50],
    ['goods', 100],
    ['receiveAddress', 200],
    ['deliveryMethod', 50],
    ['note', 500],
  ])('%s, with a limit of %i', (field, maxLength) => {
    it('accepts that many code points', () => {
      const text = '𠮷'.repeat(maxLength);

      expect(purchaseFormSchema.parse(buildValues({ [field]: text }))).toHaveProperty(field, text);
    });

    it('rejects one more code point, with the count and the limit', () => {
      const values = buildValues({ [field]: '𠮷'.repeat(maxLength + 1) });

      expect(getInputErrors(purchaseFormSchema, values)).toEqual({
        [field]: { code: 'tooLong', length: maxLength + 1, maxLength },
      });
    });
  });

  it.each([
    { totalCents: 248000, quantity: 1000, shippingFeeCents: 29 },
    { totalCents: 0, time: '2024-03-05T00:30:59.123+08:00', received: true },
    { receiverPhone: '555 0100', receiveAddress: 'A\nB', deliveryMethod: 'EMS', note: 'Fragile' },
  ])('changes no field of %j when it is opened and saved', (fields) => {
    const { jid, createdAt, updatedAt, ...expectedFields } = buildPurchase(fields);

    const values = createPurchaseFormValues({ jid, createdAt, updatedAt, ...expectedFields });

    expect(purchaseFormSchema.parse(values)).toEqual(expectedFields);
  });
});
