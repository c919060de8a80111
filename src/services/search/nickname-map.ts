import { foldName, type NameVariant } from '@foyer/core';
import {
  listNicknameEntries,
  type NicknameEntry,
} from './nicknames/nickname-entries';

let entriesByKey: Map<string, NicknameEntry[]> | undefined;

/** Equates spellings such as Vicky, Vickie and Vikki, so that a list needs only one. */
function createSpellingKey(name: string): string {
  return foldName(name)
    .replace(/ch(?=r)|c(?![ehiy])/g, 'k')
    .replace(/(?:ie|ey|ee)$|y/g, 'i')
    .replace(/([^aeiou])\1/g, '$1');
}

function indexEntries(): Map<string, NicknameEntry[]> {
  const index = new Map<string, NicknameEntry[]>();
  for (const entry of listNicknameEntries()) {
    for (const name of [...entry.canonicalNames, ...entry.shortForms]) {
      const key = createSpellingKey(name);
      index.set(key, [...(index.get(key) ?? []), entry]);
    }
  }
  return index;
}

/**
 * Returns the entries that list `name`, the most likely first: its own spelling
 * before an equivalent one, and a first short form (Bill for William) before a
 * third (Bill for Willard).
 */
function findEntries(name: string): NicknameEntry[] {
  // Indexed at the first search, to keep it out of the app's start.
  entriesByKey ??= indexEntries();
  const getRank = ({ canonicalNames, shortForms }: NicknameEntry) => {
    const index = shortForms.map(foldName).indexOf(name);
    const isListed = index >= 0 || canonicalNames.map(foldName).includes(name);
    return isListed ? index : Number.MAX_SAFE_INTEGER;
  };
  return [...(entriesByKey.get(createSpellingKey(name)) ?? [])].sort(
    (left, right) => getRank(left) - getRank(right),
  );
}

/**
 * Returns the names that `name` may stand for, canonical names first. Two short
 * forms of one name are not variants of each other: Al does not give Bert.
 */
export function findNameVariants(name: string): Omit<NameVariant, 'text'>[] {
  const key = createSpellingKey(name);
  const hasKey = (other: string) => createSpellingKey(other) === key;
  const listSpellings = (entries: NicknameEntry[]) => [
    ...entries.flatMap(({ canonicalNames }) => canonicalNames),
    ...entries.flatMap(({ canonicalNames, shortForms }) =>
      canonicalNames.some(hasKey) ? shortForms : shortForms.filter(hasKey),
    ),
  ];
  const entries = findEntries(name);
  const surnames = listSpellings(
    entries.filter(entry => entry.appliesToSurnames),
  );
  return [...new Set(listSpellings(entries))]
    .filter(spelling => foldName(spelling) !== name)
    .map(spelling => ({
      spelling,
      appliesToSurnames: surnames.includes(spelling),
    }));
}
