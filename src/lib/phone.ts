import { MAX_PHONE_LENGTH, MIN_PHONE_LENGTH } from './limits';
import type { ParseResult } from './parseResult';
import { normalizeTypedInput } from './text';

/** Matches a valid phone number or, because the field is optional, an empty string. */
export const PHONE_PATTERN = new RegExp(`^(?:[\\d +-]{${MIN_PHONE_LENGTH},${MAX_PHONE_LENGTH}})?$`);

const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;

export function parsePhone(input: string): ParseResult<string> {
  const phone = normalizeTypedInput(input).replace(UNICODE_DASHES, '-');
  if (PHONE_PATTERN.test(phone)) return { value: phone };
  return {
    error: { code: 'phoneInvalid', minLength: MIN_PHONE_LENGTH, maxLength: MAX_PHONE_LENGTH },
  };
}
