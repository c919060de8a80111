import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIXTURE_ROOMS } from '../../../dev/seed/fixture-rooms';
import {
  campus,
  connectAdapter,
  getEntryIds,
  starRezSystem,
} from './support/housing-system';
import { createCondition, FIRST_PAGE } from './support/name-filters';
import { recordRequests } from './support/stubs';

async function connectWithRecorder(testContext, options = {}) {
  const requests = [];
  const listener = recordRequests(starRezSystem.createSimulator(), requests);
  const adapter = await connectAdapter(testContext, starRezSystem, {
    listener,
    ...options,
  });
  return { adapter, requests };
}

describe('starrez adapter: requests', () => {
  test('selects only the granted fields in a number lookup', async t => {
    const { adapter, requests } = await connectWithRecorder(t, {
      login: 'desk',
    });

    await adapter.findResidentsByNumber('0012345');

    assert.deepEqual(requests[0], {
      url: '/StarRezREST/services/select/Entry',
      body: [
        '<Entry>',
        '<_criteria><_relationship>Or</_relationship><ID1>0012345</ID1><ID2>0012345</ID2></_criteria>',
        '<_fields>EntryID,NameFirst,NamePreferred,NameLast,EntryStatusEnum,Testing,ID1,DirectoryFlagPrivacy</_fields>',
        '<_orderBy>EntryID</_orderBy><_pageIndex>0</_pageIndex><_pageSize>1000</_pageSize>',
        '</Entry>',
      ].join(''),
    });
  });

  test('does not compare an integer field with a number above 32 bits', async t => {
    const config = { cardNumberField: 'ID4' };
    const { adapter, requests } = await connectWithRecorder(t, { config });

    await adapter.findResidentsByNumber('29999000123455');

    assert.doesNotMatch(requests[0].body, /ID4/);
  });

  test('escapes markup in a name', async t => {
    const { adapter, requests } = await connectWithRecorder(t);
    const filter = createCondition('startsWith', "O'D<a>&amp;");

    await adapter.findNameCandidates(filter, FIRST_PAGE);

    assert.match(
      requests[0].body,
      /<NameLast _operator="StartsWith">O&apos;D&lt;a&gt;&amp;amp;<\/NameLast>/,
    );
  });

  for (const residentCount of [1, 50]) {
    test(`makes five requests for ${residentCount} IDs`, async t => {
      const { adapter, requests } = await connectWithRecorder(t);
      const entryIds = getEntryIds(campus.residents.slice(0, residentCount));

      await adapter.findResidentsByIds(entryIds);

      assert.equal(requests.length, 5);
    });
  }

  test('makes seven requests for the residents of a room', async t => {
    const { adapter, requests } = await connectWithRecorder(t);

    await adapter.listRoomResidents(FIXTURE_ROOMS.oak214.id);

    assert.equal(requests.length, 7);
  });
});
