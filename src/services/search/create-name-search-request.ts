import {
  isSearchableName,
  MAX_NAME_QUERY_LENGTH,
  MAX_VARIANT_COUNT,
  parseNameQuery,
  type NameSearchRequest,
} from '@foyer/core';
import { findNameVariants } from './nickname-map';

// Truncation can split a surrogate pair, and `encodeURIComponent` throws on half of one.
const WHITESPACE_AND_UNPRINTABLES = /[\s\p{Cc}\p{Cs}]+/gu;

function createVariantPairs(name: string): string[] {
  const tokens = parseNameQuery({ name, variants: [] });
  return [...new Set(tokens.map(({ text }) => text))]
    .flatMap(text =>
      findNameVariants(text).map(({ spelling, appliesToSurnames }, rank) => ({
        pair: `${text}:${spelling}${appliesToSurnames ? ':surname' : ''}`,
        rank,
      })),
    )
    .sort((left, right) => left.rank - right.rank)
    .slice(0, MAX_VARIANT_COUNT)
    .map(({ pair }) => pair);
}

/** Returns null when `query` has too few letters to search for. */
export function createNameSearchRequest(
  query: string,
  isNicknameSetEnabled: boolean,
): NameSearchRequest | null {
  const name = query
    .trim()
    .slice(0, MAX_NAME_QUERY_LENGTH)
    .replace(WHITESPACE_AND_UNPRINTABLES, ' ')
    .trim();
  if (!isSearchableName(name)) {
    return null;
  }
  return {
    name,
    variants: isNicknameSetEnabled ? createVariantPairs(name) : [],
  };
}
