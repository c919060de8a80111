import { isUnspacedScript, type MatchTier, type QueryToken } from '@foyer/core';
import type { NameFilter } from '../../housing/housing-adapter';
import {
  applyToNameFields,
  matchAny,
  matchValues,
  type FieldFilter,
} from './field-filters';
import {
  matchExact,
  matchFuzzy,
  matchPrefix,
  matchResemblance,
  matchVariants,
} from './token-filters';

// These limits keep a filter within 1,500 conditions; SQL Server accepts 2,100
// parameters. Ranking checks the tokens and letters that a filter omits.
const MAX_FILTERED_TOKEN_COUNT = 2;
const TOTAL_HEAD_LENGTH = 6;
const SIMILAR_HEAD_LENGTH = 4;

function selectLongestTokens(tokens: QueryToken[]): QueryToken[] {
  return tokens
    .toSorted((left, right) => right.text.length - left.text.length)
    .slice(0, MAX_FILTERED_TOKEN_COUNT);
}

function matchTier(
  token: QueryToken,
  tier: MatchTier,
  headLength: number,
): FieldFilter {
  if (isUnspacedScript(token.text)) {
    return matchValues('contains', [token.text]);
  }
  switch (tier) {
    case 'exact':
      return matchExact(token, headLength);
    case 'prefix':
      return matchPrefix(token, headLength);
    case 'variant':
      return matchAny(matchPrefix(token, headLength), matchVariants(token));
    case 'fuzzy':
      return matchAny(
        matchTier(token, 'variant', headLength),
        matchFuzzy(token),
      );
  }
}

/** Selects names that store `token` and an adjacent token as one word. */
function matchJoined(token: QueryToken, tokens: QueryToken[]): FieldFilter {
  const index = tokens.indexOf(token);
  const spellings = [
    tokens.slice(index - 1, index + 1),
    tokens.slice(index, index + 2),
  ]
    .filter(pair => pair.length === 2)
    .map(pair => pair.map(({ text }) => text))
    .flatMap(texts => [texts.join(''), texts.join("'")]);
  return matchValues('contains', spellings);
}

/** Selects candidates that may match `tokens` in `tier` or a higher tier. */
export function createTierFilter(
  tokens: QueryToken[],
  tier: MatchTier,
): NameFilter {
  const filteredTokens = selectLongestTokens(tokens);
  const headLength = TOTAL_HEAD_LENGTH / filteredTokens.length;
  return {
    and: filteredTokens.map(token =>
      applyToNameFields(
        matchAny(
          matchTier(token, tier, headLength),
          matchJoined(token, tokens),
        ),
      ),
    ),
  };
}

/** A resident who matches all `tokens` but one matches one of any two of them. */
export function createSimilarFilter(tokens: QueryToken[]): NameFilter {
  const filters =
    tokens.length === 1
      ? tokens.map(matchResemblance)
      : selectLongestTokens(tokens).map(token =>
          matchTier(token, 'exact', SIMILAR_HEAD_LENGTH),
        );
  return applyToNameFields(matchAny(...filters));
}
