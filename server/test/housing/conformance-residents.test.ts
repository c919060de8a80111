import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  FIXTURE_RESIDENTS as fixtures,
  UNASSIGNED_STUDENT_NUMBER,
} from '../../../dev/seed/fixture-residents';
import {
  campus,
  connectAdapter,
  getEntryIds,
  HOUSING_SYSTEMS,
} from './support/housing-system';
import { createJsonStub } from './support/stubs';

const { williamOrtiz, andreWallace } = fixtures;

for (const system of HOUSING_SYSTEMS) {
  describe(`${system.name} adapter: resident lookup`, () => {
    test('marks an assignment that is not checked in as tentative', async t => {
      const adapter = await connectAdapter(t, system);

      const [resident] = await adapter.findResidentsByIds([
        fixtures.notCheckedIn.entryId,
      ]);

      assert.equal(resident.assignments[0].isTentative, true);
    });

    test('returns exactly the allowlisted fields of a resident', async t => {
      const adapter = await connectAdapter(t, system);
      const {
        dateOfBirth,
        bookings: [booking],
      } = campus.residents.find(
        ({ entryId }) => entryId === williamOrtiz.entryId,
      );

      const residents = await adapter.findResidentsByNumber('0012345');

      assert.deepEqual(residents, [
        {
          entryId: williamOrtiz.entryId,
          studentNumber: '0012345',
          firstName: 'William',
          preferredName: 'Bill',
          lastName: 'Ortiz',
          dateOfBirth,
          status: 'Current',
          hasPhoto: true,
          isConfidential: false,
          assignments: [
            {
              buildingId: booking.buildingId,
              buildingName: 'Oak Hall',
              roomId: booking.roomId,
              roomName: '214',
              bed: 'A',
              startDate: booking.startDate,
              endDate: booking.endDate,
            },
          ],
        },
      ]);
    });

    for (const [description, number, expected] of [
      ['nobody for an unassigned number', UNASSIGNED_STUDENT_NUMBER, []],
      ['nobody for a number without its leading zeros', '12345', []],
      [
        'a resident by card number',
        '29999000123455',
        [fixtures.withCardNumber],
      ],
      [
        'both residents who share a number',
        fixtures.sharedNumberFirst.studentNumber,
        [fixtures.sharedNumberFirst, fixtures.sharedNumberSecond],
      ],
    ]) {
      test(`finds ${description}`, async t => {
        const adapter = await connectAdapter(t, system);

        const residents = await adapter.findResidentsByNumber(number);

        assert.deepEqual(getEntryIds(residents), getEntryIds(expected));
      });
    }

    test('omits an unknown ID from a lookup by IDs', async t => {
      const adapter = await connectAdapter(t, system);
      const knownIds = getEntryIds([williamOrtiz, andreWallace]);

      const residents = await adapter.findResidentsByIds([
        ...knownIds,
        '999999',
      ]);

      assert.deepEqual(getEntryIds(residents), knownIds);
    });

    test('finds nobody for an empty list of IDs', async t => {
      const adapter = await connectAdapter(t, system);

      assert.deepEqual(await adapter.findResidentsByIds([]), []);
    });

    for (const [fixtureName, field, expected] of [
      ['notCheckedIn', 'status', 'Tentative'],
      ['cancelled', 'status', 'Cancelled'],
      ['checkedOut', 'status', 'CheckedOut'],
      ['unknownStatus', 'status', 'Unknown'],
      ['confidential', 'isConfidential', true],
      ['williamWithoutPreferredName', 'preferredName', undefined],
    ]) {
      test(`maps ${field} of ${fixtureName} to ${expected}`, async t => {
        const adapter = await connectAdapter(t, system);
        const { entryId } = fixtures[fixtureName];

        const [resident] = await adapter.findResidentsByIds([entryId]);

        assert.equal(resident[field], expected);
      });
    }

    for (const [description, { entryId }, expectedRoomNames] of [
      ['omits a cancelled booking', andreWallace, ['214']],
      ['omits a booking whose end date has passed', fixtures.noCurrentRoom, []],
      ['omits a vacated booking that covers today', fixtures.checkedOut, []],
      [
        'keeps an upcoming booking',
        fixtures.currentAndUpcoming,
        ['212', '412'],
      ],
    ]) {
      test(description, async t => {
        const adapter = await connectAdapter(t, system);

        const [{ assignments }] = await adapter.findResidentsByIds([entryId]);

        const roomNames = assignments.map(({ roomName }) => roomName).sort();
        assert.deepEqual(roomNames, expectedRoomNames);
      });
    }

    test('does not read the 404 of a wrong baseUrl as no match', async t => {
      const listener = createJsonStub({ message: 'No such route' }, 404);
      const adapter = await connectAdapter(t, system, { listener });

      await assert.rejects(adapter.findResidentsByNumber('0012345'), {
        code: 'upstream_error',
      });
    });
  });
}
