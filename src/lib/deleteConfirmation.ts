import { normalizeTypedInput } from './text';

/** The word that confirms Delete all, in every language. */
export const CONFIRMATION_WORD = 'DELETE';

export function isConfirmationWord(input: string): boolean {
  return normalizeTypedInput(input) === CONFIRMATION_WORD;
}
