import { MAX_PAGE_SIZE, type Page, type PageRange } from './housing-adapter';
import { HousingError } from './housing-error';

const MAX_PAGE_COUNT = 25;

/** Rejects rather than truncate a list of more than `MAX_PAGE_COUNT` pages. */
export async function readAllPages<Item>(
  readPage: (range: PageRange) => Promise<Page<Item>>,
): Promise<Item[]> {
  let items: Item[] = [];
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await readPage({ offset: items.length, limit: MAX_PAGE_SIZE });
    items = items.concat(page.items);
    if (!page.hasMore) {
      return items;
    }
  }
  throw new HousingError(
    'upstream_error',
    `Housing system list exceeds ${MAX_PAGE_COUNT} pages`,
  );
}
