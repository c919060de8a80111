import {
  isAssignmentActive,
  type CalendarDate,
  type RoomAssignment,
} from '@foyer/core';
import type {
  bedTable,
  bookingTable,
  buildingTable,
  roomTable,
  TableRow,
} from './starrez-tables';

export type BookingRow = TableRow<typeof bookingTable>;

export interface LocationRows {
  beds: TableRow<typeof bedTable>[];
  rooms: TableRow<typeof roomTable>[];
  buildings: TableRow<typeof buildingTable>[];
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
    ...(booking.EntryStatusEnum === 'Tentative' && { isTentative: true }),
  };
}

/** Returns undefined rather than imply "no current room" when a room is unreadable. */
export function mapAssignments(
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
