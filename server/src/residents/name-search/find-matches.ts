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
import {
  MAX_PAGE_SIZE,
  type HousingAdapter,
  type NameCandidate,
  type NameFilter,
  type Page,
} from '../../housing/housing-adapter';
import { createTierFilter } from './candidate-filters';

const MAX_PAGES_PER_FILTER = 3;

type CandidateSource = Pick<HousingAdapter, 'findNameCandidates'>;
type CandidateMatch = ResidentMatch<NameCandidate>;

function readPage(
  source: CandidateSource,
  filter: NameFilter,
  pageIndex: number,
) {
  return source.findNameCandidates(filter, {
    offset: pageIndex * MAX_PAGE_SIZE,
    limit: MAX_PAGE_SIZE,
  });
}

export async function* readPages(
  source: CandidateSource,
  filter: NameFilter,
  startIndex = 0,
): AsyncGenerator<Page<NameCandidate>> {
  for (let index = startIndex; index < MAX_PAGES_PER_FILTER; index += 1) {
    const page = await readPage(source, filter, index);
    yield page;
    if (!page.hasMore) {
      return;
    }
  }
}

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
  source: CandidateSource,
  tokens: QueryToken[],
  limit: number,
): Promise<Page<CandidateMatch>> {
  const firstPage = await readPage(
    source,
    createTierFilter(tokens, 'fuzzy'),
    0,
  );
  let matches = rankResidents(firstPage.items, tokens);
  if (!firstPage.hasMore) {
    return { items: matches, hasMore: false };
  }

  let hasMore = true;
  for (const tier of matchTierSchema.options) {
    if (isLimitFilled(matches, tier, limit)) {
      return { items: matches, hasMore: true };
    }
    const filter = createTierFilter(tokens, tier);
    const startIndex = tier === 'fuzzy' ? 1 : 0;
    for await (const page of readPages(source, filter, startIndex)) {
      matches = mergeCandidates(matches, page.items, tokens);
      hasMore = page.hasMore;
      if (isLimitFilled(matches, tier, limit)) {
        break;
      }
    }
  }
  return { items: matches, hasMore };
}
