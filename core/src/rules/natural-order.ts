const PADDED_DIGIT_COUNT = 16;

// Intl.Collator crosses into native code for every comparison on Hermes.
function createSortKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/** Returns a copy of `items` in natural order of `name`: 2, 10, 10A. */
export function sortByName<Item extends { name: string }>(
  items: Item[],
): Item[] {
  return items
    .map(item => ({ item, key: createSortKey(item.name) }))
    .sort(
      (left, right) =>
        Number(left.key > right.key) - Number(left.key < right.key),
    )
    .map(({ item }) => item);
}
