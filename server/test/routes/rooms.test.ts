import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILDINGS, FIXTURE_ROOMS } from '../../../dev/seed/fixture-rooms';
import { getToday } from '../../src/housing/today';
import { upsertInstitution } from '../../src/institutions/institution-repository';
import { PATHS } from '../support/resident-paths';
import { createResponder } from '../support/responses';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

const stack = await startTestStack();

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  async function fetchFieldValues(path, field) {
    const director = await stack.signIn('director', institutionId);
    const { body } = await director.get(path);
    return body.map(item => item[field]);
  }

  test(`${adapter}: sorts buildings by name`, async () => {
    const expectedNames = Object.values(BUILDINGS).map(({ name }) => name);

    const names = await fetchFieldValues(PATHS.buildings, 'name');

    assert.deepEqual(names, expectedNames.sort());
  });

  test(`${adapter}: sorts rooms in natural order`, async () => {
    const names = await fetchFieldValues(PATHS.rooms, 'name');

    assert.deepEqual(names.slice(0, 3), ['2', '10', '10A']);
  });

  test(`${adapter}: lists occupants by bed, without a checked-out resident`, async () => {
    const lastNames = await fetchFieldValues(PATHS.occupants, 'lastName');

    assert.deepEqual(lastNames, ['Ortiz', 'Wallace']);
  });

  test(`${adapter}: omits a resident who moves in later`, async () => {
    const path = `/rooms/${FIXTURE_ROOMS.oak10A.id}/occupants`;

    const lastNames = await fetchFieldValues(path, 'lastName');

    assert.deepEqual(lastNames, []);
  });
}

// These zones are 25 hours apart, so their dates always differ.
for (const [timeZone, expectedCount] of [
  ['Pacific/Kiritimati', 1],
  ['Pacific/Pago_Pago', 0],
]) {
  test(`takes today's date from the institution's time zone ${timeZone}`, async () => {
    await upsertInstitution(stack, {
      ...stack.institutions.alder.definition,
      timeZone,
    });
    const director = await stack.signIn();
    const assignment = {
      buildingId: '1',
      buildingName: 'Oak Hall',
      roomId: '1',
      roomName: '2',
      startDate: getToday('Pacific/Kiritimati'),
    };
    const items = [{ entryId: '1', assignments: [assignment] }];
    const page = JSON.stringify({ items, hasMore: false });
    stack.replaceHousing('alder', createResponder(200, {}, page));

    const { body } = await director.get('/rooms/1/occupants');

    assert.equal(body.length, expectedCount);
  });
}

test('gives 403, not an empty room, when assignments are withheld', async () => {
  const director = await stack.signIn();
  const page = JSON.stringify({ items: [{ entryId: '1' }], hasMore: false });
  stack.replaceHousing('alder', createResponder(200, {}, page));

  const { status } = await director.get('/rooms/1/occupants');

  assert.equal(status, 403);
});
