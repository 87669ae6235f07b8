import { z } from 'zod';

import { parseQuantity } from '../integers';
import { MAX_LENGTHS } from '../limits';
import { parseMoney } from '../money';
import type { ParseResult } from '../parseResult';
import { parsePhone } from '../phone';
import { parseText, type TextRules } from '../text';

type FieldSchema<Value> = z.ZodType<Value, string>;

/** Returns the parsed value, or reports an issue whose `params` is the `InputError`. */
export function unwrapResult<Value>(
  result: ParseResult<Value>,
  context: z.RefinementCtx,
  path: string[] = [],
): Value {
  if (!result.error) return result.value;
  context.addIssue({ code: 'custom', params: result.error, path });
  return z.NEVER;
}

export function createField<Value>(
  parse: (input: string) => ParseResult<Value>,
): FieldSchema<Value> {
  return z.string().transform((input, context) => unwrapResult(parse(input), context));
}

export function createTrimmedTextField(rules: TextRules): FieldSchema<string> {
  return createField((input) => parseText(input.trim(), rules));
}

export const moneyField = createField(parseMoney);
export const phoneField = createField(parsePhone);
export const addressField = createTrimmedTextField({ maxLength: MAX_LENGTHS.address });

/** The fields that the shipment and purchase forms share. */
export const orderFormFields = {
  time: z.string(),
  quantity: createField(parseQuantity),
  shippingFee: moneyField,
  deliveryMethod: createTrimmedTextField({ maxLength: MAX_LENGTHS.deliveryMethod }),
  note: createTrimmedTextField({ maxLength: MAX_LENGTHS.note }),
};
