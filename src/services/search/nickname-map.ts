import { foldText, type NameVariant } from '@foyer/core';
import { AFRICAN_NAMES } from './nicknames/african';
import { ARABIC_NAMES } from './nicknames/arabic';
import { CELTIC_NAMES } from './nicknames/celtic';
import { CENTRAL_EUROPEAN_NAMES } from './nicknames/central-european';
import { CHINESE_NAMES } from './nicknames/chinese';
import { EAST_SLAVIC_NAMES } from './nicknames/east-slavic';
import { ENGLISH_FEMALE_NAMES } from './nicknames/english-female';
import { ENGLISH_MALE_NAMES } from './nicknames/english-male';
import { FRENCH_NAMES } from './nicknames/french';
import { GERMAN_AND_DUTCH_NAMES } from './nicknames/german-dutch';
import { GREEK_NAMES } from './nicknames/greek';
import { HEBREW_NAMES } from './nicknames/hebrew';
import { ITALIAN_NAMES } from './nicknames/italian';
import { KOREAN_AND_JAPANESE_NAMES } from './nicknames/korean-japanese';
import { NORDIC_NAMES } from './nicknames/nordic';
import { PORTUGUESE_NAMES } from './nicknames/portuguese';
import { SOUTH_ASIAN_NAMES } from './nicknames/south-asian';
import { SPANISH_NAMES } from './nicknames/spanish';
import { TURKISH_AND_PERSIAN_NAMES } from './nicknames/turkish-persian';

const ROMANIZATION_LISTS = [
  ARABIC_NAMES,
  CHINESE_NAMES,
  KOREAN_AND_JAPANESE_NAMES,
];

/**
 * One entry a line: `canonical names: short forms`. A hyphen joins a double
 * name. Romanizations and lines without short forms apply to surnames too.
 */
const NAME_LISTS = [
  ENGLISH_MALE_NAMES,
  ENGLISH_FEMALE_NAMES,
  SPANISH_NAMES,
  ...ROMANIZATION_LISTS,
  SOUTH_ASIAN_NAMES,
  EAST_SLAVIC_NAMES,
  CENTRAL_EUROPEAN_NAMES,
  PORTUGUESE_NAMES,
  ITALIAN_NAMES,
  FRENCH_NAMES,
  AFRICAN_NAMES,
  TURKISH_AND_PERSIAN_NAMES,
  HEBREW_NAMES,
  GREEK_NAMES,
  GERMAN_AND_DUTCH_NAMES,
  NORDIC_NAMES,
  CELTIC_NAMES,
];

export interface NicknameEntry {
  canonicalNames: string[];
  shortForms: string[];
  appliesToSurnames: boolean;
}

let entriesByKey: Map<string, NicknameEntry[]> | undefined;

export function listNicknameEntries(): NicknameEntry[] {
  return NAME_LISTS.flatMap(list =>
    list
      .trim()
      .split('\n')
      .map(line => {
        const [canonicalNames = [], shortForms = []] = line
          .split(': ')
          .map(names => names.split(' '));
        const appliesToSurnames =
          shortForms.length === 0 || ROMANIZATION_LISTS.includes(list);
        return { canonicalNames, shortForms, appliesToSurnames };
      }),
  );
}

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
  const entries = entriesByKey.get(key) ?? [];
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
