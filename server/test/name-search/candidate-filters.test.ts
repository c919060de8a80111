import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  matchTierSchema,
  MAX_VARIANT_COUNT,
  parseNameQuery,
} from '@foyer/core';
import {
  createSimilarFilter,
  createTierFilter,
} from '../../src/residents/name-search/candidate-filters';
import { HOUSING_SYSTEMS } from '../housing/support/housing-system';
import { connectRoster, getLabels, searchName } from './search-fixtures';

const MAX_CONDITION_COUNT = 1500;

// The letters a and o have the most accented forms, and an accented variant has two spellings.
const LARGEST_QUERY = 'ab áoaoaoaoeo cd óaoaoaoaea ef';
const LARGEST_VARIANTS = Array.from(
  { length: MAX_VARIANT_COUNT },
  (_, index) => `aoaoaoaoeo:josé${String.fromCharCode(0x4e00 + index)}`,
);

function countConditions(filter) {
  const operands = filter.and ?? filter.or;
  return (
    operands?.reduce((sum, operand) => sum + countConditions(operand), 0) ?? 1
  );
}

test(`no filter has more than ${MAX_CONDITION_COUNT} conditions`, () => {
  const tokens = parseNameQuery({
    name: LARGEST_QUERY,
    variants: LARGEST_VARIANTS,
  });

  const counts = [
    ...matchTierSchema.options.map(tier =>
      createTierFilter(tokens, tier, true),
    ),
    createSimilarFilter(tokens, true),
  ].map(countConditions);

  assert.ok(Math.max(...counts) <= MAX_CONDITION_COUNT, `Counts: ${counts}`);
});

for (const system of HOUSING_SYSTEMS) {
  test(`the ${system.name} simulator accepts the largest filter`, async t => {
    const label = 'Ab Áoaoaoaoeo/Cd Óaoaoaoaea Ef';
    const adapter = await connectRoster(t, system, [label]);

    const { residents } = await searchName(
      adapter,
      LARGEST_QUERY,
      ...LARGEST_VARIANTS,
    );

    assert.deepEqual(getLabels(residents), [label]);
  });
}
