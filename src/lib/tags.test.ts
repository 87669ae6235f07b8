import { buildSavedText } from '@test/support/factories';

import { groupTextsByTag, rankTags } from './tags';

const TEXTS_NEWEST_FIRST = [
  buildSavedText({ tag: 'Refund', text: 'Refund, newer' }),
  buildSavedText({ tag: 'tea ', text: 'Tea, newest' }),
  buildSavedText({ tag: 'Tea', text: 'Tea, older' }),
  buildSavedText({ tag: 'Refund', text: 'Refund, older' }),
  buildSavedText({ tag: 'Tea', text: 'Tea, oldest' }),
];

describe('rankTags', () => {
  it('counts all spellings of a tag as one tag', () => {
    expect(rankTags(TEXTS_NEWEST_FIRST)).toMatchObject([
      { text: 'Tea', count: 3 },
      { text: 'Refund', count: 2 },
    ]);
  });
});

describe('groupTextsByTag', () => {
  it('groups texts in the order of the tags, newest first within a tag', () => {
    const groupedTexts = groupTextsByTag(TEXTS_NEWEST_FIRST, rankTags(TEXTS_NEWEST_FIRST));

    expect(groupedTexts.map(({ text }) => text)).toEqual([
      'Tea, newest',
      'Tea, older',
      'Tea, oldest',
      'Refund, newer',
      'Refund, older',
    ]);
  });

  it('returns only the texts of the given tags', () => {
    const selectedTags = rankTags(TEXTS_NEWEST_FIRST).slice(1);

    const groupedTexts = groupTextsByTag(TEXTS_NEWEST_FIRST, selectedTags);

    expect(groupedTexts.map(({ text }) => text)).toEqual(['Refund, newer', 'Refund, older']);
  });
});
