import {
  compareMatches,
  compareTiers,
  isRankedAsCurrent,
  matchTierSchema,
  rankResidents,
  type MatchTier,
  type QueryToken,
  type ResidentMatch,
} from '@foyer/core';
import type { NameCandidate, Page } from '../../housing/housing-adapter';
import { createTierFilter } from './candidate-filters';
import type { CandidateReader, FilterFactory } from './candidate-reader';

type CandidateMatch = ResidentMatch<NameCandidate>;

function mergeCandidates(
  matches: CandidateMatch[],
  candidates: NameCandidate[],
  tokens: QueryToken[],
): CandidateMatch[] {
  const matchedIds = new Set(matches.map(({ resident }) => resident.entryId));
  const newCandidates = candidates.filter(
    ({ entryId }) => !matchedIds.has(entryId),
  );
  return [...matches, ...rankResidents(newCandidates, tokens)].sort(
    compareMatches,
  );
}

/** True when no unread candidate of `tier` or below can outrank the first `limit` matches. */
function isLimitFilled(
  matches: CandidateMatch[],
  tier: MatchTier,
  limit: number,
): boolean {
  const lastMatch = matches[limit - 1];
  if (!lastMatch) {
    return false;
  }
  return lastMatch.tier === tier
    ? isRankedAsCurrent(lastMatch.resident)
    : compareTiers(lastMatch.tier, tier) < 0;
}

/**
 * One page usually holds the candidates of every tier. Otherwise the tiers are
 * read from the highest down, so that the page cap drops only the lowest matches.
 */
export async function findMatches(
  reader: CandidateReader,
  tokens: QueryToken[],
  limit: number,
): Promise<Page<CandidateMatch>> {
  const selectTier =
    (tier: MatchTier): FilterFactory =>
    isAccentSensitive =>
      createTierFilter(tokens, tier, isAccentSensitive);
  const firstPage = await reader.readPage(selectTier('fuzzy'), 0);
  let matches = rankResidents(firstPage.items, tokens);
  if (!firstPage.hasMore) {
    return { items: matches, hasMore: false };
  }

  let hasMore = true;
  for (const tier of matchTierSchema.options) {
    if (isLimitFilled(matches, tier, limit)) {
      return { items: matches, hasMore: true };
    }
    const startIndex = tier === 'fuzzy' ? 1 : 0;
    for await (const page of reader.readPages(selectTier(tier), startIndex)) {
      matches = mergeCandidates(matches, page.items, tokens);
      hasMore = page.hasMore;
      if (isLimitFilled(matches, tier, limit)) {
        break;
      }
    }
  }
  return { items: matches, hasMore };
}
