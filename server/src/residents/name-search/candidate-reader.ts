import {
  MAX_PAGE_SIZE,
  type HousingAdapter,
  type NameCandidate,
  type NameFilter,
  type Page,
} from '../../housing/housing-adapter';

const MAX_PAGES_PER_FILTER = 3;

/** Both conditions can hold only where the housing system ignores accents. */
const ACCENT_PROBE_FILTER: NameFilter = {
  and: [
    { field: 'lastName', operator: 'startsWith', value: 'a' },
    { field: 'lastName', operator: 'startsWith', value: 'á' },
  ],
};

export type FilterFactory = (isAccentSensitive: boolean) => NameFilter;

/** Reads the candidate pages of one search. */
export class CandidateReader {
  private isAccentSensitive?: boolean;

  constructor(private readonly adapter: HousingAdapter) {}

  async readPage(
    createFilter: FilterFactory,
    pageIndex: number,
  ): Promise<Page<NameCandidate>> {
    const page = await this.adapter.findNameCandidates(
      createFilter(this.isAccentSensitive ?? true),
      { offset: pageIndex * MAX_PAGE_SIZE, limit: MAX_PAGE_SIZE },
    );
    if (!page.hasMore || this.isAccentSensitive !== undefined) {
      return page;
    }
    // Where accents are ignored, the condition for "Ś" selects every name in S.
    const probe = await this.adapter.findNameCandidates(ACCENT_PROBE_FILTER, {
      offset: 0,
      limit: 1,
    });
    this.isAccentSensitive = probe.items.length === 0 && !probe.hasMore;
    return this.isAccentSensitive
      ? page
      : this.readPage(createFilter, pageIndex);
  }

  async *readPages(
    createFilter: FilterFactory,
    startIndex = 0,
  ): AsyncGenerator<Page<NameCandidate>> {
    for (let index = startIndex; index < MAX_PAGES_PER_FILTER; index += 1) {
      const page = await this.readPage(createFilter, index);
      yield page;
      if (!page.hasMore) {
        return;
      }
    }
  }
}
