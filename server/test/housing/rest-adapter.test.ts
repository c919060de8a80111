import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { connectAdapter, restSystem, today } from './support/housing-system';
import { createJsonStub } from './support/stubs';

const assignment = {
  buildingId: 'b2',
  buildingName: 'Oak Hall',
  roomId: 'r214',
  roomName: '214',
  startDate: '2024-08-20',
};

function connectToResidentStub(testContext, fields) {
  const items = [{ entryId: 'e81', ...fields }];
  const listener = createJsonStub({ items, hasMore: false });
  return connectAdapter(testContext, restSystem, { listener });
}

function getDefinedFields(resident) {
  return Object.keys(resident).filter(field => resident[field] !== undefined);
}

describe('rest adapter', () => {
  for (const fields of [
    { firstName: null, dateOfBirth: null, status: null, assignments: null },
    { studentNumber: '', lastName: '', dateOfBirth: '', status: '' },
    { medicalNotes: 'Asthma' },
  ]) {
    test(`drops the fields ${JSON.stringify(fields)}`, async t => {
      const adapter = await connectToResidentStub(t, fields);

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.deepEqual(getDefinedFields(resident), ['entryId', 'hasPhoto']);
    });
  }

  test('keeps an assignment without an end date or bed', async t => {
    const adapter = await connectToResidentStub(t, {
      assignments: [{ ...assignment, endDate: '' }],
    });

    const [resident] = await adapter.findResidentsByNumber('0012345');

    assert.deepEqual(resident.assignments, [
      { ...assignment, bed: null, endDate: null },
    ]);
  });

  test('keeps a booking on its last day', async t => {
    const adapter = await connectToResidentStub(t, {
      assignments: [{ ...assignment, endDate: today }],
    });

    const [resident] = await adapter.findResidentsByNumber('0012345');

    assert.equal(resident.assignments.length, 1);
  });

  test('names the path of an invalid field, but not its value', async t => {
    const adapter = await connectToResidentStub(t, { dateOfBirth: '3/9/2004' });

    await assert.rejects(adapter.findResidentsByNumber('0012345'), {
      code: 'upstream_error',
      message: 'Housing system response is invalid at body.items.0.dateOfBirth',
    });
  });

  test('ignores an unknown permission', async t => {
    const listener = createJsonStub({
      permissions: ['residents:read', 'billing:write'],
    });
    const adapter = await connectAdapter(t, restSystem, { listener });

    assert.deepEqual(await adapter.getPermissions(), ['residents:read']);
  });

  test('rejects a list that never ends', async t => {
    const listener = createJsonStub({ items: [], hasMore: true });
    const adapter = await connectAdapter(t, restSystem, { listener });

    await assert.rejects(adapter.listBuildings(), { code: 'upstream_error' });
  });

  for (const method of ['listRooms', 'listRoomResidents']) {
    test(`${method} rejects an unknown ID as not_found`, async t => {
      const adapter = await connectAdapter(t, restSystem);

      await assert.rejects(adapter[method]('999999'), { code: 'not_found' });
    });
  }
});
