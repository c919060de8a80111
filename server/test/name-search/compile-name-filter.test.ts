import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileNameFilter } from '../../../dev/housing/compile-name-filter';
import { createCondition } from '../housing/support/name-filters';

const resident = { firstName: 'José', lastName: 'Núñez' };
const isJose = createCondition('equals', 'josé', 'firstName');
const startsWithN = createCondition('startsWith', 'n');
const endsWithN = createCondition('endsWith', 'n');
const endsWithZ = createCondition('endsWith', 'z');

for (const [description, filter, expected] of [
  ['another case', createCondition('equals', 'NÚÑEZ'), true],
  ['dropped accents', createCondition('equals', 'Nunez'), false],
  ['a prefix under equals', createCondition('equals', 'Nú'), false],
  ['a substring', createCondition('contains', 'ñe'), true],
  ['pattern characters', createCondition('contains', 'N.*'), false],
  ['an absent field', createCondition('contains', 'n', 'preferredName'), false],
  ['AND across fields', { or: [{ and: [isJose, startsWithN] }] }, true],
  ['AND within a field', { or: [{ and: [endsWithZ, startsWithN] }] }, true],
  [
    'AND with a false operand',
    { or: [{ and: [startsWithN, endsWithN] }] },
    false,
  ],
  ['OR with a true operand', { or: [endsWithN, isJose] }, true],
  ['an empty OR', { or: [] }, false],
]) {
  test(`evaluates ${description} as ${expected}`, () => {
    assert.equal(compileNameFilter(filter)(resident), expected);
  });
}
