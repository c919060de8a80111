const ISSUER_PREFIX = '299990';
const ISSUE_NUMBER = '1';

/** Returns the 14-digit card number for a 7-digit `studentNumber`. */
export function createCardNumber(studentNumber: string): string {
  return ISSUER_PREFIX + studentNumber + ISSUE_NUMBER;
}
