import dayjs from 'dayjs';

import { getCounterpartyName } from './orders';
import type { LedgerRecord } from './records';
import type { SearchQuery } from './searchQuery';
import { normalizeForMatching } from './text';

type RecordPredicate = (record: LedgerRecord) => boolean;

/** Matches the name of an order or the tag of a saved text. */
function createTextPredicate({ text }: SearchQuery): RecordPredicate {
  const searchKey = normalizeForMatching(text);
  // Names and tags repeat, and normalizing them is most of the cost of a search.
  const matchesByValue = new Map<string, boolean>();
  return (record) => {
    const value = 'wid' in record ? record.tag : getCounterpartyName(record);
    const isMatch = matchesByValue.get(value) ?? normalizeForMatching(value).includes(searchKey);
    matchesByValue.set(value, isMatch);
    return isMatch;
  };
}

function createDatePredicate({ dateFrom, dateTo }: SearchQuery): RecordPredicate {
  const start = dateFrom ? dayjs(dateFrom).startOf('day').valueOf() : -Infinity;
  const end = dateTo ? dayjs(dateTo).endOf('day').valueOf() : Infinity;
  return (record) => {
    const timestamp = Date.parse(record.time);
    return timestamp >= start && timestamp <= end;
  };
}

function createQuantityPredicate({ qtyMin, qtyMax }: SearchQuery): RecordPredicate {
  const min = qtyMin ?? 0;
  const max = qtyMax ?? Infinity;
  return (record) => 'quantity' in record && record.quantity >= min && record.quantity <= max;
}

/** Returns the matching records in their original order. Without a filter, nothing matches. */
export function searchRecords<Item extends LedgerRecord>(
  records: Item[],
  query: SearchQuery,
): Item[] {
  switch (query.filter) {
    case null:
      return [];
    case 'name':
    case 'tag':
      return records.filter(createTextPredicate(query));
    case 'date':
      return records.filter(createDatePredicate(query));
    case 'quantity':
      return records.filter(createQuantityPredicate(query));
  }
}
