import { buildShipment } from '@test/support/factories';
import { getInputErrors } from '@test/support/getInputErrors';

import {
  createShipmentFormValues,
  parsePricing,
  shipmentFormSchema,
  type ShipmentFormValues,
} from './shipmentForm';

function buildValues(values: Partial<ShipmentFormValues>): ShipmentFormValues {
  return { ...createShipmentFormValues(), name: 'Li Wei', ...values };
}

function parseForm(values: Partial<ShipmentFormValues>) {
  return shipmentFormSchema.parse(buildValues(values));
}

function getFormErrors(values: Partial<ShipmentFormValues>) {
  return getInputErrors(shipmentFormSchema, buildValues(values));
}

afterEach(() => jest.useRealTimers());

describe('a new shipment form', () => {
  it('needs only a name, and defaults to one open item at the current time', () => {
    jest.useFakeTimers({ now: new Date('2024-03-05T12:00:00Z') });

    expect(parseForm({ name: 'Li Wei' })).toEqual({
      name: 'Li Wei',
      address: '',
      phone: '',
      time: '2024-03-05T12:00:00.000Z',
      unitPriceCents: 0,
      quantity: 1,
      shippingFeeCents: 0,
      totalCents: 0,
      totalOverridden: false,
      deliveryMethod: '',
      note: '',
      completed: false,
    });
  });
});

describe('the shipment total', () => {
  it.each([
    ['12.50', '4', '8', 5800],
    ['19.99', '3', '0.29', 6026],
    ['99,999,999.98', '1', '0.01', 9_999_999_999],
  ])('is calculated from %s × %s + %s', (unitPrice, quantity, shippingFee, expectedCents) => {
    expect(parseForm({ unitPrice, quantity, shippingFee }).totalCents).toBe(expectedCents);
  });

  it.each([
    ['2', ''],
    ['1,000,000', ''],
    ['1', '0.01'],
  ])('is an error for the maximum price × %s + %j', (quantity, shippingFee) => {
    expect(getFormErrors({ unitPrice: '99,999,999.99', quantity, shippingFee })).toEqual({
      total: { code: 'totalTooLarge', maxAmount: '99,999,999.99' },
    });
  });

  it('is the typed amount while the override is on', () => {
    expect(parseForm({ unitPrice: '58', total: '50', totalOverridden: true })).toMatchObject({
      unitPriceCents: 5800,
      totalCents: 5000,
      totalOverridden: true,
    });
  });

  it('is an error when the override is not an amount', () => {
    expect(getFormErrors({ total: 'abc', totalOverridden: true })).toEqual({
      total: { code: 'amountInvalid' },
    });
  });

  it.each(['50', 'abc'])('ignores the typed total %j while the override is off', (total) => {
    expect(parseForm({ unitPrice: '58', total, totalOverridden: false }).totalCents).toBe(5800);
  });

  it.each([{ unitPrice: '1.2.3' }, { quantity: '' }, { shippingFee: '2,480' }])(
    'has no pricing while an input is invalid: %j',
    (values) => {
      expect(parsePricing(buildValues(values))).toBeNull();
    },
  );
});

describe('shipment errors', () => {
  it.each([
    ['unitPrice', '12.345', 'amountTooPrecise'],
    ['quantity', '0', 'quantityInvalid'],
    ['shippingFee', '-5', 'amountInvalid'],
    ['phone', '1234', 'phoneInvalid'],
  ])('reports %s %j under that field alone', (field, input, code) => {
    expect(getFormErrors({ [field]: input })).toEqual({
      [field]: expect.objectContaining({ code }),
    });
  });

  it('reports every invalid field at once', () => {
    const errors = getFormErrors({ name: '', phone: '1', unitPrice: '99999999', quantity: '2' });

    expect(Object.keys(errors).sort()).toEqual(['name', 'phone', 'total']);
  });

  it.each(['', '   ', '\u3000\u3000', '\u00A0\t\n', '\u200B'])(
    'requires a name instead of %j',
    (name) => {
      expect(getFormErrors({ name })).toEqual({ name: { code: 'buyerRequired' } });
    },
  );
});

describe('shipment text fields', () => {
  it('stores the normalized phone number', () => {
    expect(parseForm({ phone: '\u202D555\u00A00100\u202C' }).phone).toBe('555 0100');
  });

  it('trims a name before measuring it', () => {
    expect(parseForm({ name: ` ${'a'.repeat(50)}\u3000` }).name).toBe('a'.repeat(50));
  });

  it.each(['A & B <b> {{count}} $t(x)', '绿茶店（杭州）', '👩‍🌾 Émile'])(
    'stores the name %j literally',
    (name) => {
      expect(parseForm({ name }).name).toBe(name);
    },
  );

  describe.each([
    ['name', 50],
    ['address', 200],
    ['deliveryMethod', 50],
    ['note', 500],
  ])('%s, with a limit of %i', (field, maxLength) => {
    it.each(['a', '𠮷', '🍵'])('accepts that many of %s', (character) => {
      const text = character.repeat(maxLength);

      expect(parseForm({ [field]: text })).toHaveProperty(field, text);
    });

    it('rejects one more code point, with the count and the limit', () => {
      expect(getFormErrors({ [field]: '🍵'.repeat(maxLength + 1) })).toEqual({
        [field]: { code: 'tooLong', length: maxLength + 1, maxLength },
      });
    });
  });
});

describe('opening a shipment and saving it', () => {
  it.each([
    { unitPriceCents: 1999, quantity: 1000, shippingFeeCents: 29 },
    { unitPriceCents: 248000, totalCents: 248001, totalOverridden: true },
    { unitPriceCents: 1000, totalCents: 0, totalOverridden: true },
    { unitPriceCents: 9_999_999_999, quantity: 2, totalCents: 1, totalOverridden: true },
    { time: '2024-03-05T00:30:59.123+08:00', completed: true },
    { phone: '+86 138-0000', address: 'A\nB', deliveryMethod: 'EMS', note: 'Fragile' },
  ])('changes no field of %j', (fields) => {
    const { cid, createdAt, updatedAt, ...expectedFields } = buildShipment(fields);

    const values = createShipmentFormValues({ cid, createdAt, updatedAt, ...expectedFields });

    expect(shipmentFormSchema.parse(values)).toEqual(expectedFields);
  });
});
