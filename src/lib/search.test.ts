import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';

import type { LedgerRecord } from './records';
import { searchRecords } from './search';
import { createSearchDraft, validateSearchDraft, type SearchDraft } from './searchQuery';

function runSearch<Item extends LedgerRecord>(records: Item[], fields: Partial<SearchDraft>) {
  const { query } = validateSearchDraft({ ...createSearchDraft('shipments'), ...fields });
  return searchRecords(records, query!);
}

/** Returns local noon of `day`, as the calendar does. */
function selectDay(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

describe('the name filter', () => {
  it.each([
    ['émi', 'ÉMILE'],
    ['emi', 'ÉMILE'],
    ['émi', 'Emile'],
    ['e\u0301mi', 'ÉMILE'],
    ['émi', 'E\u0301MILE'],
    ['茶', '绿茶店'],
    ['ｔｅａ', 'Tea'],
    ['tea', 'ＴＥＡ'],
    [' tea ', 'Tea'],
    ['li\u3000wei', 'Li Wei'],
    ["o'brien", 'O’Brien'],
    ['🍵', 'Tea 🍵'],
  ])('matches %j in %j', (text, name) => {
    const shipment = buildShipment({ name });

    const results = runSearch([buildShipment({ name: 'Zhou' }), shipment], {
      filter: 'name',
      text,
    });

    expect(results).toEqual([shipment]);
  });

  it.each(['.*', '(', '[a-z]', '\\', '^', '$', '%', '?'])('matches %j literally', (text) => {
    const shipment = buildShipment({ name: `Li ${text} Wei` });

    expect(runSearch([buildShipment(), shipment], { filter: 'name', text })).toEqual([shipment]);
  });

  it('matches no other field of a shipment', () => {
    const shipment = buildShipment({ address: 'Tea', note: 'Tea', deliveryMethod: 'Tea' });

    expect(runSearch([shipment], { filter: 'name', text: 'tea' })).toEqual([]);
  });

  it('matches the supplier of a purchase, and not its goods', () => {
    const purchases = [
      buildPurchase({ supplierName: 'Tea Co.', goods: 'Cups' }),
      buildPurchase({ supplierName: 'Cup Co.', goods: 'Tea' }),
    ];

    const results = runSearch(purchases, { scope: 'purchases', filter: 'name', text: 'tea' });

    expect(results).toEqual([purchases[0]]);
  });
});

describe('the tag filter', () => {
  it('matches part of the tag, and not the text', () => {
    const texts = [
      buildSavedText({ tag: 'Green Tea', text: 'Thank you' }),
      buildSavedText({ tag: 'Refund', text: 'Tea' }),
    ];

    expect(runSearch(texts, { scope: 'texts', filter: 'tag', text: 'tea' })).toEqual([texts[0]]);
  });
});

describe('the quantity filter', () => {
  it.each([
    ['3', '10', [5, 10]],
    ['2', '9', [2, 5]],
    ['5', '5', [5]],
    ['5', '', [5, 10]],
    ['', '5', [2, 5]],
    ['', '0', []],
  ])('finds from %j to %j the quantities %j', (qtyMin, qtyMax, expectedQuantities) => {
    const shipments = [2, 5, 10].map((quantity) => buildShipment({ quantity }));

    const results = runSearch(shipments, { filter: 'quantity', qtyMin, qtyMax });

    expect(results.map(({ quantity }) => quantity)).toEqual(expectedQuantities);
  });
});

describe.each([
  ['UTC', 'Z', 'Z'],
  ['Asia/Shanghai', '+08:00', '+08:00'],
  ['America/New_York', '-05:00', '-04:00'],
])('the date filter in %s', (timeZone, startOffset, endOffset) => {
  const [februaryEnd, marchStart, marchEnd, aprilStart] = [
    `2024-02-29T23:59:59.999${startOffset}`,
    `2024-03-01T00:00:00.000${startOffset}`,
    `2024-03-31T23:59:59.999${endOffset}`,
    `2024-04-01T00:00:00.000${endOffset}`,
  ].map((time) => buildShipment({ time, createdAt: '2024-03-15T00:00:00Z' }));
  const shipments = [aprilStart, marchEnd, marchStart, februaryEnd];

  beforeEach(() => setTimeZone(timeZone));

  it('includes the whole of both end days', () => {
    const range = { dateFrom: selectDay('2024-03-01'), dateTo: selectDay('2024-03-31') };

    expect(runSearch(shipments, { filter: 'date', ...range })).toEqual([marchEnd, marchStart]);
  });

  it('swaps a From that is later than To', () => {
    const range = { dateFrom: selectDay('2024-03-31'), dateTo: selectDay('2024-03-01') };

    expect(runSearch(shipments, { filter: 'date', ...range })).toEqual([marchEnd, marchStart]);
  });

  it('leaves the end open without To', () => {
    const results = runSearch(shipments, { filter: 'date', dateFrom: selectDay('2024-03-31') });

    expect(results).toEqual([aprilStart, marchEnd]);
  });

  it('leaves the start open without From', () => {
    const results = runSearch(shipments, { filter: 'date', dateTo: selectDay('2024-03-01') });

    expect(results).toEqual([marchStart, februaryEnd]);
  });
});

describe('the date filter for one day', () => {
  it.each([
    ['Asia/Shanghai', '2024-03-05', '2024-03-04T15:59:00Z', 0],
    ['Asia/Shanghai', '2024-03-05', '2024-03-04T16:30:00Z', 1],
    ['Asia/Shanghai', '2024-03-05', '2024-03-05T16:00:00Z', 0],
    ['UTC', '2024-03-05', '2024-03-05T00:30:00+08:00', 0],
    // A day of 23 hours.
    ['America/New_York', '2024-03-10', '2024-03-09T23:59:00-05:00', 0],
    ['America/New_York', '2024-03-10', '2024-03-10T00:00:00-05:00', 1],
    ['America/New_York', '2024-03-10', '2024-03-10T23:59:00-04:00', 1],
    ['America/New_York', '2024-03-10', '2024-03-11T00:00:00-04:00', 0],
    // A day of 25 hours.
    ['America/New_York', '2024-11-03', '2024-11-02T23:59:00-04:00', 0],
    ['America/New_York', '2024-11-03', '2024-11-03T00:00:00-04:00', 1],
    ['America/New_York', '2024-11-03', '2024-11-03T23:59:00-05:00', 1],
    ['America/New_York', '2024-11-03', '2024-11-04T00:00:00-05:00', 0],
  ])('in %s on %s, finds a record of %s %i times', (timeZone, day, time, expectedCount) => {
    setTimeZone(timeZone);
    const range = { dateFrom: selectDay(day), dateTo: selectDay(day) };

    const results = runSearch([buildSavedText({ time })], {
      scope: 'texts',
      filter: 'date',
      ...range,
    });

    expect(results).toHaveLength(expectedCount);
  });
});
