import { matchName } from './match-name';
import type { QueryToken } from './name-query';
import {
  hasOverlap,
  listNameTerms,
  type SearchableResident,
} from './name-terms';
import { estimateCoincidence } from './resemblance';

const MAX_SIMILAR_COUNT = 5;

export function findSimilarResidents<Item extends SearchableResident>(
  residents: Item[],
  tokens: QueryToken[],
): Item[] {
  return residents
    .filter(resident => {
      const terms = listNameTerms(resident);
      return tokens.some(token => {
        const match = matchName(
          tokens.filter(other => other !== token),
          terms,
        );
        return (
          match?.tier === 'exact' &&
          terms.some(
            term =>
              !hasOverlap(term, match.terms) &&
              estimateCoincidence(token.text, term.text) < 0.01,
          )
        );
      });
    })
    .slice(0, MAX_SIMILAR_COUNT);
}
