import { joinWords } from './fold-text';
import {
  compareTiers,
  matchName,
  selectBestMatch,
  type NameMatch,
} from './match-name';
import type { QueryToken } from './name-query';
import {
  listNameTerms,
  listWordRanges,
  type SearchableResident,
} from './name-terms';

export interface ResidentMatch<Item> extends NameMatch {
  resident: Item;
}

/** A withheld `status` does not lower a resident's rank. */
export function isRankedAsCurrent({ status }: SearchableResident): boolean {
  return status === undefined || status === 'Current';
}

/** `tokens` as typed, and with each run joined, so that "Mc Donald" finds McDonald. */
function listTokenizations(tokens: QueryToken[]): QueryToken[][] {
  const joinedTokenizations = listWordRanges(tokens.length)
    .filter(([start, end]) => end - start > 1)
    .map(([start, end]) => [
      ...tokens.slice(0, start),
      { ...joinWords(tokens.slice(start, end)), variants: [] },
      ...tokens.slice(end),
    ]);
  return [tokens, ...joinedTokenizations];
}

/**
 * Returns the `residents` that match every one of `tokens`, ordered by tier,
 * then current residents first, then by closeness, then by surname.
 */
export function rankResidents<Item extends SearchableResident>(
  residents: Item[],
  tokens: QueryToken[],
): ResidentMatch<Item>[] {
  const tokenizations = listTokenizations(tokens);
  return residents
    .flatMap(resident => {
      const terms = listNameTerms(resident);
      const match = selectBestMatch(
        tokenizations.map(tokenization => matchName(tokenization, terms)),
      );
      return match
        ? { resident, match, sortKey: terms.map(({ text }) => text).join(' ') }
        : [];
    })
    .sort(
      (left, right) =>
        compareTiers(left.match.tier, right.match.tier) ||
        Number(isRankedAsCurrent(right.resident)) -
          Number(isRankedAsCurrent(left.resident)) ||
        left.match.cost - right.match.cost ||
        Number(left.sortKey > right.sortKey) -
          Number(left.sortKey < right.sortKey),
    )
    .map(({ resident, match }) => ({ resident, ...match }));
}
