import { z } from 'zod';

import { MAX_LENGTHS } from '../limits';
import type { SavedText } from '../records';
import { parseText } from '../text';
import { createField, createTrimmedTextField } from './fieldSchemas';

export const textFormSchema = z.object({
  tag: createTrimmedTextField({ maxLength: MAX_LENGTHS.tag, requiredError: 'tagRequired' }),
  // Not trimmed: indentation and blank lines are part of a saved text.
  text: createField((input) =>
    parseText(input, { maxLength: MAX_LENGTHS.text, requiredError: 'textRequired' }),
  ),
  time: z.string(),
});

export type TextFormValues = z.input<typeof textFormSchema>;

export function createTextFormValues(savedText?: SavedText): TextFormValues {
  return {
    tag: savedText?.tag ?? '',
    text: savedText?.text ?? '',
    time: savedText?.time ?? new Date().toISOString(),
  };
}
