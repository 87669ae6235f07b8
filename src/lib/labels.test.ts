import { rankLabels, suggestLabels } from './labels';

describe('rankLabels', () => {
  it('returns the distinct values, most used first', () => {
    expect(rankLabels(['EMS', '顺丰', 'Pickup', '顺丰', 'Pickup', '顺丰'])).toMatchObject([
      { text: '顺丰', count: 3 },
      { text: 'Pickup', count: 2 },
      { text: 'EMS', count: 1 },
    ]);
  });

  it.each(['tea ', 'TEA', ' Tea', 'Ｔｅａ'])(
    'merges %j into the most-used spelling',
    (spelling) => {
      expect(rankLabels([spelling, 'Tea', 'Tea'])).toMatchObject([{ text: 'Tea', count: 3 }]);
    },
  );

  it('ranks a label by the uses of all its spellings', () => {
    expect(rankLabels(['Cup', 'Cup', 'Tea', 'tea', 'TEA'])).toMatchObject([
      { text: 'Tea', count: 3 },
      { text: 'Cup', count: 2 },
    ]);
  });

  it('accepts values that name a property of Object.prototype', () => {
    expect(rankLabels(['constructor', '__proto__'])).toMatchObject([
      { text: 'constructor', count: 1 },
      { text: '__proto__', count: 1 },
    ]);
  });

  it('omits an empty value', () => {
    expect(rankLabels(['', '', 'EMS'])).toMatchObject([{ text: 'EMS', count: 1 }]);
  });

  it.each([' ', '\u200B', '\u202D\u202C'])('omits the invisible value %j', (value) => {
    expect(rankLabels([value])).toEqual([]);
  });
});

describe('suggestLabels', () => {
  const labels = rankLabels(['Teapot', 'Green tea', 'Green tea', '绿茶']);

  it.each([
    ['', ['Green tea', 'Teapot', '绿茶']],
    ['te', ['Green tea', 'Teapot']],
    [' TEAP', ['Teapot']],
    ['茶', ['绿茶']],
    ['.*', []],
  ])('narrows the suggestions for %j to %j', (input, expectedSuggestions) => {
    expect(suggestLabels(labels, input)).toEqual(expectedSuggestions);
  });

  it('omits the label that is already typed', () => {
    expect(suggestLabels(labels, 'Teapot')).toEqual([]);
  });

  it('offers the existing spelling of a label that is typed differently', () => {
    expect(suggestLabels(labels, 'teapot')).toEqual(['Teapot']);
  });

  it('offers at most six labels', () => {
    expect(suggestLabels(rankLabels([...'abcdefgh']), '')).toEqual([...'abcdef']);
  });

  it('finds a rarely used label among many', () => {
    const commonValues = Array.from({ length: 100 }, (_, index) => `Courier ${index % 50}`);

    expect(suggestLabels(rankLabels([...commonValues, 'Pickup']), 'pi')).toEqual(['Pickup']);
  });
});
