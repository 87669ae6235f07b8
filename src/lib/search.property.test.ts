import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import * as fc from 'fast-check';

import type { LedgerRecord, ListName } from './records';
import { searchRecords } from './search';
import type { SearchQuery } from './searchQuery';

const PARAMETERS = { seed: 1, numRuns: 300 };

/** Each character of the generated texts, with the form in which it is compared. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ...{ e: 'e', E: 'e', é: 'e', É: 'e', ｅ: 'e', t: 't', T: 't', Ｔ: 't' },
  ...{ 茶: '茶', '🍵': '🍵', '.': '.', '*': '*', '(': '(', '（': '(' },
};

function foldText(text: string): string {
  return Array.from(text, (character) => FOLDED_CHARACTERS[character]).join('');
}

function createTextArbitrary(maxLength: number) {
  const unit = fc.constantFrom(...Object.keys(FOLDED_CHARACTERS));
  return fc.string({ unit, minLength: 1, maxLength });
}

/** Two ranges of days, each of which includes a daylight-saving change in New York. */
const dayArbitrary = fc.constantFrom(
  ...['2024-03-09', '2024-03-10', '2024-03-11', '2024-11-02', '2024-11-03', '2024-11-04'],
);

/** A whole UTC hour or the millisecond before it, so that local midnights occur often. */
const timeArbitrary = fc
  .tuple(dayArbitrary, fc.nat(23), fc.nat(1))
  .map(([day, hour, offsetMs]) =>
    new Date(Date.parse(day) + hour * 3_600_000 - offsetMs).toISOString(),
  );

const rowsArbitrary = fc.array(
  fc.record({
    label: createTextArbitrary(6),
    time: timeArbitrary,
    quantity: fc.integer({ min: 1, max: 12 }),
  }),
  { maxLength: 30, size: 'max' },
);

interface Row {
  label: string;
  time: string;
  quantity: number;
}

const RECORD_BUILDERS: Record<ListName, (row: Row) => LedgerRecord> = {
  shipments: ({ label, ...fields }) => buildShipment({ name: label, ...fields }),
  purchases: ({ label, ...fields }) => buildPurchase({ supplierName: label, ...fields }),
  texts: ({ label, time }) => buildSavedText({ tag: label, time }),
};

function expectSearchToMatch(
  rows: Row[],
  fields: Pick<SearchQuery, 'scope' | 'filter'> & Partial<SearchQuery>,
  isMatch: (row: Row) => boolean,
): void {
  const records = rows.map(RECORD_BUILDERS[fields.scope]);
  const query = { text: '', dateFrom: null, dateTo: null, qtyMin: null, qtyMax: null, ...fields };

  expect(searchRecords(records, query)).toEqual(records.filter((_, index) => isMatch(rows[index])));
}

describe('searchRecords agrees with a reference filter', () => {
  it.each([
    ['shipments', 'name'],
    ['purchases', 'name'],
    ['texts', 'tag'],
  ] as const)('for %s by %s', (scope, filter) => {
    fc.assert(
      fc.property(rowsArbitrary, createTextArbitrary(2), (rows, text) => {
        expectSearchToMatch(rows, { scope, filter, text }, ({ label }) =>
          foldText(label).includes(foldText(text)),
        );
      }),
      PARAMETERS,
    );
  });

  it.each(['shipments', 'purchases'] as const)('for %s by quantity', (scope) => {
    const boundArbitrary = fc.option(fc.nat(13));

    fc.assert(
      fc.property(rowsArbitrary, boundArbitrary, boundArbitrary, (rows, qtyMin, qtyMax) => {
        fc.pre(qtyMin === null || qtyMax === null || qtyMin <= qtyMax);
        expectSearchToMatch(
          rows,
          { scope, filter: 'quantity', qtyMin, qtyMax },
          ({ quantity }) => quantity >= (qtyMin ?? quantity) && quantity <= (qtyMax ?? quantity),
        );
      }),
      PARAMETERS,
    );
  });

  it.each(['UTC', 'Asia/Shanghai', 'America/New_York'])('by date in %s', (timeZone) => {
    setTimeZone(timeZone);
    // The Swedish locale formats a day as YYYY-MM-DD, which sorts as text.
    const dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const scopeArbitrary = fc.constantFrom<ListName>('shipments', 'purchases', 'texts');
    const boundArbitrary = fc.option(dayArbitrary);
    const selectDay = (day: string | null) => (day === null ? null : new Date(`${day}T12:00:00`));

    fc.assert(
      fc.property(
        rowsArbitrary,
        scopeArbitrary,
        boundArbitrary,
        boundArbitrary,
        (rows, scope, firstDay, lastDay) => {
          fc.pre(firstDay === null || lastDay === null || firstDay <= lastDay);
          const range = { dateFrom: selectDay(firstDay), dateTo: selectDay(lastDay) };
          expectSearchToMatch(rows, { scope, filter: 'date', ...range }, ({ time }) => {
            const day = dayFormat.format(new Date(time));
            return day >= (firstDay ?? day) && day <= (lastDay ?? day);
          });
        },
      ),
      PARAMETERS,
    );
  });
});
