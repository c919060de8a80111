import {
  createSuggestions,
  findSimilarResidents,
  parseNameQuery,
  rankResidents,
  type MatchTier,
  type NameSearchRequest,
  type QueryToken,
} from '@foyer/core';
import type {
  HousingAdapter,
  HousingResident,
  NameCandidate,
} from '../../housing/housing-adapter';
import { createSimilarFilter } from './candidate-filters';
import { findMatches, readPages } from './find-matches';

type SearchAdapter = Pick<
  HousingAdapter,
  'findNameCandidates' | 'findResidentsByIds'
>;

/** `NameSearchResult` before the route layer adds photo URLs. */
export interface HousingSearchResult {
  residents: (HousingResident & { matchTier: MatchTier })[];
  suggestions: string[];
  similarResidents: HousingResident[];
  isTruncated: boolean;
}

async function searchCandidates(
  adapter: SearchAdapter,
  tokens: QueryToken[],
  limit: number,
) {
  const { items, hasMore } = await findMatches(adapter, tokens, limit);
  if (items.length > 0) {
    return { matches: items, similarCandidates: [], hasMore };
  }
  const candidates: NameCandidate[] = [];
  for await (const page of readPages(adapter, createSimilarFilter(tokens))) {
    candidates.push(...page.items);
  }
  // This wider filter also finds a name with both a typo and an accent after it.
  const matches = rankResidents(candidates, tokens);
  const similarCandidates =
    matches.length > 0 ? [] : findSimilarResidents(candidates, tokens);
  return { matches, similarCandidates, hasMore };
}

async function loadResidents(
  adapter: SearchAdapter,
  candidates: NameCandidate[],
): Promise<Map<string, HousingResident>> {
  const entryIds = candidates.map(({ entryId }) => entryId);
  const residents =
    entryIds.length > 0 ? await adapter.findResidentsByIds(entryIds) : [];
  return new Map(residents.map(resident => [resident.entryId, resident]));
}

export async function searchResidents(
  adapter: SearchAdapter,
  { limit, ...request }: NameSearchRequest & { limit: number },
): Promise<HousingSearchResult> {
  const { matches, similarCandidates, hasMore } = await searchCandidates(
    adapter,
    parseNameQuery(request),
    limit,
  );
  const listedMatches = matches.slice(0, limit);
  const residentsById = await loadResidents(adapter, [
    ...listedMatches.map(({ resident }) => resident),
    ...similarCandidates,
  ]);
  return {
    residents: listedMatches.flatMap(({ resident: { entryId }, tier }) => {
      const resident = residentsById.get(entryId);
      return resident ? { ...resident, matchTier: tier } : [];
    }),
    suggestions: createSuggestions(matches),
    similarResidents: similarCandidates.flatMap(
      ({ entryId }) => residentsById.get(entryId) ?? [],
    ),
    isTruncated: hasMore || matches.length > limit,
  };
}
