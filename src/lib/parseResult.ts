export type RequiredErrorCode =
  'buyerRequired' | 'supplierRequired' | 'goodsRequired' | 'tagRequired' | 'textRequired';

/** Why typed input was rejected. `code` selects the message; the other fields are its values. */
export type InputError =
  | { code: RequiredErrorCode }
  | { code: 'tooLong'; length: number; maxLength: number }
  | { code: 'amountInvalid' | 'amountTooPrecise' }
  | { code: 'amountAmbiguous'; wholeReading: string; decimalReading: string }
  | { code: 'amountCommaUnclear'; wholeReading: string }
  | { code: 'amountTooLarge' | 'totalTooLarge'; maxAmount: string }
  | { code: 'quantityInvalid'; min: number; max: number }
  | { code: 'phoneInvalid'; minLength: number; maxLength: number }
  | { code: 'boundInvalid' | 'boundsReversed' };

export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: InputError };
