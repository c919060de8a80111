import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import {
  connectAdapter,
  getEntryIds,
  HOUSING_SYSTEMS,
} from '../housing/support/housing-system';
import { connectRoster, getLabels, searchName } from './search-fixtures';

const { deniedToDesk, williamOrtiz } = FIXTURE_RESIDENTS;
const EMPTY_RESULT = {
  residents: [],
  suggestions: [],
  similarResidents: [],
  isTruncated: false,
};
const COUNT_ABOVE_PAGE_CAP = 3500;

for (const system of HOUSING_SYSTEMS) {
  describe(`name search on ${system.name}`, () => {
    test('returns the full record of a resident found by preferred name', async t => {
      const adapter = await connectAdapter(t, system);
      const [record] = await adapter.findResidentsByIds([williamOrtiz.entryId]);

      const { residents } = await searchName(adapter, 'ortiz, bill');

      assert.deepEqual(residents, [{ ...record, matchTier: 'exact' }]);
    });

    test('suggests Kathryn for Kathrin', async t => {
      const adapter = await connectRoster(t, system, ['Kathryn/Abara']);

      const { suggestions } = await searchName(adapter, 'Kathrin');

      assert.deepEqual(suggestions, ['Kathryn']);
    });

    for (const query of ['Jhon Smith', 'Jhon']) {
      test(`lists John Smith only as a similar name for "${query}"`, async t => {
        const adapter = await connectRoster(t, system, ['John/Smith']);
        const similarResidents = await adapter.findResidentsByIds(['1']);

        const result = await searchName(adapter, query);

        assert.deepEqual(result, { ...EMPTY_RESULT, similarResidents });
      });
    }

    test('lists no similar names beside a match', async t => {
      const adapter = await connectRoster(t, system, [
        'John/Smith',
        'Jhon/Smith',
      ]);

      const { similarResidents } = await searchName(adapter, 'Jhon Smith');

      assert.deepEqual(similarResidents, []);
    });

    test('finds a full name with a typo beside an accent', async t => {
      const adapter = await connectRoster(t, system, ['Eva/Gómez']);

      const { residents } = await searchName(adapter, 'Eva Fomez');

      assert.deepEqual(getLabels(residents), ['Eva/Gómez']);
    });

    for (const suffix of ['', 'x', 'xx']) {
      const query = `${deniedToDesk.firstName} ${deniedToDesk.lastName}${suffix}`;

      test(`shows the director a restricted resident for "${query}"`, async t => {
        const adapter = await connectAdapter(t, system);

        const { residents, similarResidents } = await searchName(
          adapter,
          query,
        );

        assert.deepEqual(getEntryIds([...residents, ...similarResidents]), [
          deniedToDesk.entryId,
        ]);
      });

      test(`shows the desk nothing of a restricted resident for "${query}"`, async t => {
        const adapter = await connectAdapter(t, system, { login: 'desk' });

        assert.deepEqual(await searchName(adapter, query), EMPTY_RESULT);
      });
    }

    test('does not treat % or _ as a wildcard', async t => {
      const adapter = await connectRoster(t, system, ['William/Ortiz']);

      assert.deepEqual(await searchName(adapter, 'W%m O_tiz'), EMPTY_RESULT);
    });
  });

  describe(`name search on ${system.name}: long lists`, () => {
    for (const [count, isTruncated] of [
      [50, false],
      [51, true],
    ]) {
      test(`lists 50 of ${count} matches with isTruncated ${isTruncated}`, async t => {
        const adapter = await connectRoster(
          t,
          system,
          Array(count).fill('Ana/Lee'),
        );

        const result = await searchName(adapter, 'Lee');

        assert.equal(result.residents.length, 50);
        assert.equal(result.isTruncated, isTruncated);
      });
    }

    for (const [query, expected, other, ...variants] of [
      ['Lee', 'Lee/Zimmer', 'Ana/Leeson'],
      ['Le', 'Lê/Zimmer', 'Ana/Leslie'],
      ['Christian', 'Christián/Zimmer', 'Christiana/Adams'],
      ['Ana Lee', 'Ana/Zimmer-Lee', 'Anabel/Leeson'],
      ['Bill', 'William/Zimmer', 'Ana/Brill', 'bill:william'],
    ]) {
      test(`"${query}" lists ${expected} before thousands of ${other}`, async t => {
        const labels = [...Array(COUNT_ABOVE_PAGE_CAP).fill(other), expected];
        const adapter = await connectRoster(t, system, labels);

        const { residents } = await searchName(adapter, query, ...variants);

        assert.equal(getLabels(residents)[0], expected);
      });
    }

    test('reads past pages of former residents to list a current one first', async t => {
      const labels = [
        ...Array(2500).fill('Lee/Adams/CheckedOut'),
        'Lee/Zimmer',
      ];
      const adapter = await connectRoster(t, system, labels);

      const { residents } = await searchName(adapter, 'Lee');

      assert.equal(getLabels(residents)[0], 'Lee/Zimmer');
    });

    test('stops paging once no unread candidate can change the list', async t => {
      const labels = Array(COUNT_ABOVE_PAGE_CAP).fill('Ana/Leeson');
      const adapter = await connectRoster(t, system, labels);
      const { mock } = t.mock.method(adapter, 'findNameCandidates');

      await searchName(adapter, 'Le');

      // The first page, the accent probe and the exact tier.
      assert.equal(mock.callCount(), 3);
    });

    test('reports truncation when the page cap leaves candidates unread', async t => {
      const labels = Array(COUNT_ABOVE_PAGE_CAP).fill('Kathleen/Adams');
      const adapter = await connectRoster(t, system, labels);

      const result = await searchName(adapter, 'Kathrin');

      assert.deepEqual(result, { ...EMPTY_RESULT, isTruncated: true });
    });
  });
}
