import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIXTURE_RESIDENTS as fixtures } from '../../../dev/seed/fixture-residents';
import {
  connectAdapter,
  getEntryIds,
  HOUSING_SYSTEMS,
} from './support/housing-system';
import { createCondition, FIRST_PAGE } from './support/name-filters';

const { williamOrtiz, andreWallace, kathrynAbara, kathrynMbeki } = fixtures;

const ortizOrWallace = {
  or: [
    createCondition('equals', 'Ortiz'),
    createCondition('equals', 'Wallace'),
  ],
};

for (const system of HOUSING_SYSTEMS) {
  describe(`${system.name} adapter: name candidates`, () => {
    test('returns only the names and status', async t => {
      const adapter = await connectAdapter(t, system);
      const filter = createCondition('equals', 'Bill', 'preferredName');

      const page = await adapter.findNameCandidates(filter, FIRST_PAGE);

      assert.deepEqual(page.items, [
        {
          entryId: williamOrtiz.entryId,
          firstName: 'William',
          preferredName: 'Bill',
          lastName: 'Ortiz',
          status: 'Current',
        },
      ]);
    });

    for (const [operator, value, expectedLastNames] of [
      ['equals', 'ORTIZ', ['Ortiz']],
      ['equals', 'Orti', []],
      ['startsWith', 'thack', ['Thackeray']],
      ['endsWith', 'beki', ['Mbeki']],
      ['contains', 'th-jo', ['Smith-Jones']],
      ['contains', ' beki', []],
      ['equals', "O'Dell", ["O'Dell"]],
      ['equals', 'božić', ['Božić']],
      ['equals', 'Bozic', []],
      ['equals', 'a</NameLast><NameLast>&', []],
    ]) {
      test(`matches [${expectedLastNames}] for lastName ${operator} "${value}"`, async t => {
        const adapter = await connectAdapter(t, system);
        const filter = createCondition(operator, value);

        const page = await adapter.findNameCandidates(filter, FIRST_PAGE);

        const lastNames = page.items.map(({ lastName }) => lastName);
        assert.deepEqual(lastNames, expectedLastNames);
      });
    }

    test('evaluates an OR group inside an AND group', async t => {
      const adapter = await connectAdapter(t, system);
      const lastNames = ['Abara', 'Mbeki', 'Ortiz'];
      const filter = {
        and: [
          createCondition('equals', 'Kathryn', 'firstName'),
          { or: lastNames.map(name => createCondition('equals', name)) },
        ],
      };

      const page = await adapter.findNameCandidates(filter, FIRST_PAGE);

      assert.deepEqual(
        getEntryIds(page.items),
        getEntryIds([kathrynAbara, kathrynMbeki]),
      );
    });

    for (const [offset, expected, hasMore] of [
      [0, [williamOrtiz], true],
      [1, [andreWallace], false],
      [2, [], false],
    ]) {
      test(`returns the page of two matches at offset ${offset}`, async t => {
        const adapter = await connectAdapter(t, system);

        const page = await adapter.findNameCandidates(ortizOrWallace, {
          offset,
          limit: 1,
        });

        assert.deepEqual(getEntryIds(page.items), getEntryIds(expected));
        assert.equal(page.hasMore, hasMore);
      });
    }
  });
}
