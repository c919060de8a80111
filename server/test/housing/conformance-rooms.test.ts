import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIXTURE_RESIDENTS as fixtures } from '../../../dev/seed/fixture-residents';
import { BUILDINGS, FIXTURE_ROOMS } from '../../../dev/seed/fixture-rooms';
import {
  campus,
  connectAdapter,
  getEntryIds,
  HOUSING_SYSTEMS,
} from './support/housing-system';

const { oakHall } = BUILDINGS;

function createOakHallRooms(roomCount) {
  return Array.from({ length: roomCount }, (_, index) => ({
    id: String(index + 1),
    buildingId: oakHall.id,
    name: String(index + 101),
  }));
}

for (const system of HOUSING_SYSTEMS) {
  describe(`${system.name} adapter: rooms`, () => {
    test('lists every building', async t => {
      const adapter = await connectAdapter(t, system);

      assert.deepEqual(await adapter.listBuildings(), campus.buildings);
    });

    test('lists the rooms of one building', async t => {
      const adapter = await connectAdapter(t, system);

      const rooms = await adapter.listRooms(oakHall.id);

      assert.deepEqual(
        rooms,
        campus.rooms.filter(room => room.buildingId === oakHall.id),
      );
    });

    for (const roomCount of [1000, 2345]) {
      test(`reads every page of ${roomCount} rooms`, async t => {
        const rooms = createOakHallRooms(roomCount);
        const listener = system.createSimulator({
          campus: { ...campus, rooms },
        });
        const adapter = await connectAdapter(t, system, { listener });

        assert.deepEqual(await adapter.listRooms(oakHall.id), rooms);
      });
    }

    test('lists the residents of a room without the one who checked out', async t => {
      const adapter = await connectAdapter(t, system);

      const residents = await adapter.listRoomResidents(
        FIXTURE_ROOMS.oak214.id,
      );

      assert.deepEqual(
        getEntryIds(residents),
        getEntryIds([fixtures.williamOrtiz, fixtures.andreWallace]),
      );
    });

    test('lists nobody in a room whose only booking is cancelled', async t => {
      const adapter = await connectAdapter(t, system);

      const residents = await adapter.listRoomResidents(
        FIXTURE_ROOMS.oak215.id,
      );

      assert.deepEqual(residents, []);
    });
  });
}
