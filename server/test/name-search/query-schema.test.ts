import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameSearchQuerySchema } from '../../src/residents/name-search/name-search-query-schema';

test('defaults to 50 results and no variants', () => {
  const query = nameSearchQuerySchema.parse({ name: 'Li' });

  assert.deepEqual(query, { name: 'Li', limit: 50, variant: [] });
});

test('reads a single variant as a list', () => {
  const query = nameSearchQuerySchema.parse({
    name: 'Bill',
    variant: 'bill:william',
  });

  assert.deepEqual(query.variant, ['bill:william']);
});

for (const [description, parameter, value] of [
  ['a name without letters', 'name', '%%'],
  ['a name of 101 characters', 'name', 'a'.repeat(101)],
  ['a repeated name', 'name', ['Bill', 'Ortiz']],
  ['a limit of 0', 'limit', '0'],
  ['a fractional limit', 'limit', '1.5'],
  ['a variant without a token', 'variant', ':william'],
  ['a variant with a wildcard', 'variant', 'bill:w%'],
  ['a variant of 41 letters', 'variant', `bill:${'w'.repeat(41)}`],
  ['61 variants', 'variant', Array(61).fill('bill:william')],
]) {
  test(`rejects ${description}`, () => {
    const { error } = nameSearchQuerySchema.safeParse({
      name: 'Bill',
      [parameter]: value,
    });

    assert.equal(error.issues[0].path[0], parameter);
  });
}
