import { createSuggestions, rankResidents } from '../../src';
import { createResidents, createTokens } from './search-fixtures';

const residents = createResidents(
  'Kathryn/Abara',
  'Kathryn/Mbeki',
  'William/Ortiz',
  'José/Núñez',
  "Siobhan/O'Dell",
);

test.each([
  ['Kathrin', ['Kathryn']],
  ['Bill Ortiz', ['William Ortiz']],
  ['bill ort', ['William Ortiz']],
  ['jose nunes', ['José Núñez']],
  ['odall', ["O'Dell"]],
  ['Kathryn', []],
  ['Kath', []],
])('%p suggests %j', (query, expected) => {
  const matches = rankResidents(residents, createTokens(query, 'bill:william'));

  expect(createSuggestions(matches)).toEqual(expected);
});

test('suggests a variant that is also a close spelling first', () => {
  const tokens = createTokens('Kathrin', 'kathrin:kate', 'kathrin:kathryn');
  const matches = rankResidents(
    createResidents('Kate/Adams', 'Kathryn/Baker'),
    tokens,
  );

  expect(createSuggestions(matches)).toEqual(['Kathryn', 'Kate']);
});

test('offers at most five suggestions', () => {
  const names = ['Barry', 'Carry', 'Garry', 'Harry', 'Larry', 'Marry'];
  const matches = rankResidents(
    createResidents(...names),
    createTokens('Zarry'),
  );

  expect(createSuggestions(matches)).toHaveLength(5);
});
