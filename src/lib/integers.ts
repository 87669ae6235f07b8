import { MAX_QUANTITY, MIN_QUANTITY } from './limits';
import type { ParseResult } from './parseResult';
import { normalizeTypedInput } from './text';

const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/** Formats 1234567 as `1,234,567` in both languages. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(?:\d{3})+$)/g, ',');
}

/** Returns null unless `input` is digits, optionally grouped in thousands. */
export function parseWholeNumber(input: string): number | null {
  const text = normalizeTypedInput(input);
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/[, ]/g, '')) : null;
}

export function parseQuantity(input: string): ParseResult<number> {
  const quantity = parseWholeNumber(input);
  if (quantity === null || quantity < MIN_QUANTITY || quantity > MAX_QUANTITY) {
    return { error: { code: 'quantityInvalid', min: MIN_QUANTITY, max: MAX_QUANTITY } };
  }
  return { value: quantity };
}
