import { matchTierSchema, type MatchTier } from '../schemas/name-search';
import { isWithinEditDistance } from './edit-distance';
import type { QueryToken } from './name-query';
import { hasOverlap, isSurname, type NameTerm } from './name-terms';

export const MIN_FUZZY_NAME_LENGTH = 5;

/** Bounds the backtracking when a query and a name both repeat one word. */
const MAX_TERMS_PER_TOKEN = 3;

export interface NameMatch {
  /** The lowest tier of any token. */
  tier: MatchTier;
  /** Orders the matches of one tier, lowest first. */
  cost: number;
  /** The term that each token matched, in query order. */
  terms: NameTerm[];
}

export function compareTiers(left: MatchTier, right: MatchTier): number {
  const tiers = matchTierSchema.options;
  return tiers.indexOf(left) - tiers.indexOf(right);
}

export function isApproximate(tier: MatchTier): boolean {
  return tier === 'variant' || tier === 'fuzzy';
}

export function selectBestMatch(
  matches: (NameMatch | undefined)[],
): NameMatch | undefined {
  return matches
    .filter(match => match !== undefined)
    .sort(
      (left, right) =>
        compareTiers(left.tier, right.tier) || left.cost - right.cost,
    )[0];
}

function matchToken(token: QueryToken, term: NameTerm): NameMatch | undefined {
  const createMatch = (tier: MatchTier, cost: number) => ({
    tier,
    cost: term.isWholeField ? cost : cost + 0.5,
    terms: [term],
  });
  if (term.text === token.text) {
    return createMatch('exact', 0);
  }
  const variantIndex = token.variants.findIndex(
    ({ text, appliesToSurnames }) =>
      text === term.text && (appliesToSurnames || !isSurname(term)),
  );
  if (term.text.startsWith(token.text)) {
    // "Ben" more likely means Benjamin than Benson, and Benson than Be-Nguyen.
    const wordCount = term.endIndex - term.startIndex;
    return createMatch('prefix', variantIndex >= 0 ? 1 : 1 + wordCount);
  }
  const isCloseSpelling =
    term.text.length >= MIN_FUZZY_NAME_LENGTH &&
    isWithinEditDistance(token.text, term.text, 1);
  if (variantIndex >= 0) {
    const rankCost = (variantIndex + 1) / token.variants.length;
    return createMatch('variant', isCloseSpelling ? 3 : 3 + rankCost);
  }
  return isCloseSpelling ? createMatch('fuzzy', 5) : undefined;
}

function combineMatches(left: NameMatch, right: NameMatch): NameMatch {
  const isKindRepeated = left.terms.some(term =>
    right.terms.some(other => isSurname(other) === isSurname(term)),
  );
  return {
    tier: compareTiers(left.tier, right.tier) > 0 ? left.tier : right.tier,
    // Two tokens are more often a given name and a surname than two of either.
    cost: left.cost + right.cost + (isKindRepeated ? 1 : 0),
    terms: [...left.terms, ...right.terms],
  };
}

/** "Nicholas Alexander" is not a variant of a Nicholas whose preferred name is Alex. */
function isPlausible({ tier, terms }: NameMatch): boolean {
  const hasField = (name: NameTerm['field']) =>
    terms.some(({ field }) => field === name);
  return !(
    isApproximate(tier) &&
    hasField('firstName') &&
    hasField('preferredName')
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
    // The mean makes costs comparable between tokenizations of one query.
    const cost = partialMatch.cost / Math.max(tokens.length, 1);
    return isPlausible(partialMatch) ? { ...partialMatch, cost } : undefined;
  }
  return selectBestMatch(
    terms
      .filter(term => !hasOverlap(term, partialMatch.terms))
      .map(term => matchToken(token, term))
      .filter(match => match !== undefined)
      .sort((left, right) => left.cost - right.cost)
      .slice(0, MAX_TERMS_PER_TOKEN)
      .map(match =>
        matchName(tokens, terms, combineMatches(partialMatch, match)),
      ),
  );
}
