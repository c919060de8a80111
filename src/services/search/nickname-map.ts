import { foldText, type NameVariant } from '@foyer/core';
import {
  listNicknameEntries,
  type NicknameEntry,
} from './nicknames/nickname-entries';

let entriesByKey: Map<string, NicknameEntry[]> | undefined;

/** Equates spellings such as Vicky, Vickie and Vikki, so that a list needs only one. */
function createSpellingKey(name: string): string {
  return foldText(name)
    .replace(/ /g, '')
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
 * Returns the names that `name` may stand for, canonical names first. Two short
 * forms of one name are not variants of each other: Al does not give Bert.
 */
export function findNameVariants(name: string): Omit<NameVariant, 'text'>[] {
  // Indexed at the first search, to keep it out of the app's start.
  entriesByKey ??= indexEntries();
  const key = createSpellingKey(name);
  const hasKey = (other: string) => createSpellingKey(other) === key;
  const listSpellings = (entries: NicknameEntry[]) => [
    ...entries.flatMap(({ canonicalNames }) => canonicalNames),
    ...entries.flatMap(({ canonicalNames, shortForms }) =>
      canonicalNames.some(hasKey) ? shortForms : shortForms.filter(hasKey),
    ),
  ];
  // Bill is the first short form of William and the third of Willard.
  const entries = [...(entriesByKey.get(key) ?? [])].sort(
    (left, right) =>
      left.shortForms.findIndex(hasKey) - right.shortForms.findIndex(hasKey),
  );
  const surnames = listSpellings(
    entries.filter(entry => entry.appliesToSurnames),
  );
  return [...new Set(listSpellings(entries))]
    .filter(spelling => foldText(spelling) !== name)
    .map(spelling => ({
      spelling,
      appliesToSurnames: surnames.includes(spelling),
    }));
}
