export const MAX_STUDENT_NUMBER_LENGTH = 32;

/** Code points of zero on the Arabic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function convertToAsciiDigit(character: string): string {
  const digit = ZERO_CODE_POINTS.map(
    zeroCodePoint => character.charCodeAt(0) - zeroCodePoint,
  ).find(offset => offset >= 0 && offset <= 9);
  return digit?.toString() ?? '';
}

/** Returns the digits of `text` in ASCII, with leading zeros kept. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, convertToAsciiDigit);
}

/**
 * Returns the student number in the decoded barcode `rawValue`, or null.
 * `pattern` must match all the digits; its capture group 1, if any, is the number.
 */
export function parseStudentNumber(
  rawValue: string,
  pattern: string,
): string | null {
  const text = rawValue.trim();
  if (text.includes('://') || text.length > MAX_STUDENT_NUMBER_LENGTH) {
    return null;
  }
  const match = new RegExp(`^(?:${pattern})$`).exec(extractDigits(text));
  return (match?.[1] ?? match?.[0]) || null;
}
