import { getCommonPrefixLength } from './edit-distance';

export function estimateCoincidence(left: string, right: string): number {
  return 0.15 ** getCommonPrefixLength(left, right);
}
