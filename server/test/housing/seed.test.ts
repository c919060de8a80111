import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { calculateAge, getLegalName } from '@foyer/core';
import { createCampus } from '../../../dev/seed/create-campus';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';

const today = '2027-01-08';
const campus = createCampus({ today });
const fixtureCount = Object.keys(FIXTURE_RESIDENTS).length;

describe('createCampus', () => {
  test('creates 5,000 residents by default', () => {
    assert.equal(campus.residents.length, 5000);
  });

  test('is deterministic', () => {
    assert.deepEqual(createCampus({ today }), campus);
  });

  test('varies with seed', () => {
    assert.notDeepEqual(createCampus({ seed: 2, today }), campus);
  });

  test('names each room of a building once', () => {
    const keys = campus.rooms.map(room => `${room.buildingId}/${room.name}`);

    assert.equal(new Set(keys).size, keys.length);
  });

  for (const [description, getKey] of [
    ['ID', resident => resident.entryId],
    ['student number', resident => resident.studentNumber],
    ['card number', resident => resident.cardNumber],
    ['full name', getLegalName],
    ['room', resident => resident.bookings.at(-1).roomId],
  ]) {
    test(`gives no generated resident the ${description} of a fixture`, () => {
      const keys = campus.residents.map(getKey);
      const fixtureKeys = new Set(keys.slice(0, fixtureCount));

      const collisions = keys
        .slice(fixtureCount)
        .filter(key => fixtureKeys.has(key));

      assert.deepEqual(collisions, []);
    });
  }

  for (const date of ['2027-01-01', '2028-02-29', '2030-12-31']) {
    test(`makes William Ortiz 19 on ${date}`, () => {
      const { residents } = createCampus({ residentCount: 0, today: date });

      const { dateOfBirth } = residents.find(
        ({ lastName }) => lastName === 'Ortiz',
      );

      assert.equal(calculateAge(dateOfBirth, date), 19);
    });
  }
});
