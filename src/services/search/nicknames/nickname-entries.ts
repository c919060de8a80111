import { AFRICAN_NAMES } from './african';
import { ARABIC_NAMES } from './arabic';
import { CELTIC_NAMES } from './celtic';
import { CENTRAL_EUROPEAN_NAMES } from './central-european';
import { CHINESE_NAMES } from './chinese';
import { EAST_SLAVIC_NAMES } from './east-slavic';
import { ENGLISH_FEMALE_NAMES } from './english-female';
import { ENGLISH_MALE_NAMES } from './english-male';
import { FRENCH_NAMES } from './french';
import { GERMAN_AND_DUTCH_NAMES } from './german-dutch';
import { GREEK_NAMES } from './greek';
import { HEBREW_NAMES } from './hebrew';
import { ITALIAN_NAMES } from './italian';
import { KOREAN_AND_JAPANESE_NAMES } from './korean-japanese';
import { NORDIC_NAMES } from './nordic';
import { PORTUGUESE_NAMES } from './portuguese';
import { SOUTH_ASIAN_NAMES } from './south-asian';
import { SPANISH_NAMES } from './spanish';
import { TURKISH_AND_PERSIAN_NAMES } from './turkish-persian';

const ROMANIZATION_LISTS = [
  ARABIC_NAMES,
  CHINESE_NAMES,
  KOREAN_AND_JAPANESE_NAMES,
];

/**
 * A line is `names: short forms`, as in `wesley westley, weston: wes`. Spaces
 * separate spellings of one name, commas separate different names, and a hyphen
 * joins a double name. Romanization lists, and lines without short forms, apply
 * to surnames too.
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

function parseLine(line: string, isRomanization: boolean): NicknameEntry[] {
  const [nameGroups = '', shortFormList] = line.split(': ');
  const shortForms = shortFormList?.split(' ') ?? [];
  return nameGroups.split(', ').map(nameGroup => ({
    canonicalNames: nameGroup.split(' '),
    shortForms,
    appliesToSurnames: isRomanization || shortForms.length === 0,
  }));
}

export function listNicknameEntries(): NicknameEntry[] {
  return NAME_LISTS.flatMap(list =>
    list
      .trim()
      .split('\n')
      .flatMap(line => parseLine(line, ROMANIZATION_LISTS.includes(list))),
  );
}
