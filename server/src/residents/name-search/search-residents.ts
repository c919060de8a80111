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
import { CandidateReader } from './candidate-reader';
import { findMatches } from './find-matches';

/** `NameSearchResult` before the route layer adds photo URLs. */
export interface HousingSearchResult {
  residents: (HousingResident & { matchTier: MatchTier })[];
  suggestions: string[];
  similarResidents: HousingResident[];
  isTruncated: boolean;
}

async function searchCandidates(
  reader: CandidateReader,
  tokens: QueryToken[],
  limit: number,
) {
  const { items, hasMore } = await findMatches(reader, tokens, limit);
  if (items.length > 0) {
    return { matches: items, similarCandidates: [], hasMore };
  }
  const candidates: NameCandidate[] = [];
  const pages = reader.readPages(isAccentSensitive =>
    createSimilarFilter(tokens, isAccentSensitive),
  );
  for await (const page of pages) {
    candidates.push(...page.items);
  }
  // This wider filter also finds a name whose accent is close behind a typo.
  const matches = rankResidents(candidates, tokens);
  const similarCandidates =
    matches.length > 0 ? [] : findSimilarResidents(candidates, tokens);
  return { matches, similarCandidates, hasMore };
}

async function loadResidents(
  adapter: HousingAdapter,
  candidates: NameCandidate[],
): Promise<Map<string, HousingResident>> {
  const entryIds = candidates.map(({ entryId }) => entryId);
  const residents =
    entryIds.length > 0 ? await adapter.findResidentsByIds(entryIds) : [];
  return new Map(residents.map(resident => [resident.entryId, resident]));
}

export async function searchResidents(
  adapter: HousingAdapter,
  { limit, ...request }: NameSearchRequest & { limit: number },
): Promise<HousingSearchResult> {
  const { matches, similarCandidates, hasMore } = await searchCandidates(
    new CandidateReader(adapter),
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
