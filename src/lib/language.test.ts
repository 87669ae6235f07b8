import { selectLanguage } from './language';

describe('selectLanguage', () => {
  it.each([
    [['zh'], 'zh'],
    [['zh', 'en'], 'zh'],
    [['en', 'zh'], 'en'],
    [['ja', null, 'zh', 'en'], 'zh'],
  ])('selects the first supported language of %j', (languageCodes, expectedLanguage) => {
    expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
  });

  it.each([[[]], [[null]], [['fr', 'ja']]])('falls back to English for %j', (languageCodes) => {
    expect(selectLanguage(languageCodes)).toBe('en');
  });
});
