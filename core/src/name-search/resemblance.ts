import { getCommonPrefixLength, isWithinEditDistance } from './edit-distance';
import { createPhoneticKey, getStem, removeVowels } from './phonetic-key';

/**
 * Each value is the number of residents among whom such a resemblance is still
 * unlikely to be a coincidence. A shared stem singles out the only Thackeray on
 * a campus, but not one of a hundred Smiths.
 */
export const RESEMBLANCE = {
  homophone: 100,
  strong: 20,
  moderate: 10,
  weak: 3,
  none: 0,
};

export interface ComparableName {
  text: string;
  phoneticKey: string;
}

export function createComparableName(text: string): ComparableName {
  return { text, phoneticKey: createPhoneticKey(text) };
}

function isSubsequence(letters: string, text: string): boolean {
  let index = 0;
  for (const letter of text) {
    index += Number(letter === letters[index]);
  }
  return index === letters.length;
}

/** Scores `left` and `right` as two spellings of one name. */
export function scoreSpelling(
  left: ComparableName,
  right: ComparableName,
): number {
  if (left.phoneticKey === right.phoneticKey) {
    return RESEMBLANCE.homophone;
  }
  const length = Math.max(left.text.length, right.text.length);
  if (length >= 4 && isWithinEditDistance(left.text, right.text, 1)) {
    return RESEMBLANCE.homophone;
  }
  if (
    length >= 7 &&
    left.phoneticKey[0] === right.phoneticKey[0] &&
    isWithinEditDistance(left.text, right.text, 2)
  ) {
    return RESEMBLANCE.strong;
  }
  return removeVowels(left.phoneticKey) === removeVowels(right.phoneticKey)
    ? RESEMBLANCE.moderate
    : RESEMBLANCE.none;
}

/** Scores the shorter of `left` and `right` as a short form of the longer. */
export function scoreShortForm(
  { phoneticKey: left }: ComparableName,
  { phoneticKey: right }: ComparableName,
): number {
  const [short, long] =
    left.length <= right.length ? [left, right] : [right, left];
  const stem = getStem(short);
  const prefixLength = getCommonPrefixLength(short, long);
  if (short.length < 2) {
    return RESEMBLANCE.none;
  }
  // Thadee for Thaddeus, Mina for Wilhelmina.
  if (
    long.startsWith(stem.slice(0, 4)) ||
    (short.length >= 4 && long.includes(short))
  ) {
    return RESEMBLANCE.strong;
  }
  // Tildy for Matilda.
  if (prefixLength >= 3 || (stem.length >= 3 && long.includes(stem))) {
    return RESEMBLANCE.moderate;
  }
  // Gosha for Gordey, Dina for Delfina.
  if (
    (prefixLength >= 2 && short.length <= 4) ||
    (prefixLength >= 1 && isSubsequence(stem, long))
  ) {
    return RESEMBLANCE.weak;
  }
  return RESEMBLANCE.none;
}
