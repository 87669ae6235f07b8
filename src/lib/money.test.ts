import * as fc from 'fast-check';

import { calculateShipmentTotal, formatMoney, formatMoneyInput, parseMoney } from './money';

describe('parseMoney', () => {
  it.each([
    ['12.5', 1250],
    ['12.50', 1250],
    [' 12.5 ', 1250],
    ['012.5', 1250],
    ['12.05', 1205],
    ['12', 1200],
    ['12.', 1200],
    ['.5', 50],
    ['0', 0],
    ['99999999.99', 9_999_999_999],
  ])('parses the decimal %j as %i cents', (input, expectedCents) => {
    expect(parseMoney(input)).toEqual({ value: expectedCents });
  });

  it.each([
    ['0.29', 29],
    ['1.15', 115],
    ['19.99', 1999],
  ])('parses %j exactly, although its float is inexact', (input, expectedCents) => {
    expect(parseMoney(input)).toEqual({ value: expectedCents });
  });

  it.each(['', '  ', '\u3000'])('parses the blank input %j as zero', (input) => {
    expect(parseMoney(input)).toEqual({ value: 0 });
  });

  it.each([
    ['7,25', 725],
    ['7,2', 720],
    ['7,', 700],
    [',5', 50],
    ['1234,56', 123456],
  ])('reads the comma of %j as a decimal separator', (input, expectedCents) => {
    expect(parseMoney(input)).toEqual({ value: expectedCents });
  });

  it.each([
    ['2,480.50', 248050],
    ['1,234,567', 123456700],
    ['99,999,999.99', 9_999_999_999],
    ['1\u202F234,50', 123450],
  ])('accepts the thousands separators of %j', (input, expectedCents) => {
    expect(parseMoney(input)).toEqual({ value: expectedCents });
  });

  it.each(['１２．５', '12。5', '１２。５０', '12，5'])(
    'parses %j from a Chinese keyboard',
    (input) => {
      expect(parseMoney(input)).toEqual({ value: 1250 });
    },
  );

  it.each(['¥12.50', '￥12.50', '¥ 12.50', '$12.50', '＄12.50', '12.5元', '12.5 元', '12,50 €'])(
    'ignores the currency sign of %j',
    (input) => {
      expect(parseMoney(input)).toEqual({ value: 1250 });
    },
  );

  it.each([
    ['2,480', '2480', '2.48'],
    ['¥12,500', '12500', '12.50'],
    ['１００，０００', '100000', '100.00'],
  ])('rejects %j as ambiguous and offers both readings', (input, wholeReading, decimalReading) => {
    expect(parseMoney(input)).toEqual({
      error: { code: 'amountAmbiguous', wholeReading, decimalReading },
    });
  });

  it('offers no decimal reading that would drop a digit', () => {
    expect(parseMoney('2,485')).toEqual({
      error: { code: 'amountCommaUnclear', wholeReading: '2485' },
    });
  });

  it.each(['12.345', '12.500', '.001', '0,125', '1234,567', '1,234.567'])(
    'rejects %j, which has three decimals',
    (input) => {
      expect(parseMoney(input)).toEqual({ error: { code: 'amountTooPrecise' } });
    },
  );

  it.each([
    ...['-5', '－5', '1e3', '0x10', 'Infinity', '12²', '½', '12+3'],
    ...['1.2.3', '1,2,3', '12,34.5', '1.234,50', '12 50'],
    ...['abc', '.', ',', '¥', '元', '1$2', '12元5'],
  ])('rejects %j, which is not an amount', (input) => {
    expect(parseMoney(input)).toEqual({ error: { code: 'amountInvalid' } });
  });

  it.each(['100000000', '100,000,000.00', '99999999999999999999999'])(
    'rejects %j and names the maximum',
    (input) => {
      expect(parseMoney(input)).toEqual({
        error: { code: 'amountTooLarge', maxAmount: '99,999,999.99' },
      });
    },
  );
});

describe('formatMoney', () => {
  it.each([
    [0, '0.00'],
    [5, '0.05'],
    [99999, '999.99'],
    [123450, '1,234.50'],
    [9_999_999_999, '99,999,999.99'],
    [599_999_999_940_001, '5,999,999,999,400.01'],
  ])('formats %i cents as %s', (cents, expectedText) => {
    expect(formatMoney(cents)).toBe(expectedText);
  });
});

describe.each([
  ['formatMoney', formatMoney],
  ['formatMoneyInput', formatMoneyInput],
])('%s followed by parseMoney', (_name, formatAmount) => {
  it('returns the same cents', () => {
    const centsArbitrary = fc.oneof(fc.nat(1_000_000), fc.integer({ min: 0, max: 9_999_999_999 }));

    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(parseMoney(formatAmount(cents))).toEqual({ value: cents });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('calculateShipmentTotal', () => {
  it.each([
    [1250, 4, 800, 5800],
    [1999, 3, 29, 6026],
    [0, 1_000_000, 0, 0],
  ])('calculates %i × %i + %i as %i', (unitPriceCents, quantity, shippingFeeCents, expected) => {
    expect(calculateShipmentTotal({ unitPriceCents, quantity, shippingFeeCents })).toBe(expected);
  });
});
