import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { connectAdapter, starRezSystem } from './support/housing-system';
import { createCondition, FIRST_PAGE } from './support/name-filters';
import { createTableStub } from './support/stubs';

const deniedBody = [{ description: 'Permission denied' }];

function connectToTableStub(testContext, tableName, body, status = 200) {
  const listener = createTableStub(tableName, body, status);
  return connectAdapter(testContext, starRezSystem, { listener });
}

describe('starrez adapter: entries', () => {
  for (const [value, expected] of [
    ['In Room', 'Current'],
    [5, 'Current'],
    ['22', 'Current'],
    ['Held', 'Tentative'],
    ['Occupant', 'Tentative'],
    ['Alumni', 'CheckedOut'],
    [0, 'Unknown'],
    ['AttendeeArrived', 'Unknown'],
    ['', undefined],
    [undefined, undefined],
  ]) {
    test(`maps EntryStatusEnum ${JSON.stringify(value)} to ${expected}`, async t => {
      const rows = [{ EntryID: 1, EntryStatusEnum: value }];
      const adapter = await connectToTableStub(t, 'Entry', rows);

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.equal(resident.status, expected);
    });
  }

  for (const value of [null, '', '*****']) {
    test(`reads NameFirst ${JSON.stringify(value)} as withheld`, async t => {
      const rows = [{ EntryID: 1, NameFirst: value }];
      const adapter = await connectToTableStub(t, 'Entry', rows);

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.equal(resident.firstName, undefined);
    });
  }

  for (const row of [
    { EntryID: 1, EntryStatusEnum: 'Erased' },
    { EntryID: 1, Testing: true },
    { EntryID: 0 },
  ]) {
    test(`excludes ${JSON.stringify(row)} from a lookup`, async t => {
      const adapter = await connectToTableStub(t, 'Entry', [row]);

      assert.deepEqual(await adapter.findResidentsByNumber('0012345'), []);
    });

    test(`excludes ${JSON.stringify(row)} from name candidates`, async t => {
      const adapter = await connectToTableStub(t, 'Entry', [row]);
      const filter = createCondition('equals', 'Ortiz');

      const page = await adapter.findNameCandidates(filter, FIRST_PAGE);

      assert.deepEqual(page.items, []);
    });
  }
});

describe('starrez adapter: bookings and buildings', () => {
  for (const [description, ...stub] of [
    ['Booking is denied', 'Booking', deniedBody, 403],
    ['RoomSpace is denied', 'RoomSpace', deniedBody, 403],
    ['the building is filtered out', 'RoomLocation', []],
  ]) {
    test(`withholds assignments when ${description}`, async t => {
      const adapter = await connectToTableStub(t, ...stub);

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.equal(resident.assignments, undefined);
    });
  }

  for (const tableName of ['Booking', 'RoomLocation']) {
    test(`omits rooms:read when ${tableName} is denied`, async t => {
      const adapter = await connectToTableStub(t, tableName, deniedBody, 403);

      assert.deepEqual(await adapter.getPermissions(), [
        'residents:read',
        'dateOfBirth:read',
        'photos:read',
      ]);
    });
  }

  test('omits a non-residential building', async t => {
    const adapter = await connectToTableStub(t, 'RoomLocation', [
      { RoomLocationID: 1, Description: 'Oak Hall', NonResidential: false },
      { RoomLocationID: 2, Description: 'Mail Center', NonResidential: true },
    ]);

    assert.deepEqual(await adapter.listBuildings(), [
      { id: '1', name: 'Oak Hall' },
    ]);
  });
});
