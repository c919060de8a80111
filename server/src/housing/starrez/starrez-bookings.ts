import type { CalendarDate, RoomAssignment } from '@foyer/core';
import { isBookingOpen } from '../open-booking';
import {
  mapAssignments,
  type BookingRow,
  type LocationRows,
} from './map-assignments';
import type { Criteria } from './select-body';
import type { StarRezClient } from './starrez-client';
import { createIdCriteria } from './starrez-criteria';
import {
  bedTable,
  bookingTable,
  buildingTable,
  roomTable,
  type Table,
} from './starrez-tables';

/** Omits erased, cancelled and ended bookings, and those without a bed. */
export async function selectOpenBookings(
  client: StarRezClient,
  criteria: Criteria,
  today: CalendarDate,
): Promise<BookingRow[]> {
  const bookings = await client.selectAll(bookingTable, [
    criteria,
    {
      field: 'CheckOutDate',
      operator: 'GreaterThanOrEqualTo',
      value: `${today}T00:00:00`,
    },
  ]);
  return bookings.filter(
    ({ RoomSpaceID: bedId, EntryStatusEnum: status, CheckOutDate: endDate }) =>
      bedId !== 0 &&
      status !== 'Erased' &&
      isBookingOpen({ status, endDate }, today),
  );
}

async function selectByIds<Row>(
  client: StarRezClient,
  table: Table<Row>,
  ids: number[],
): Promise<Row[]> {
  return ids.length > 0
    ? client.selectAll(table, [createIdCriteria(table.idField, ids)])
    : [];
}

async function selectLocations(
  client: StarRezClient,
  bookings: BookingRow[],
): Promise<LocationRows> {
  const bedIds = bookings.map(booking => booking.RoomSpaceID);
  const buildingIds = bookings.map(booking => booking.RoomLocationID);
  const [beds, buildings] = await Promise.all([
    selectByIds(client, bedTable, bedIds),
    selectByIds(client, buildingTable, buildingIds),
  ]);
  const roomIds = beds.map(bed => bed.RoomBaseID);
  const rooms = await selectByIds(client, roomTable, roomIds);
  return { beds, rooms, buildings };
}

/** Makes at most four selects, however many `entryIds` there are. */
export async function selectAssignmentsByEntryId(
  client: StarRezClient,
  entryIds: number[],
  today: CalendarDate,
): Promise<Map<number, RoomAssignment[] | undefined>> {
  const criteria = createIdCriteria('EntryID', entryIds);
  const bookings = await selectOpenBookings(client, criteria, today);
  const locations = await selectLocations(client, bookings);
  return new Map(
    entryIds.map(entryId => {
      const entryBookings = bookings.filter(row => row.EntryID === entryId);
      return [entryId, mapAssignments(entryBookings, locations, today)];
    }),
  );
}
