import { joinWords } from './fold-text';
import {
  compareTiers,
  matchName,
  selectBetterMatch,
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
  /** The folded names, surname first. */
  sortKey: string;
}

/** A withheld `status` does not lower a resident's rank. */
export function isRankedAsCurrent({ status }: SearchableResident): boolean {
  return status === undefined || status === 'Current';
}

export function compareStatuses(
  left: SearchableResident,
  right: SearchableResident,
): number {
  return Number(isRankedAsCurrent(right)) - Number(isRankedAsCurrent(left));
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

/** Orders by tier, then current residents first, then by cost, then by surname. */
export function compareMatches(
  left: ResidentMatch<SearchableResident>,
  right: ResidentMatch<SearchableResident>,
): number {
  return (
    compareTiers(left.tier, right.tier) ||
    compareStatuses(left.resident, right.resident) ||
    left.cost - right.cost ||
    Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey)
  );
}

/** Returns the `residents` that match every one of `tokens`, best first. */
export function rankResidents<Item extends SearchableResident>(
  residents: Item[],
  tokens: QueryToken[],
): ResidentMatch<Item>[] {
  const tokenizations = listTokenizations(tokens);
  return residents

    .map(resident => {
      const terms = listNameTerms(resident);
      const match = tokenizations
        .map(tokenization => matchName(tokenization, terms))
        .reduce(selectBetterMatch);
      if (!match) {
        return undefined;
      }
      const sortKey = terms.map(({ text }) => text).join(' ');
      return { resident, sortKey, ...match };
    })
    .filter(match => match !== undefined)
    .sort(compareMatches);
}
