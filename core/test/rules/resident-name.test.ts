import { getDisplayName, getLegalName } from '@foyer/core';

const legalNames = { firstName: 'William', lastName: 'Ortiz' };

test.each([
  [legalNames, 'William Ortiz'],
  [{ ...legalNames, preferredName: 'Bill' }, 'Bill Ortiz'],
  [{ ...legalNames, preferredName: 'Bill Ortiz' }, 'Bill Ortiz'],
  [{ ...legalNames, preferredName: '' }, 'William Ortiz'],
  [{ lastName: 'Ortiz' }, 'Ortiz'],
  [{}, undefined],
])('getDisplayName of %j is %j', (resident, expected) => {
  expect(getDisplayName(resident)).toBe(expected);
});

test.each([
  [{ ...legalNames, preferredName: 'Bill' }, 'William Ortiz'],
  [{ firstName: 'Wulandari' }, 'Wulandari'],
  [{ preferredName: 'Bill' }, undefined],
])('getLegalName of %j is %j', (resident, expected) => {
  expect(getLegalName(resident)).toBe(expected);
});
