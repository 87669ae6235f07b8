import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';

import { formatShortCode, RECORD_SCHEMAS } from './records';

describe('formatShortCode', () => {
  it('returns the first 8 characters of the ID in upper case', () => {
    expect(formatShortCode('3f9a2c1e-7b4d-4e8a-9c21-5d6e7f8a9b0c')).toBe('#3F9A2C1E');
  });
});

describe('the shipment schema', () => {
  it.each([
    ['a name of 50 astral code points', { name: '𠮷'.repeat(50) }],
    ['the maximum quantity', { quantity: 1_000_000 }],
    ['the maximum amount', { unitPriceCents: 9_999_999_999 }],
    ['an overridden total', { totalCents: 1, totalOverridden: true }],
    ['a leap day', { time: '2024-02-29T00:00:00.000Z' }],
    ['a positive offset', { time: '2024-03-05T00:30:00+08:00' }],
    ['a negative offset', { time: '2024-03-05T00:30:00.000-03:30' }],
  ])('accepts %s', (_description, fields) => {
    expect(RECORD_SCHEMAS.shipments.validate(buildShipment(fields))).toBe(true);
  });

  it.each([
    ['a missing ID', { cid: undefined }],
    ['an ID that is not a UUID', { cid: '42' }],
    ['an empty name', { name: '' }],
    ['a blank name', { name: ' \u200B' }],
    ['a name of 51 code points', { name: 'a'.repeat(51) }],
    ['a null note', { note: null }],
    ['a phone with letters', { phone: 'call me' }],
    ['a quantity that is a string', { quantity: '1' }],
    ['a quantity of zero', { quantity: 0 }],
    ['a quantity above the maximum', { quantity: 1_000_001 }],
    ['a fractional quantity', { quantity: 1.5 }],
    ['fractional cents', { unitPriceCents: 12.5 }],
    ['negative cents', { shippingFeeCents: -1 }],
    ['cents above the maximum', { totalCents: 10_000_000_000 }],
    ['a calculated total that is wrong', { totalCents: 1, totalOverridden: false }],
    ['a flag that is not a boolean', { completed: 1 }],
    ['February 30', { time: '2024-02-30T00:00:00.000Z' }],
    ['February 29 of a common year', { time: '2023-02-29T00:00:00.000Z' }],
    ['a time without an offset', { time: '2024-03-05T12:00:00' }],
    ['an offset of 25 hours', { time: '2024-03-05T12:00:00+25:00' }],
    ['a createdAt without a time of day', { createdAt: '2024-03-05' }],
    ['a missing updatedAt', { updatedAt: undefined }],
  ])('rejects %s', (_description, fields) => {
    const entry = { ...buildShipment({ totalOverridden: true }), ...fields };

    expect(RECORD_SCHEMAS.shipments.validate(entry)).toBe(false);
  });
});

describe('the purchase schema', () => {
  it.each([
    ['an empty supplier name', { supplierName: '' }],
    ['empty goods', { goods: '' }],
    ['goods of 101 code points', { goods: 'a'.repeat(101) }],
    ['a phone of 4 digits', { receiverPhone: '1234' }],
    ['a missing flag', { received: undefined }],
  ])('rejects %s', (_description, fields) => {
    expect(RECORD_SCHEMAS.purchases.validate({ ...buildPurchase(), ...fields })).toBe(false);
  });
});

describe('the saved-text schema', () => {
  it('accepts a text of 5,000 astral code points', () => {
    expect(RECORD_SCHEMAS.texts.validate(buildSavedText({ text: '🍵'.repeat(5000) }))).toBe(true);
  });

  it.each([
    ['an empty tag', { tag: '' }],
    ['a tag of 31 code points', { tag: 'a'.repeat(31) }],
    ['an empty text', { text: '' }],
    ['a text of 5,001 code points', { text: 'a'.repeat(5001) }],
  ])('rejects %s', (_description, fields) => {
    expect(RECORD_SCHEMAS.texts.validate(buildSavedText(fields))).toBe(false);
  });
});
