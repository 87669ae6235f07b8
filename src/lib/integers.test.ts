import { formatInteger, parseQuantity } from './integers';

describe('parseQuantity', () => {
  it.each([
    ['1', 1],
    [' 04 ', 4],
    ['４', 4],
    ['1,000', 1000],
    ['１，０００', 1000],
    ['1,000,000', 1_000_000],
  ])('parses %j as %i', (input, expectedQuantity) => {
    expect(parseQuantity(input)).toEqual({ value: expectedQuantity });
  });

  it.each(['', ' ', '0', '1000001', '-1', '1.5', '1,5', '1.000', '1 2', '1e3', '0x10', '2²', '四'])(
    'rejects %j and names the range',
    (input) => {
      expect(parseQuantity(input)).toEqual({
        error: { code: 'quantityInvalid', min: 1, max: 1_000_000 },
      });
    },
  );
});

describe('formatInteger', () => {
  it.each([
    [0, '0'],
    [999, '999'],
    [1000, '1,000'],
    [1_000_000, '1,000,000'],
  ])('formats %i as %s', (value, expectedText) => {
    expect(formatInteger(value)).toBe(expectedText);
  });
});
