import type { ParseResult, RequiredErrorCode } from './parseResult';

/** Zero-width and bidirectional control characters, which arrive with pasted text. */
const INVISIBLE_RANGES = '\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF';
const INVISIBLE_CHARACTERS = new RegExp(`[${INVISIBLE_RANGES}]`, 'g');
export const VISIBLE_CHARACTER = new RegExp(`[^\\s${INVISIBLE_RANGES}]`);
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

const MAX_PREVIEW_LENGTH = 200;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/**
 * Maps the output of a Chinese keyboard or a paste to trimmed ASCII. Only full-width characters
 * are normalized, because NFKC on the whole text would read `12²` as `122`.
 */
export function normalizeTypedInput(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .trim();
}

/** Returns the form in which texts are compared: without case, accents, width or extra spaces. */
export function normalizeForMatching(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase();
}

export function splitNonBlankLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Returns the first non-blank lines, cut to a length that is cheap to lay out and to speak. */
export function createPreview(text: string, lineCount: number): string {
  const lines = splitNonBlankLines(text).slice(0, lineCount).join('\n');
  return Array.from(lines).slice(0, MAX_PREVIEW_LENGTH).join('');
}

export interface TextRules {
  maxLength: number;
  /** The error for blank text. Without it, the text is optional. */
  requiredError?: RequiredErrorCode;
}

export function parseText(
  text: string,
  { maxLength, requiredError }: TextRules,
): ParseResult<string> {
  if (requiredError && isBlank(text)) return { error: { code: requiredError } };
  const length = countCodePoints(text);
  return length > maxLength ? { error: { code: 'tooLong', length, maxLength } } : { value: text };
}
