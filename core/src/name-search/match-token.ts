import type { MatchTier } from '../schemas/name-search';
import { isWithinEditDistance } from './edit-distance';
import type { QueryToken } from './name-query';
import { isSurname, type NameTerm } from './name-terms';

export const MIN_FUZZY_NAME_LENGTH = 5;

/** Bounds the backtracking when a query and a name both repeat one word. */
const MAX_MATCHES_PER_TOKEN = 3;

/** "Ben" most likely means Ben, then Benjamin (a variant), then Benson. */
const COSTS = {
  exact: 0,
  variantPrefix: 1,
  prefix: 2,
  prefixAcrossWords: 3,
  variant: 3,
  fuzzy: 5,
};
const PARTIAL_FIELD_COST = 0.5;

export interface TokenMatch {
  tier: MatchTier;
  cost: number;
  term: NameTerm;
}

function createMatch(
  term: NameTerm,
  tier: MatchTier,
  cost: number,
): TokenMatch {
  return {
    term,
    tier,
    cost: cost + (term.isWholeField ? 0 : PARTIAL_FIELD_COST),
  };
}

function matchToken(
  { text, variants }: QueryToken,
  term: NameTerm,
): TokenMatch | undefined {
  if (term.text === text) {
    return createMatch(term, 'exact', COSTS.exact);
  }
  const variantIndex = variants.findIndex(
    variant =>
      variant.text === term.text &&
      (variant.appliesToSurnames || !isSurname(term)),
  );
  if (term.text.startsWith(text)) {
    const isOneWord = term.endIndex - term.startIndex === 1;
    const cost = isOneWord ? COSTS.prefix : COSTS.prefixAcrossWords;
    return createMatch(
      term,
      'prefix',
      variantIndex >= 0 ? COSTS.variantPrefix : cost,
    );
  }
  const isCloseSpelling =
    term.text.length >= MIN_FUZZY_NAME_LENGTH &&
    isWithinEditDistance(text, term.text, 1);
  if (variantIndex >= 0) {
    const rankCost = isCloseSpelling ? 0 : (variantIndex + 1) / variants.length;
    return createMatch(term, 'variant', COSTS.variant + rankCost);
  }
  return isCloseSpelling ? createMatch(term, 'fuzzy', COSTS.fuzzy) : undefined;
}

/** Returns the lowest-cost matches of `token` among `terms`. */
export function listTokenMatches(
  token: QueryToken,
  terms: NameTerm[],
): TokenMatch[] {
  const matches = terms
    .map(term => matchToken(token, term))
    .filter(match => match !== undefined);
  return matches.length > MAX_MATCHES_PER_TOKEN
    ? matches
        .sort((left, right) => left.cost - right.cost)
        .slice(0, MAX_MATCHES_PER_TOKEN)
    : matches;
}
