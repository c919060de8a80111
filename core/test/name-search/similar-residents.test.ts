import { findSimilarResidents } from '../../src';
import { createResidents, createTokens } from './search-fixtures';

const otherSmiths = createResidents(...Array(200).fill('Olga/Smith'));

test.each([
  ['Jhon Smith', 'John/Smith'],
  ['Jhon', 'John/Smith'],
  ['Yousseph Haddad', 'Yusef/Haddad'],
  ['Vykki Marsh', 'Victoria/Marsh'],
  ['Tildy Wren', 'Matilda/Wren'],
  ['Ramoncito Vega', 'Ramón/Vega'],
  ['William Thakerey', 'William/Thackeray'],
  ['William James Ortiz', 'William/Ortiz'],
  ['Mr. William Ortiz', 'William/Ortiz'],
  ['William Ortiz Jr', 'William/Ortiz'],
])('%p is similar to %p', (query, label) => {
  const residents = createResidents(label);

  expect(findSimilarResidents(residents, createTokens(query))).toEqual(
    residents,
  );
});

test.each([
  ['an unrelated given name', 'Molly Wren', 'Peter/Wren'],
  ['a surname that only starts alike', 'Irene Marshbanks', 'Irene/Marsh'],
  [
    'an unmatched part of a hyphenated name',
    'Irene Marsh-Okoye',
    'Irene/Marsh',
  ],
  ['a different middle name', 'Maria Clara Reis', 'Maria Luiza/Reis'],
  ['two unmatched tokens', 'Jhon Smiht', 'John/Smith'],
  [
    'a surname token that resembles the preferred name',
    'Benjamin Benton',
    'Benjamin/Wren/Ben',
  ],
])('lists nobody for %s', (_reason, query, label) => {
  const residents = createResidents(label);

  expect(findSimilarResidents(residents, createTokens(query))).toEqual([]);
});

test('ignores a loose resemblance when many residents share the other name', () => {
  const residents = [...otherSmiths, ...createResidents('Matilda/Smith')];

  expect(findSimilarResidents(residents, createTokens('Tildy Smith'))).toEqual(
    [],
  );
});

test('keeps a single edit however many residents share the other name', () => {
  const residents = [...otherSmiths, ...createResidents('John/Smith')];

  const similar = findSimilarResidents(residents, createTokens('Jhon Smith'));

  expect(similar).toMatchObject([{ firstName: 'John' }]);
});

test('lists a name that resembles a variant of the token', () => {
  const residents = createResidents('Margarita/Vega');
  const tokens = createTokens('Peggy Vega', 'peggy:margaret');

  expect(findSimilarResidents(residents, tokens)).toEqual(residents);
});

test('lists the closest resemblance first', () => {
  const residents = createResidents('Victoria/Marsh', 'Vicky/Marsh');

  const similar = findSimilarResidents(residents, createTokens('Vykki Marsh'));

  expect(similar).toMatchObject([
    { firstName: 'Vicky' },
    { firstName: 'Victoria' },
  ]);
});

test('lists at most five residents', () => {
  expect(
    findSimilarResidents(otherSmiths, createTokens('Ogla Smith')),
  ).toHaveLength(5);
});
