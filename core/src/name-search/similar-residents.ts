import { matchName } from './match-name';
import type { QueryToken } from './name-query';
import {
  hasOverlap,
  isSurname,
  listNameTerms,
  type NameTerm,
  type SearchableResident,
} from './name-terms';
import { compareStatuses } from './rank-residents';
import {
  createComparableName,
  RESEMBLANCE,
  scoreShortForm,
  scoreSpelling,
} from './resemblance';

const MAX_SIMILAR_COUNT = 5;
const MAX_COMPARED_VARIANT_COUNT = 4;
/** A resemblance to a variant of the token is indirect, so it counts for less. */
const VARIANT_WEIGHT = 0.1;

/** Returns the terms that an exact match of `tokens` leaves over, or none without such a match. */
function listRemainingTerms(
  terms: NameTerm[],
  tokens: QueryToken[],
): NameTerm[] {
  const match = matchName(tokens, terms);
  if (match?.tier !== 'exact') {
    return [];
  }
  // After given names alone only a surname remains, and the reverse.
  const isComplement = (term: NameTerm) =>
    tokens.length === 0 ||
    match.terms.some(other => isSurname(other) !== isSurname(term));
  return terms.filter(
    term => isComplement(term) && !hasOverlap(term, match.terms),
  );
}

function createTermScorer(
  token: QueryToken,
  minScore: number,
): (term: NameTerm) => number {
  const canVariantQualify = RESEMBLANCE.homophone * VARIANT_WEIGHT >= minScore;
  const variants = canVariantQualify
    ? token.variants.slice(0, MAX_COMPARED_VARIANT_COUNT)
    : [];
  const names = [token, ...variants].map(({ text }) =>
    createComparableName(text),
  );
  return term => {
    const termName = createComparableName(term.text);
    const scores = names.map((name, index) => {
      const score = Math.max(
        scoreSpelling(name, termName),
        isSurname(term) ? RESEMBLANCE.none : scoreShortForm(name, termName),
      );
      return index === 0 ? score : score * VARIANT_WEIGHT;
    });
    return Math.max(...scores);
  };
}

/** Scores the `residents` who match `otherTokens`, and keeps those that resemble `token` beyond chance. */
function scoreResidents<Item extends SearchableResident>(
  residents: Item[],
  token: QueryToken,
  otherTokens: QueryToken[],
) {
  const candidates = residents
    .map(resident => ({
      resident,
      terms: listRemainingTerms(listNameTerms(resident), otherTokens),
    }))
    .filter(({ terms }) => terms.length > 0);
  const minScore = Math.min(candidates.length, RESEMBLANCE.homophone);
  const scoreTerm = createTermScorer(token, minScore);
  return candidates
    .map(({ resident, terms }) => ({
      resident,
      score: Math.max(...terms.map(scoreTerm)),
    }))
    .filter(({ score }) => score >= minScore);
}

/** The extra token is then a title, a suffix, or a middle name that is not stored. */
function matchesFullName(
  resident: SearchableResident,
  tokens: QueryToken[],
): boolean {
  const match =
    tokens.length > 1 ? matchName(tokens, listNameTerms(resident)) : undefined;
  return (
    match?.tier === 'exact' &&
    match.terms.every(term => term.isWholeField) &&
    match.terms.some(isSurname) &&
    !match.terms.every(isSurname)
  );
}

/**
 * Returns the "Similar names": up to five `residents` who match all `tokens`
 * but one exactly, where the remaining token resembles one of their names or is extra.
 */
export function findSimilarResidents<Item extends SearchableResident>(
  residents: Item[],
  tokens: QueryToken[],
): Item[] {
  const rankedResidents = tokens
    .flatMap(token => {
      const otherTokens = tokens.filter(other => other !== token);
      const fullNameMatches = residents
        .filter(
          resident =>
            !token.isHyphenated && matchesFullName(resident, otherTokens),
        )
        .map(resident => ({ resident, score: RESEMBLANCE.strong }));
      return [
        ...fullNameMatches,
        ...scoreResidents(residents, token, otherTokens),
      ];
    })
    .sort(
      (left, right) =>
        right.score - left.score ||
        compareStatuses(left.resident, right.resident),
    )
    .map(({ resident }) => resident);
  return [...new Set(rankedResidents)].slice(0, MAX_SIMILAR_COUNT);
}
