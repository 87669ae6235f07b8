import { insertNewestFirst, sortNewestFirst } from './sorting';

function buildRecord(time: string, createdAt = '2024-01-01T00:00:00Z') {
  return { time, createdAt };
}

describe('sortNewestFirst', () => {
  const older = buildRecord('2024-03-05T12:00:00Z');
  const newer = buildRecord('2024-03-05T12:00:01Z');

  it('sorts by time, newest first', () => {
    expect(sortNewestFirst([older, newer])).toEqual([newer, older]);
  });

  it('compares instants, not the text of times with different offsets', () => {
    const oldest = buildRecord('2024-03-05T19:00:00+08:00');

    expect(sortNewestFirst([oldest, older])).toEqual([older, oldest]);
  });

  it.each(['2024-03-05T12:00:00Z', '2024-03-05T07:00:00.000-05:00'])(
    'sorts by createdAt, newest first, when the time %s is equal',
    (time) => {
      const createdLater = buildRecord(time, '2024-01-02T00:00:00Z');

      expect(sortNewestFirst([older, createdLater])).toEqual([createdLater, older]);
    },
  );
});

describe('insertNewestFirst', () => {
  const sortedRecords = [buildRecord('2024-03-04T00:00:00Z'), buildRecord('2024-03-02T00:00:00Z')];

  it.each([
    ['a newer time', buildRecord('2024-03-05T00:00:00Z'), 0],
    ['a time in between', buildRecord('2024-03-03T00:00:00Z'), 1],
    ['an older time', buildRecord('2024-03-01T00:00:00Z'), 2],
    ['a later createdAt', buildRecord('2024-03-02T00:00:00Z', '2024-01-02T00:00:00Z'), 1],
    ['an earlier createdAt', buildRecord('2024-03-02T00:00:00Z', '2023-12-31T00:00:00Z'), 2],
  ])('keeps the order when the record has %s', (_description, record, expectedIndex) => {
    expect(insertNewestFirst(sortedRecords, record).indexOf(record)).toBe(expectedIndex);
  });

  it('leaves its input unchanged', () => {
    const records = [...sortedRecords];

    insertNewestFirst(records, buildRecord('2024-03-03T00:00:00Z'));

    expect(records).toEqual(sortedRecords);
  });
});
