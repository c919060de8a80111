import {
  isAssignmentActive,
  type CalendarDate,
  type RoomAssignment,
} from '@foyer/core';
import { isBookingOpen } from '../open-booking';
import type { Criteria } from './select-body';
import type { StarRezClient } from './starrez-client';
import { createIdCriteria } from './starrez-criteria';
import {
  bedTable,
  bookingTable,
  buildingTable,
  roomTable,
  type Table,
  type TableRow,
} from './starrez-tables';

type BookingRow = TableRow<typeof bookingTable>;

interface LocationRows {
  beds: TableRow<typeof bedTable>[];
  rooms: TableRow<typeof roomTable>[];
  buildings: TableRow<typeof buildingTable>[];
}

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

/** StarRez has no bed label field: a bed is named like `OAKH-214-A`, or like its room. */
function getBedLabel(bedName: string | undefined, roomName: string) {
  const label = bedName?.split('-').at(-1);
  return label && label !== roomName.split('-').at(-1) ? label : null;
}

/** Returns undefined when the user may not read the bed, room or building. */
function mapAssignment(
  booking: BookingRow,
  { beds, rooms, buildings }: LocationRows,
): RoomAssignment | undefined {
  const bed = beds.find(row => row.RoomSpaceID === booking.RoomSpaceID);
  const room = rooms.find(row => row.RoomBaseID === bed?.RoomBaseID);
  const building = buildings.find(
    row => row.RoomLocationID === booking.RoomLocationID,
  );
  if (!bed || !room || !building) {
    return undefined;
  }
  return {
    buildingId: String(building.RoomLocationID),
    buildingName: building.Description,
    roomId: String(room.RoomBaseID),
    roomName: room.Description,
    bed: getBedLabel(bed.Description, room.Description),
    startDate: booking.CheckInDate,
    endDate: booking.CheckOutDate,
  };
}

/** Returns undefined rather than imply "no current room" when a room is unreadable. */
function mapAssignments(
  bookings: BookingRow[],
  locations: LocationRows,
  today: CalendarDate,
): RoomAssignment[] | undefined {
  const assignments = bookings.flatMap(
    booking => mapAssignment(booking, locations) ?? [],
  );
  const isComplete = assignments.length === bookings.length;
  const hasActiveAssignment = assignments.some(assignment =>
    isAssignmentActive(assignment, today),
  );
  return isComplete || hasActiveAssignment ? assignments : undefined;
}

/** Makes four selects, however many `entryIds` there are. */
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
