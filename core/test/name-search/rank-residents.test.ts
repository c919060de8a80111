import { rankResidents } from '../../src';
import {
  createResident,
  createResidents,
  createTokens,
} from './search-fixtures';

function getLabels(matches) {
  return matches.map(({ resident }) => resident.label);
}

test.each([
  ['William Ortiz', 'William/Ortiz', 'exact'],
  ['  ORTIZ,william ', 'William/Ortiz', 'exact'],
  ['ortiz, bill', 'William/Ortiz/Bill', 'exact'],
  ['Yuxuan Bryan Wang', 'Yuxuan/Wang/Bryan', 'exact'],
  ['O’Dell', "Siobhan/O'Dell", 'exact'],
  ['smith jones', 'Ava/Smith-Jones', 'exact'],
  ['Ava Jones', 'Ava/Smith-Jones', 'exact'],
  ['delacruz', 'Ana/de la Cruz', 'exact'],
  ['Ji-woo Park', 'Jiwoo/Park', 'exact'],
  ['王伟', '伟/王', 'exact'],
  ['w ort', 'William/Ortiz', 'prefix'],
  ['Kathrin', 'Kathryn/Abara', 'fuzzy'],
  ['Jathryn', 'Kathryn/Abara', 'fuzzy'],
  ['Katrhyn', 'Kathryn/Abara', 'fuzzy'],
  ['Kaathryn', 'Kathryn/Abara', 'fuzzy'],
  ['Otiz', 'William/Ortiz', 'fuzzy'],
])('%p matches %p in the %s tier', (query, label, tier) => {
  const matches = rankResidents(createResidents(label), createTokens(query));

  expect(matches).toMatchObject([{ tier }]);
});

test.each([
  ['two edits', 'Cathrin', 'Kathryn/Abara'],
  ['an edit in a four-letter name', 'Jhon', 'John/Smith'],
  ['an unmatched token', 'William Smith', 'William/Ortiz'],
  ['one word for two tokens', 'Lee Lee', 'Lee/Smith'],
  ['the middle of a word', 'liam', 'William/Ortiz'],
])('does not match on %s', (_reason, query, label) => {
  const matches = rankResidents(createResidents(label), createTokens(query));

  expect(matches).toEqual([]);
});

test('orders the tiers exact, prefix, variant, fuzzy', () => {
  const residents = createResidents(
    'Brill/Adams',
    'William/Baker',
    'Billie/Cole',
    'Bill/Diaz',
  );

  const matches = rankResidents(
    residents,
    createTokens('Bill', 'bill:william'),
  );

  expect(matches.map(({ tier }) => tier)).toEqual([
    'exact',
    'prefix',
    'variant',
    'fuzzy',
  ]);
});

test('lists current residents first within a tier, but not across tiers', () => {
  const residents = [
    createResident('Annabel/Adams'),
    createResident('Anna/Baker', 'CheckedOut'),
    createResident('Anna/Cole'),
  ];

  const matches = rankResidents(residents, createTokens('Anna'));

  expect(getLabels(matches)).toEqual([
    'Anna/Cole',
    'Anna/Baker',
    'Annabel/Adams',
  ]);
});

test.each([
  ['Ava Jones', 'Ava/Jones', 'Ava/Adams-Jones'],
  ['Anna Marie', 'Anna/Marie', 'Anna/Adams/Marie'],
  ['김준민', '준민/김', '민준/김'],
  ['Anna', 'Anna/Álvarez', 'Anna/Baker'],
])('%p lists %p before %p', (query, first, second) => {
  const matches = rankResidents(
    createResidents(second, first),
    createTokens(query),
  );

  expect(getLabels(matches)).toEqual([first, second]);
});

test('reassigns a word when a later token needs it', () => {
  const tokens = createTokens('William Bill', 'bill:william');

  const matches = rankResidents(createResidents('William/Williams'), tokens);

  expect(matches).toMatchObject([{ tier: 'variant' }]);
});

test('does not apply a nickname to a surname', () => {
  const residents = createResidents('Thomas/Reed', 'Ava/Thomas');

  const matches = rankResidents(residents, createTokens('Tom', 'tom:thomas'));

  expect(getLabels(matches)).toEqual(['Thomas/Reed']);
});

test('applies a romanization to a surname', () => {
  const tokens = createTokens('Zhang', 'zhang:cheung:surname');

  const matches = rankResidents(createResidents('Mei/Cheung'), tokens);

  expect(matches).toMatchObject([{ tier: 'variant' }]);
});

test('does not combine the first name with a variant of the preferred name', () => {
  const tokens = createTokens('Nicholas Alexander', 'alexander:alex');

  const matches = rankResidents(createResidents('Nicholas/Myers/Alex'), tokens);

  expect(matches).toEqual([]);
});

test('skips a resident whose names are withheld', () => {
  expect(rankResidents([{ entryId: '1' }], createTokens('Anna'))).toEqual([]);
});
