import type { CalendarDate, ResidentStatus, Room } from '@foyer/core';
import type { Booking, CampusResident } from './campus';
import { BUILDINGS } from './fixture-rooms';

/** Days from today. */
const TERM_OFFSETS = {
  past: { start: -400, end: -160 },
  current: { start: -141, end: 127 },
  upcoming: { start: 128, end: 220 },
};

/** Leaves two months before any seeded age changes. */
const MAX_DAYS_SINCE_BIRTHDAY = 300;

/** The distance between the birthdays of consecutive entry IDs. */
const BIRTHDAY_STEP_DAYS = 97;

export interface BookingTemplate {
  room: Room;
  bed: Booking['bed'];
  /** Defaults to `current`. */
  term?: keyof typeof TERM_OFFSETS;
  /** Defaults to the resident's status. */
  status?: ResidentStatus;
}

/** A resident whose dates are relative to today. */
export interface ResidentTemplate extends Omit<
  CampusResident,
  'dateOfBirth' | 'bookings'
> {
  cardNumber: string;
  /** Absent when the housing system has no date of birth. */
  age?: number;
  bookings: BookingTemplate[];
}

const buildingNamesById = new Map(
  Object.values(BUILDINGS).map(({ id, name }) => [id, name]),
);

function shiftDate(date: CalendarDate, { years = 0, days = 0 }): CalendarDate {
  const timestamp = Date.UTC(
    Number(date.slice(0, 4)) + years,
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)) + days,
  );
  return new Date(timestamp).toISOString().slice(0, 10);
}

function createBooking(
  { room, bed, term = 'current', status }: BookingTemplate,
  residentStatus: ResidentStatus,
  today: CalendarDate,
): Booking {
  return {
    buildingId: room.buildingId,
    buildingName: buildingNamesById.get(room.buildingId) ?? '',
    roomId: room.id,
    roomName: room.name,
    bed,
    startDate: shiftDate(today, { days: TERM_OFFSETS[term].start }),
    endDate: shiftDate(today, { days: TERM_OFFSETS[term].end }),
    status: status ?? residentStatus,
  };
}

export function createResident(
  template: ResidentTemplate,
  today: CalendarDate,
): CampusResident {
  const { entryId, age, status, bookings } = template;
  const daysSinceBirthday =
    1 + ((Number(entryId) * BIRTHDAY_STEP_DAYS) % MAX_DAYS_SINCE_BIRTHDAY);
  return {
    dateOfBirth: age
      ? shiftDate(today, { years: -age, days: -daysSinceBirthday })
      : undefined,
    ...template,
    bookings: bookings.map(booking => createBooking(booking, status, today)),
  };
}
