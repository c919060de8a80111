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
  const isRestWithinDistance = (leftOffset: number, rightOffset: number) =>
    isWithinEditDistance(
      left.slice(index + leftOffset),
      right.slice(index + rightOffset),
      maxDistance - 1,
    );
  const isTransposed =
    left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    isRestWithinDistance(1, 1) ||
    isRestWithinDistance(1, 0) ||
    isRestWithinDistance(0, 1) ||
    (isTransposed && isRestWithinDistance(2, 2))
  );
}
