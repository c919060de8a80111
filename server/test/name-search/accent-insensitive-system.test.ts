import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restSystem } from '../housing/support/housing-system';
import { connectRoster, getLabels, searchName } from './search-fixtures';

const LABELS = [...Array(3500).fill('Zed/Adams'), 'John/Avery'];

function removeAccents(filter) {
  return JSON.parse(
    JSON.stringify(filter).normalize('NFD').replace(/\p{M}/gu, ''),
  );
}

/** `LABELS` has no accents, so removing them from the filter emulates the collation. */
async function connectAccentInsensitiveSystem(t) {
  const adapter = await connectRoster(t, restSystem, LABELS);
  const findCandidates = adapter.findNameCandidates.bind(adapter);
  t.mock.method(adapter, 'findNameCandidates', (filter, range) =>
    findCandidates(removeAccents(filter), range),
  );
  return adapter;
}

test('finds a match although "á" selects every name in A', async t => {
  const adapter = await connectAccentInsensitiveSystem(t);

  const { residents, isTruncated } = await searchName(adapter, 'Avery');

  assert.deepEqual(getLabels(residents), ['John/Avery']);
  assert.equal(isTruncated, false);
});

test('finds a similar name although "á" selects every name in A', async t => {
  const adapter = await connectAccentInsensitiveSystem(t);

  const { similarResidents } = await searchName(adapter, 'Jhon Avery');

  assert.deepEqual(getLabels(similarResidents), ['John/Avery']);
});
