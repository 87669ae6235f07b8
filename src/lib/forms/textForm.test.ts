import { buildSavedText } from '@test/support/factories';
import { getInputErrors } from '@test/support/getInputErrors';

import { createTextFormValues, textFormSchema, type TextFormValues } from './textForm';

function buildValues(values: Partial<TextFormValues>): TextFormValues {
  return { ...createTextFormValues(), tag: 'Tea', text: 'Thank you', ...values };
}

describe('the saved-text form', () => {
  it.each(['\n  Steps:\n\n\t1. Rinse  \r\n', '\u3000\u3000您好！\n\n', '👩‍🌾 e\u0301'])(
    'stores the text %j exactly',
    (text) => {
      expect(textFormSchema.parse(buildValues({ text })).text).toBe(text);
    },
  );

  it('trims the tag', () => {
    expect(textFormSchema.parse(buildValues({ tag: '\u3000tea ' })).tag).toBe('tea');
  });

  it.each([
    ['tag', '', 'tagRequired'],
    ['tag', ' \u3000', 'tagRequired'],
    ['text', '', 'textRequired'],
    ['text', ' \n\t\u3000\n', 'textRequired'],
  ])('requires a %s instead of %j', (field, input, code) => {
    expect(getInputErrors(textFormSchema, buildValues({ [field]: input }))).toEqual({
      [field]: { code },
    });
  });

  describe.each([
    ['tag', 30],
    ['text', 5000],
  ])('%s, with a limit of %i', (field, maxLength) => {
    it('accepts that many code points', () => {
      const text = '🍵'.repeat(maxLength);

      expect(textFormSchema.parse(buildValues({ [field]: text }))).toHaveProperty(field, text);
    });

    it('rejects one more code point, with the count and the limit', () => {
      const values = buildValues({ [field]: '🍵'.repeat(maxLength + 1) });

      expect(getInputErrors(textFormSchema, values)).toEqual({
        [field]: { code: 'tooLong', length: maxLength + 1, maxLength },
      });
    });
  });

  it('changes no field when a text is opened and saved', () => {
    const fields = { tag: 'Tea', text: '  Rinse\n', time: '2024-03-05T00:30:59.123+08:00' };

    expect(textFormSchema.parse(createTextFormValues(buildSavedText(fields)))).toEqual(fields);
  });
});
