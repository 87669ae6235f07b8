import { createI18n } from './createI18n';
import { en } from './en';
import { zh } from './zh';

/** Returns each string of `resource` with its dotted key. */
function flattenStrings(resource: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(resource: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenStrings(resource).map(([key, text]) => [
      key,
      [...(text.match(/{{.*?}}/g) ?? [])].sort(),
    ]),
  );
}

describe('the translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(zh)).toEqual(getPlaceholdersByKey(en));
  });

  it('have the same Chinese text for both plural forms', () => {
    const strings = flattenStrings(zh);
    const getPluralForms = (suffix: string) =>
      strings
        .filter(([key]) => key.endsWith(suffix))
        .map(([key, text]) => [key.replace(suffix, ''), text]);

    expect(getPluralForms('_one')).toEqual(getPluralForms('_other'));
  });
});

describe.each([
  ['with', Intl.PluralRules],
  ['without', undefined],
])('plurals %s Intl.PluralRules', (_description, pluralRules) => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    Object.assign(Intl, { PluralRules: pluralRules });
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    ['zh', 0, '0 条记录'],
    ['zh', 1, '1 条记录'],
    ['zh', 20000, '20,000 条记录'],
    ['en', 0, '0 records'],
    ['en', 1, '1 record'],
    ['en', 20000, '20,000 records'],
  ] as const)('formats in %s the count %i as %s', (language, count, expectedText) => {
    expect(createI18n(language).t('records.count', { count })).toBe(expectedText);
  });
});

describe('interpolation', () => {
  it.each(['A & B <b> {{count}} $t(x)', '$t(appName)', '{{label}}', '{{- count}}', "$& $' $1 a/b"])(
    'inserts the text %j literally',
    (label) => {
      expect(createI18n('en').t('search.clearField', { label, count: 2 })).toBe(`Clear ${label}`);
    },
  );

  it('does not fill a placeholder that is inside an earlier value', () => {
    const text = createI18n('en').t('dates.dayAndTime', { day: '{{time}}', time: '14:32' });

    expect(text).toBe('{{time}}, 14:32');
  });
});
