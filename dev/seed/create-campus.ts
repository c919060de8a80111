import { SimpleFaker } from '@faker-js/faker';
import type { CalendarDate } from '@foyer/core';
import { BEDS, type Campus, type RosterEntry } from './campus';
import { createCardNumber } from './card-number';
import { FIXTURE_RESIDENTS } from './fixture-residents';
import { BUILDINGS, FIXTURE_ROOMS } from './fixture-rooms';
import { generateName } from './generate-name';
import { generateRooms } from './generate-rooms';
import {
  createResident,
  type BookingTemplate,
  type ResidentTemplate,
} from './resident-template';

// Fixtures use the entry IDs and student numbers below these.
const FIRST_ENTRY_ID = 1000;
const FIRST_STUDENT_NUMBER = 1_204_000;

const STUDENT_NUMBER_STEP = 37;
const PHOTO_PROBABILITY = 0.95;
const CONFIDENTIAL_PROBABILITY = 0.01;
const RESTRICTED_PROBABILITY = 0.02;

const WEIGHTED_STATUSES = [
  { weight: 92, value: 'Current' },
  { weight: 4, value: 'CheckedOut' },
  { weight: 3, value: 'Tentative' },
  { weight: 1, value: 'Cancelled' },
] as const;

interface CampusOptions {
  seed?: number;
  /** Includes the fixture residents, who are always present. */
  residentCount?: number;
  today: CalendarDate;
}

function generateTemplate(
  faker: SimpleFaker,
  booking: BookingTemplate,
  index: number,
): ResidentTemplate {
  const { datatype, helpers } = faker;
  const sex = datatype.boolean() ? 'female' : 'male';
  const studentNumber = String(
    FIRST_STUDENT_NUMBER + index * STUDENT_NUMBER_STEP,
  );
  return {
    entryId: String(FIRST_ENTRY_ID + index),
    studentNumber,
    cardNumber: createCardNumber(studentNumber),
    age: faker.number.int({ min: 17, max: 25 }),
    status: helpers.weightedArrayElement(WEIGHTED_STATUSES),
    portraitStyle: datatype.boolean(PHOTO_PROBABILITY) ? sex : undefined,
    isConfidential: datatype.boolean(CONFIDENTIAL_PROBABILITY),
    isRestricted: datatype.boolean(RESTRICTED_PROBABILITY),
    bookings: [booking],
    ...generateName(faker, sex),
  };
}

/** Equal options give an equal campus. */
export function createCampus({
  seed = 1,
  residentCount = 5000,
  today,
}: CampusOptions): Campus {
  const faker = new SimpleFaker({ seed });
  const fixtures = Object.values(FIXTURE_RESIDENTS);
  const generatedCount = Math.max(residentCount - fixtures.length, 0);
  const generatedRooms = generateRooms(Math.ceil(generatedCount / BEDS.length));
  const generatedTemplates = generatedRooms
    .flatMap(room => BEDS.map(bed => ({ room, bed })))
    .slice(0, generatedCount)
    .map((booking, index) => generateTemplate(faker, booking, index));
  return {
    buildings: Object.values(BUILDINGS),
    rooms: [...Object.values(FIXTURE_ROOMS), ...generatedRooms],
    residents: [...fixtures, ...generatedTemplates].map(template =>
      createResident(template, today),
    ),
  };
}

/** Every resident of `roster` is Current and has no room. */
export function createCampusFromRoster(roster: RosterEntry[]): Campus {
  return {
    buildings: [],
    rooms: [],
    residents: roster.map(entry => ({
      status: 'Current',
      bookings: [],
      ...entry,
    })),
  };
}
