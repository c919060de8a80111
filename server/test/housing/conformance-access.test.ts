import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PERMISSIONS } from '@foyer/core';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import {
  connectAdapter,
  getEntryIds,
  HOUSING_SYSTEMS,
} from './support/housing-system';
import { recordRequests } from './support/stubs';

const { williamOrtiz, deniedToDesk } = FIXTURE_RESIDENTS;

for (const system of HOUSING_SYSTEMS) {
  describe(`${system.name} adapter: access`, () => {
    for (const [login, expected] of [
      ['director', PERMISSIONS],
      ['assistant', ['residents:read', 'rooms:read', 'photos:read']],
      ['desk', ['residents:read', 'rooms:read']],
      ['unauthorized', []],
    ]) {
      test(`returns the permissions of ${login}`, async t => {
        const adapter = await connectAdapter(t, system, { login });

        assert.deepEqual(await adapter.getPermissions(), expected);
      });
    }

    test('rejects an invalid credential as unauthorized', async t => {
      const user = { credential: 'expired' };
      const adapter = await connectAdapter(t, system, { user });

      await assert.rejects(adapter.getPermissions(), { code: 'unauthorized' });
    });

    test('omits a denied resident from a lookup of several IDs', async t => {
      const adapter = await connectAdapter(t, system, { login: 'desk' });
      const entryIds = [williamOrtiz.entryId, deniedToDesk.entryId];

      const residents = await adapter.findResidentsByIds(entryIds);

      assert.deepEqual(getEntryIds(residents), [williamOrtiz.entryId]);
    });

    for (const [method, ...parameters] of [
      ['findResidentsByIds', ['1,2']],
      ['listRooms', '..'],
      ['listRoomResidents', '1?limit=1'],
      ['getPhoto', '1/../2', 'full'],
    ]) {
      test(`${method} rejects the ID "${parameters[0]}" without a request`, async t => {
        const requests = [];
        const listener = recordRequests(system.createSimulator(), requests);
        const adapter = await connectAdapter(t, system, { listener });

        await assert.rejects(adapter[method](...parameters), {
          code: 'invalid_request',
        });
        assert.deepEqual(requests, []);
      });
    }
  });
}
