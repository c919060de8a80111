export type Index<Item> = (key: string) => Item[];

/** Returns a function that finds the `items` whose `getKeys` includes a key. */
export function createIndex<Item>(
  items: Item[],
  getKeys: (item: Item) => (string | undefined)[],
): Index<Item> {
  const itemsByKey = new Map<string | undefined, Item[]>();
  for (const item of items) {
    for (const key of new Set(getKeys(item))) {
      const group = itemsByKey.get(key) ?? [];
      group.push(item);
      itemsByKey.set(key, group);
    }
  }
  return key => itemsByKey.get(key) ?? [];
}
