import { parsePhone } from './phone';

describe('parsePhone', () => {
  it.each(['12345', '12345678901234567890', '+86 138-0000-0000'])('keeps %j as typed', (input) => {
    expect(parsePhone(input)).toEqual({ value: input });
  });

  it.each(['', '  ', '\u3000'])('accepts the blank input %j as no phone number', (input) => {
    expect(parsePhone(input)).toEqual({ value: '' });
  });

  it.each([
    ['\u202D555\u00A00100\u202C', '555 0100'],
    ['\u2066+1 555\u20130100\u2069', '+1 555-0100'],
    ['１３８\u2011０００００', '138-00000'],
    ['＋８６\u3000１３８－００００', '+86 138-0000'],
    [' 555 0100\n', '555 0100'],
  ])('normalizes the pasted or full-width input %j to %j', (input, expectedPhone) => {
    expect(parsePhone(input)).toEqual({ value: expectedPhone });
  });

  it.each(['1234', ' 1234 ', '123456789012345678901', 'call me', '555 0100 x2', '555.0100'])(
    'rejects %j and names the allowed length',
    (input) => {
      expect(parsePhone(input)).toEqual({
        error: { code: 'phoneInvalid', minLength: 5, maxLength: 20 },
      });
    },
  );
});
