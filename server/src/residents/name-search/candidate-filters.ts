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
  type HeadOptions,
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
  options: HeadOptions,
): FieldFilter {
  if (isUnspacedScript(token.text)) {
    return matchValues('contains', [token.text]);
  }
  switch (tier) {
    case 'exact':
      return matchExact(token, options);
    case 'prefix':
      return matchPrefix(token, options);
    case 'variant':
      return matchAny(matchPrefix(token, options), matchVariants(token));
    case 'fuzzy':
      return matchAny(matchTier(token, 'variant', options), matchFuzzy(token));
  }
}

/** Selects names that store `token` and an adjacent token as one word. */
function matchJoined(token: QueryToken, tokens: QueryToken[]): FieldFilter {
  const index = tokens.indexOf(token);
  const texts = tokens.map(({ text }) => text);
  const spellings = [index - 1, index]
    .filter(start => start >= 0 && start + 1 < texts.length)
    .map(start => texts.slice(start, start + 2))
    .flatMap(pair => [pair.join(''), pair.join("'")]);
  return matchValues('contains', spellings);
}

/** Selects candidates that may match `tokens` in `tier` or a higher tier. */
export function createTierFilter(
  tokens: QueryToken[],
  tier: MatchTier,
  isAccentSensitive: boolean,
): NameFilter {
  const filteredTokens = selectLongestTokens(tokens);
  const headLength = TOTAL_HEAD_LENGTH / filteredTokens.length;
  return {
    and: filteredTokens.map(token =>
      applyToNameFields(
        matchAny(
          matchTier(token, tier, { headLength, isAccentSensitive }),
          matchJoined(token, tokens),
        ),
      ),
    ),
  };
}

/** A resident who matches all `tokens` but one matches one of any two of them. */
export function createSimilarFilter(
  tokens: QueryToken[],
  isAccentSensitive: boolean,
): NameFilter {
  const filters =
    tokens.length === 1
      ? tokens.map(matchResemblance)
      : selectLongestTokens(tokens).map(token =>
          matchTier(token, 'exact', {
            headLength: SIMILAR_HEAD_LENGTH,
            isAccentSensitive,
          }),
        );
  return applyToNameFields(matchAny(...filters));
}
