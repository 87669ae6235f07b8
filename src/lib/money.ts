import { formatInteger, parseWholeNumber } from './integers';
import { MAX_CENTS } from './limits';
import type { InputError, ParseResult } from './parseResult';
import { normalizeTypedInput } from './text';

/** A non-negative integer amount, in hundredths of the seller's currency. */
export type Cents = number;

const CURRENCY_AFFIX = /^(?:[¥￥$€£]|RMB|CNY) *(?=[\d.,])|(\d) *(?:[¥￥$€£元块]|RMB|CNY)$/gi;
/** `2,480` is 2480 with a thousands separator and 2.48 with a decimal comma. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2},\d{3}$/;
/** The decimal separator is a point, or a comma when there is no other comma. */
const DECIMAL_AMOUNT = /^([\d, ]*)\.(\d*)$|^([\d ]*),(\d*)$/;

export function formatMoney(cents: Cents): string {
  const fraction = cents % 100;
  return `${formatInteger((cents - fraction) / 100)}.${String(fraction).padStart(2, '0')}`;
}

/** Formats an amount for editing: without separators, which would go stale as digits change. */
export function formatMoneyInput(cents: Cents): string {
  return formatMoney(cents).replace(/,/g, '');
}

function splitAmount(text: string): { wholeText: string; fractionText: string } {
  const match = DECIMAL_AMOUNT.exec(text);
  if (!match) return { wholeText: text, fractionText: '' };
  return { wholeText: match[1] ?? match[3] ?? '', fractionText: match[2] ?? match[4] ?? '' };
}

/** Offers the decimal reading only if it is a whole number of cents. */
function describeAmbiguity(text: string): InputError {
  const wholeReading = text.replace(',', '');
  if (!text.endsWith('0')) return { code: 'amountCommaUnclear', wholeReading };
  const decimalReading = text.replace(',', '.').slice(0, -1);
  return { code: 'amountAmbiguous', wholeReading, decimalReading };
}

/** Parses the whole and fractional digits separately, so that no float is ever rounded. */
export function parseMoney(input: string): ParseResult<Cents> {
  const text = normalizeTypedInput(input).replace(/。/g, '.').replace(CURRENCY_AFFIX, '$1');
  if (text === '') return { value: 0 };

  if (AMBIGUOUS_AMOUNT.test(text)) return { error: describeAmbiguity(text) };

  const { wholeText, fractionText } = splitAmount(text);
  const wholeUnits = wholeText === '' && fractionText !== '' ? 0 : parseWholeNumber(wholeText);
  if (wholeUnits === null) return { error: { code: 'amountInvalid' } };
  if (fractionText.length > 2) return { error: { code: 'amountTooPrecise' } };

  const cents = wholeUnits * 100 + Number(fractionText.padEnd(2, '0'));
  if (cents > MAX_CENTS) {
    return { error: { code: 'amountTooLarge', maxAmount: formatMoney(MAX_CENTS) } };
  }
  return { value: cents };
}

export interface ShipmentPricing {
  unitPriceCents: Cents;
  quantity: number;
  shippingFeeCents: Cents;
}

export function calculateShipmentTotal(pricing: ShipmentPricing): Cents {
  return pricing.unitPriceCents * pricing.quantity + pricing.shippingFeeCents;
}
