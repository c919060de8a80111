import { matchTierSchema, type MatchTier } from '../schemas/name-search';
import { listTokenMatches, type TokenMatch } from './match-token';
import type { QueryToken } from './name-query';
import { hasOverlap, isSurname, type NameTerm } from './name-terms';

const TIERS = matchTierSchema.options;

const REPEATED_KIND_COST = 1;

export interface NameMatch {
  /** The lowest tier of any token. */
  tier: MatchTier;
  /** Orders the matches of one tier, lowest first. */
  cost: number;
  /** The term that each token matched, in query order. */
  terms: NameTerm[];
}

export function compareTiers(left: MatchTier, right: MatchTier): number {
  return left === right ? 0 : TIERS.indexOf(left) - TIERS.indexOf(right);
}

export function isApproximate(tier: MatchTier): boolean {
  return tier === 'variant' || tier === 'fuzzy';
}

export function selectBetterMatch(
  left: NameMatch | undefined,
  right: NameMatch | undefined,
): NameMatch | undefined {
  if (!left || !right) {
    return left ?? right;
  }
  const order = compareTiers(left.tier, right.tier) || left.cost - right.cost;
  return order <= 0 ? left : right;
}

function extendMatch(
  match: NameMatch,
  { tier, cost, term }: TokenMatch,
): NameMatch {
  // Two tokens are more often a given name and a surname than two of either.
  const isKindRepeated = match.terms.some(
    other => isSurname(other) === isSurname(term),
  );
  return {
    tier: compareTiers(match.tier, tier) > 0 ? match.tier : tier,
    cost: match.cost + cost + (isKindRepeated ? REPEATED_KIND_COST : 0),
    terms: [...match.terms, term],
  };
}

/** "Nicholas Alexander" is not a variant of a Nicholas whose preferred name is Alex. */
function isPlausible({ tier, terms }: NameMatch): boolean {
  return !(
    isApproximate(tier) &&
    terms.some(({ field }) => field === 'firstName') &&
    terms.some(({ field }) => field === 'preferredName')
  );
}

/** Returns the best assignment of every one of `tokens` to its own words among `terms`. */
export function matchName(
  tokens: QueryToken[],
  terms: NameTerm[],
  partialMatch: NameMatch = { tier: 'exact', cost: 0, terms: [] },
): NameMatch | undefined {
  const token = tokens[partialMatch.terms.length];
  if (!token) {
    const { tier, cost, terms: matchedTerms } = partialMatch;
    // The mean makes costs comparable between tokenizations of one query.
    const meanCost = cost / Math.max(tokens.length, 1);
    return isPlausible(partialMatch)
      ? { tier, cost: meanCost, terms: matchedTerms }
      : undefined;
  }
  const freeTerms = terms.filter(term => !hasOverlap(term, partialMatch.terms));
  return listTokenMatches(token, freeTerms)
    .map(match => matchName(tokens, terms, extendMatch(partialMatch, match)))
    .reduce(selectBetterMatch, undefined);
}
