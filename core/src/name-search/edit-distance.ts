/** The letters that a substitution, a deletion and an insertion consume from each string. */
const EDITS = [
  [1, 1],
  [1, 0],
  [0, 1],
] as const;
const TRANSPOSITION = [2, 2] as const;

export function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return length;
}

/** An edit is an insertion, a deletion, a substitution or an adjacent transposition. */
export function isWithinEditDistance(
  left: string,
  right: string,
  maxDistance: number,
): boolean {
  if (left === right) {
    return true;
  }
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) {
    return false;
  }
  const index = getCommonPrefixLength(left, right);
  const isTransposed =
    left[index] === right[index + 1] && left[index + 1] === right[index];
  const edits = isTransposed ? [...EDITS, TRANSPOSITION] : EDITS;
  return edits.some(([leftLength, rightLength]) =>
    isWithinEditDistance(
      left.slice(index + leftLength),
      right.slice(index + rightLength),
      maxDistance - 1,
    ),
  );
}
