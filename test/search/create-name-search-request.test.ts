import { MAX_VARIANT_COUNT } from '@foyer/core';
import fc from 'fast-check';
import { nameSearchQuerySchema } from '../../server/src/residents/name-search/name-search-query-schema';
import { createNameSearchRequest } from '../../src/services/search/create-name-search-request';
import { listNicknameEntries } from '../../src/services/search/nicknames/nickname-entries';

function isAcceptedByBackend({ name, variants }) {
  return nameSearchQuerySchema.safeParse({
    name: decodeURIComponent(encodeURIComponent(name)),
    variant: variants,
  }).success;
}

test.each(['', 'a', ' a ', "O'", '--', '🙂🙂', '12345', 'e\u0301'])(
  'creates no request for %p',
  query => {
    expect(createNameSearchRequest(query, true)).toBeNull();
  },
);

test.each([
  ['Li', 'Li'],
  ['王伟', '王伟'],
  [' Ortiz,\t William\n', 'Ortiz, William'],
  [`${'a'.repeat(99)}🙂`, 'a'.repeat(99)],
])('sends %p as %p', (query, name) => {
  expect(createNameSearchRequest(query, true)).toMatchObject({ name });
});

test.each([
  ['ORTIZ, Bill', 'bill:william'],
  ['William', 'william:bill'],
  ['Vikki', 'vikki:victoria'],
  ['Pepe', 'pepe:josé'],
  ['José', 'jose:pepe'],
  ['Chema', 'chema:josé-maría'],
  ['Sasha', 'sasha:oleksandr'],
  ['Mohamed', 'mohamed:muhammad:surname'],
  ['Cheung', 'cheung:zhang:surname'],
])('expands %p with %p', (query, pair) => {
  expect(createNameSearchRequest(query, true).variants).toContain(pair);
});

test.each([
  ['another short form of the same name', 'Al', 'al:bert'],
  ['another name with the same short form', 'Tyler', 'tyler:tyson'],
  ['the token itself', 'Bill', 'bill:bill'],
])('does not expand to %s', (_description, query, pair) => {
  expect(createNameSearchRequest(query, true).variants).not.toContain(pair);
});

test('sends the most likely variant first', () => {
  expect(createNameSearchRequest('Bill', true).variants[0]).toBe(
    'bill:william',
  );
});

test('sends no variants when the nickname set is disabled', () => {
  expect(createNameSearchRequest('Bill', false)).toEqual({
    name: 'Bill',
    variants: [],
  });
});

test('keeps the first variant of the last token when the variants exceed the limit', () => {
  const { variants } = createNameSearchRequest(
    'Elizabeth Alex Lena Lina Bill',
    true,
  );

  expect(variants).toHaveLength(MAX_VARIANT_COUNT);
  expect(variants).toContain('bill:william');
});

test('the backend accepts the request for every name in the nickname map', () => {
  const names = listNicknameEntries().flatMap(entry => [
    ...entry.canonicalNames,
    ...entry.shortForms,
  ]);

  const rejectedNames = names.filter(
    name =>
      !isAcceptedByBackend(createNameSearchRequest(`${name} Ortiz`, true)),
  );

  expect(rejectedNames).toEqual([]);
});

test('the backend accepts the request for any text', () => {
  const texts = fc.string({ unit: 'binary', maxLength: 150, size: 'max' });

  fc.assert(
    fc.property(texts, text => {
      const request = createNameSearchRequest(`Al ${text}`, true);

      expect(isAcceptedByBackend(request)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
