import {
  changeScope,
  createSearchDraft,
  FILTERS_BY_SCOPE,
  normalizeDateRange,
  validateSearchDraft,
  type SearchDraft,
} from './searchQuery';

const MARCH_1 = new Date('2024-03-01T12:00:00Z');
const MARCH_10 = new Date('2024-03-10T12:00:00Z');

function buildDraft(fields: Partial<SearchDraft>): SearchDraft {
  return { ...createSearchDraft('shipments'), ...fields };
}

describe('FILTERS_BY_SCOPE', () => {
  it.each([
    ['shipments', ['name', 'date', 'quantity']],
    ['purchases', ['name', 'date', 'quantity']],
    ['texts', ['date', 'tag']],
  ] as const)('offers %s the filters %j', (scope, expectedFilters) => {
    expect(new Set(FILTERS_BY_SCOPE[scope])).toEqual(new Set(expectedFilters));
  });
});

describe('changeScope', () => {
  it.each([
    ['name', 'shipments', 'texts'],
    ['quantity', 'purchases', 'texts'],
    ['tag', 'texts', 'shipments'],
  ] as const)('clears the %s filter from %s to %s', (filter, previousScope, scope) => {
    const draft = buildDraft({ scope: previousScope, filter });

    expect(changeScope(draft, scope)).toMatchObject({ scope, filter: null });
  });

  it.each([
    ['purchases', { filter: 'name', text: 'Li' }],
    ['purchases', { filter: 'quantity', qtyMin: '3' }],
    ['texts', { filter: 'date', dateFrom: MARCH_1 }],
  ] as const)('keeps a filter that is valid for %s, with its value: %j', (scope, fields) => {
    expect(changeScope(buildDraft(fields), scope)).toMatchObject({ scope, ...fields });
  });
});

describe('normalizeDateRange', () => {
  it('swaps a From that is later than To', () => {
    const draft = buildDraft({ dateFrom: MARCH_10, dateTo: MARCH_1 });

    expect(normalizeDateRange(draft)).toMatchObject({ dateFrom: MARCH_1, dateTo: MARCH_10 });
  });

  it.each([
    [MARCH_1, MARCH_10],
    [MARCH_10, null],
    [null, MARCH_1],
  ])('keeps the range from %j to %j', (dateFrom, dateTo) => {
    expect(normalizeDateRange(buildDraft({ dateFrom, dateTo }))).toMatchObject({
      dateFrom,
      dateTo,
    });
  });
});

describe('validateSearchDraft', () => {
  it('returns no query without a filter', () => {
    const draft = buildDraft({ filter: null, text: 'Li', qtyMin: '1', dateFrom: MARCH_1 });

    expect(validateSearchDraft(draft)).toEqual({ query: null });
  });

  it.each<Partial<SearchDraft>>([
    { filter: 'name', text: '' },
    { filter: 'name', text: '   ', qtyMin: '1' },
    { filter: 'tag', text: '\u3000\u200B', scope: 'texts' },
    { filter: 'date', text: 'Li' },
    { filter: 'quantity', qtyMin: ' ', qtyMax: '', text: 'Li' },
  ])('returns no query and no error when the filter has no value: %j', (fields) => {
    expect(validateSearchDraft(buildDraft(fields))).toEqual({ query: null });
  });

  it.each([
    ['3', '10', 3, 10],
    ['9', '10', 9, 10],
    ['5', '5', 5, 5],
    ['３', '1,000', 3, 1000],
    ['0', '', 0, null],
    ['', '0', null, 0],
  ])('parses the quantity bounds %j and %j', (minText, maxText, qtyMin, qtyMax) => {
    const draft = buildDraft({ filter: 'quantity', qtyMin: minText, qtyMax: maxText });

    expect(validateSearchDraft(draft).query).toMatchObject({ qtyMin, qtyMax });
  });

  it.each([
    ['10', '9'],
    ['1', '0'],
  ])('blocks the minimum %j above the maximum %j', (qtyMin, qtyMax) => {
    expect(validateSearchDraft(buildDraft({ filter: 'quantity', qtyMin, qtyMax }))).toEqual({
      query: null,
      qtyMinError: { code: 'boundsReversed' },
    });
  });

  it.each([
    ['1.5', '10', 'qtyMinError'],
    ['-1', '', 'qtyMinError'],
    ['1', 'ten', 'qtyMaxError'],
  ])('blocks the malformed bounds %j and %j with %s', (qtyMin, qtyMax, errorField) => {
    expect(validateSearchDraft(buildDraft({ filter: 'quantity', qtyMin, qtyMax }))).toEqual({
      query: null,
      [errorField]: { code: 'boundInvalid' },
    });
  });

  it('ignores an error in a filter that is not chosen', () => {
    const draft = buildDraft({ filter: 'name', text: 'Li', qtyMin: '10', qtyMax: '1' });

    expect(validateSearchDraft(draft).query).toMatchObject({ filter: 'name', text: 'Li' });
  });
});
