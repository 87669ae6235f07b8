import { createPreview } from './text';

describe('createPreview', () => {
  it.each([
    ['One\nTwo\nThree', 2, 'One\nTwo'],
    ['\n \n  One\r\n\r\n\tTwo', 2, 'One\nTwo'],
    ['\nOne\nTwo', 1, 'One'],
  ])('returns the first non-blank lines of %j', (text, lineCount, expectedPreview) => {
    expect(createPreview(text, lineCount)).toBe(expectedPreview);
  });

  it('shortens a long line without splitting a surrogate pair', () => {
    expect(createPreview(`a${'🍵'.repeat(4000)}`, 2)).toBe(`a${'🍵'.repeat(199)}`);
  });
});
