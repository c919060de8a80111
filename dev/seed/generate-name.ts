import { allLocales, type SimpleFaker } from '@faker-js/faker';
import type { PersonName, Sex } from './campus';
import { FIXTURE_RESIDENTS } from './fixture-residents';

type LocaleCode = keyof typeof allLocales;

interface LocaleGroup {
  codes: LocaleCode[];
  /** Relative frequency of each locale in `codes`. */
  weight: number;
  surnameSeparator?: string;
}

const LOCALE_GROUPS: LocaleGroup[] = [
  { codes: ['en_AU'], weight: 70, surnameSeparator: '-' },
  { codes: ['en', 'en_ZA'], weight: 20, surnameSeparator: '-' },
  { codes: ['es', 'es_MX', 'pt_BR'], weight: 12, surnameSeparator: ' ' },
  { codes: ['en_IN', 'en_NG', 'en_GH', 'de'], weight: 8 },
  {
    codes: ['fr', 'it', 'pl', 'hr', 'tr', 'vi', 'id_ID', 'nl', 'sv'],
    weight: 3,
  },
  { codes: ['zh_CN', 'ko', 'ja', 'ru', 'ar', 'el'], weight: 1 },
];

const PREFERRED_NAMES: Record<Sex, string[]> = {
  female: ['Alex', 'Bea', 'Dee', 'Jo', 'Kiki', 'Lulu', 'Mimi', 'Sunny'],
  male: ['AJ', 'Charlie', 'Jay', 'Kit', 'Leo', 'Mac', 'Ray', 'Theo'],
};

const DOUBLE_SURNAME_PROBABILITY = 0.1;
const PREFERRED_NAME_PROBABILITY = 0.04;

const fixtureLastNames = new Set(
  Object.values(FIXTURE_RESIDENTS).map(({ lastName }) => lastName),
);

// Drawing from these lists is far faster than calling faker.person.
function getNameLists(code: LocaleCode, sex: Sex) {
  const { first_name: firstNames, last_name: lastNames } =
    allLocales[code].person ?? {};
  return {
    firstNames: firstNames?.[sex] ?? [],
    lastNames: lastNames?.[sex] ?? lastNames?.generic ?? [],
  };
}

const weightedLocales = LOCALE_GROUPS.flatMap(
  ({ codes, weight, surnameSeparator }) =>
    codes.map(code => ({ weight, value: { code, surnameSeparator } })),
);

/** "Kathrin" is reserved as a misspelling that matches nobody exactly. */
function isReservedName({ firstName, lastName }: PersonName): boolean {
  return fixtureLastNames.has(lastName) || firstName.startsWith('Kathrin');
}

export function generateName(faker: SimpleFaker, sex: Sex): PersonName {
  const { datatype, helpers } = faker;
  const { code, surnameSeparator } =
    helpers.weightedArrayElement(weightedLocales);
  const { firstNames, lastNames } = getNameLists(code, sex);
  const secondSurname =
    surnameSeparator && datatype.boolean(DOUBLE_SURNAME_PROBABILITY)
      ? surnameSeparator + helpers.arrayElement(lastNames)
      : '';
  const name = {
    firstName: helpers.arrayElement(firstNames),
    preferredName: datatype.boolean(PREFERRED_NAME_PROBABILITY)
      ? helpers.arrayElement(PREFERRED_NAMES[sex])
      : undefined,
    lastName: helpers.arrayElement(lastNames) + secondSurname,
  };
  return isReservedName(name) ? generateName(faker, sex) : name;
}
