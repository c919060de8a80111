import {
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
const UNREAD_PAGES: Page<NameCandidate> = { items: [], hasMore: true };

type CandidateSource = Pick<HousingAdapter, 'findNameCandidates'>;
type CandidateMatch = ResidentMatch<NameCandidate>;

/** Reads pages of `filter` until the last one, the page cap, or `isSufficient`. */
export async function readCandidates(
  source: CandidateSource,
  filter: NameFilter,
  isSufficient: (candidates: NameCandidate[]) => boolean = () => false,
): Promise<Page<NameCandidate>> {
  let { items, hasMore } = UNREAD_PAGES;
  for (let count = 0; hasMore && count < MAX_PAGES_PER_FILTER; count += 1) {
    const range = { offset: count * MAX_PAGE_SIZE, limit: MAX_PAGE_SIZE };
    const page = await source.findNameCandidates(filter, range);
    items = [...items, ...page.items];
    hasMore = page.hasMore;
    if (isSufficient(page.items)) {
      break;
    }
  }
  return { items, hasMore };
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
  const firstPage = await source.findNameCandidates(
    createTierFilter(tokens, 'fuzzy'),
    { offset: 0, limit: MAX_PAGE_SIZE },
  );
  let matches = rankResidents(firstPage.items, tokens);
  let { hasMore } = firstPage;
  for (const tier of hasMore ? matchTierSchema.options : []) {
    if (isLimitFilled(matches, tier, limit)) {
      return { items: matches, hasMore: true };
    }
    ({ hasMore } = await readCandidates(
      source,
      createTierFilter(tokens, tier),
      items => {
        const all = [...matches.map(({ resident }) => resident), ...items];
        matches = rankResidents(
          [...new Map(all.map(item => [item.entryId, item])).values()],
          tokens,
        );
        return isLimitFilled(matches, tier, limit);
      },
    ));
  }
  return { items: matches, hasMore };
}
