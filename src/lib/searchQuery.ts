import { parseWholeNumber } from './integers';
import type { InputError, ParseResult } from './parseResult';
import type { ListName } from './records';
import { isBlank, normalizeForMatching } from './text';

export type SearchFilter = 'name' | 'date' | 'quantity' | 'tag';

export const FILTERS_BY_SCOPE: Record<ListName, SearchFilter[]> = {
  shipments: ['name', 'date', 'quantity'],
  purchases: ['name', 'date', 'quantity'],
  texts: ['tag', 'date'],
};

/** A null bound leaves that side of its range open. */
export interface SearchQuery {
  scope: ListName;
  filter: SearchFilter | null;
  text: string;
  dateFrom: Date | null;
  dateTo: Date | null;
  qtyMin: number | null;
  qtyMax: number | null;
}

/** A query while it is edited: the quantity bounds are still the typed text. */
export interface SearchDraft extends Omit<SearchQuery, 'qtyMin' | 'qtyMax'> {
  qtyMin: string;
  qtyMax: string;
}

interface SearchValidation {
  /** Null while the draft has no filter, no value or an error. */
  query: SearchQuery | null;
  qtyMinError?: InputError;
  qtyMaxError?: InputError;
}

export function createSearchDraft(scope: ListName): SearchDraft {
  return { scope, filter: null, text: '', dateFrom: null, dateTo: null, qtyMin: '', qtyMax: '' };
}

/** Keeps the filter and its value if they are valid for `scope`, and clears them otherwise. */
export function changeScope(draft: SearchDraft, scope: ListName): SearchDraft {
  const isFilterValid = draft.filter !== null && FILTERS_BY_SCOPE[scope].includes(draft.filter);
  return isFilterValid ? { ...draft, scope } : createSearchDraft(scope);
}

/** Swaps the ends of a date range whose start is later than its end. */
export function normalizeDateRange(draft: SearchDraft): SearchDraft {
  const { dateFrom, dateTo } = draft;
  const isReversed = dateFrom !== null && dateTo !== null && dateFrom > dateTo;
  return isReversed ? { ...draft, dateFrom: dateTo, dateTo: dateFrom } : draft;
}

function parseBound(input: string): ParseResult<number | null> {
  if (isBlank(input)) return { value: null };
  const value = parseWholeNumber(input);
  return value === null ? { error: { code: 'boundInvalid' } } : { value };
}

function validateQuantityRange(draft: SearchDraft): SearchValidation {
  const min = parseBound(draft.qtyMin);
  const max = parseBound(draft.qtyMax);
  if (min.error || max.error) {
    return { query: null, qtyMinError: min.error, qtyMaxError: max.error };
  }
  if (min.value === null && max.value === null) return { query: null };
  if ((min.value ?? 0) > (max.value ?? Infinity)) {
    return { query: null, qtyMinError: { code: 'boundsReversed' } };
  }
  return { query: { ...draft, qtyMin: min.value, qtyMax: max.value } };
}

export function validateSearchDraft(draft: SearchDraft): SearchValidation {
  const query = { ...normalizeDateRange(draft), qtyMin: null, qtyMax: null };
  switch (draft.filter) {
    case null:
      return { query: null };
    case 'name':
    case 'tag':
      return { query: normalizeForMatching(draft.text) === '' ? null : query };
    case 'date':
      return { query: draft.dateFrom || draft.dateTo ? query : null };
    case 'quantity':
      return validateQuantityRange(draft);
  }
}
