/** No UTF-16 code unit takes more bytes than this in UTF-8. */
export const MAX_BYTES_PER_CODE_UNIT = 3;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Encodes `text` only when its length alone does not decide the answer. */
export function isLargerThan(text: string, maxBytes: number): boolean {
  if (text.length > maxBytes) return true;
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  return countUtf8Bytes(text) > maxBytes;
}
