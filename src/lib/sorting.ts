interface TimedRecord {
  time: string;
  createdAt: string;
}

interface SortEntry<Item> {
  record: Item;
  timestamp: number;
}

function createSortEntry<Item extends TimedRecord>(record: Item): SortEntry<Item> {
  return { record, timestamp: Date.parse(record.time) };
}

/** Compares timestamps, because ISO strings with different offsets do not sort as text. */
function compareNewestFirst(left: SortEntry<TimedRecord>, right: SortEntry<TimedRecord>): number {
  return (
    right.timestamp - left.timestamp ||
    Date.parse(right.record.createdAt) - Date.parse(left.record.createdAt)
  );
}

export function sortNewestFirst<Item extends TimedRecord>(records: Item[]): Item[] {
  return records
    .map(createSortEntry)
    .sort(compareNewestFirst)
    .map((entry) => entry.record);
}

/** Returns a copy of `sortedRecords` that includes `record` and is still sorted. */
export function insertNewestFirst<Item extends TimedRecord>(
  sortedRecords: Item[],
  record: Item,
): Item[] {
  const entry = createSortEntry(record);
  // Binary search for the first record that is not newer than `record`.
  let low = 0;
  let high = sortedRecords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareNewestFirst(entry, createSortEntry(sortedRecords[middle]!)) > 0) low = middle + 1;
    else high = middle;
  }
  return sortedRecords.slice(0, low).concat(record, sortedRecords.slice(low));
}
