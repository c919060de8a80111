import { foldText } from '@foyer/core';

/** Keeps the `items` whose name contains every word of `filterText`, ignoring case, accents and punctuation. */
export function filterByName<Item extends { name: string }>(
  items: Item[],
  filterText: string,
): Item[] {
  const words = foldText(filterText).split(' ');
  return items.filter(item => {
    const name = foldText(item.name).replaceAll(' ', '');
    return words.every(word => name.includes(word));
  });
}
