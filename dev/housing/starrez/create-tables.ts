import type { Building, ResidentStatus, Room } from '@foyer/core';
import {
  BEDS,
  type Booking,
  type Campus,
  type CampusResident,
} from '../../seed/campus';
import type { StarRezBehavior } from './behavior';
import { Table, type Row } from './table';

const STATUS_NAMES: Record<ResidentStatus, string> = {
  Current: 'InRoom',
  Tentative: 'Reserved',
  Cancelled: 'Cancelled',
  CheckedOut: 'History',
  Unknown: 'Application',
};

const NULL_DATES = {
  empty: '',
  null: null,
  absent: undefined,
  sentinel: '1900-01-01T00:00:00',
};

function formatTimestamp(date: string): string {
  return `${date}T00:00:00`;
}

function getBedId(roomId: string, bed: Booking['bed']): number {
  return Number(roomId) * BEDS.length + BEDS.indexOf(bed);
}

function createEntryRow(
  resident: CampusResident,
  { nullDate }: StarRezBehavior,
): Row {
  const { studentNumber, dateOfBirth } = resident;
  return {
    resident,
    values: {
      EntryID: Number(resident.entryId),
      EntryStatusEnum: STATUS_NAMES[resident.status],
      ID1: studentNumber,
      ID2: resident.cardNumber ?? '',
      // Some tenants store the number with a prefix, or as an integer.
      ID3: `S${studentNumber}`,
      ID4: Number(studentNumber),
      ID5: 0,
      NameFirst: resident.firstName,
      NamePreferred: resident.preferredName ?? '',
      NameLast: resident.lastName,
      DOB: dateOfBirth ? formatTimestamp(dateOfBirth) : NULL_DATES[nullDate],
      DirectoryFlagPrivacy: resident.isConfidential ?? false,
      Testing: false,
      // A sensitive field that the adapter's allowlist must drop.
      PinNumber: 4821,
    },
  };
}

function createBookingRows(resident: CampusResident): Row[] {
  return resident.bookings.map((booking, index) => ({
    resident,
    values: {
      BookingID: Number(`${resident.entryId}${index}`),
      EntryID: Number(resident.entryId),
      RoomSpaceID: getBedId(booking.roomId, booking.bed),
      RoomLocationID: Number(booking.buildingId),
      EntryStatusEnum: STATUS_NAMES[booking.status],
      CheckInDate: formatTimestamp(booking.startDate),
      CheckOutDate: formatTimestamp(booking.endDate),
    },
  }));
}

function createBedRows(room: Room): Row[] {
  return BEDS.map(bed => ({
    values: {
      RoomSpaceID: getBedId(room.id, bed),
      RoomBaseID: Number(room.id),
      Description: `HALL${room.buildingId}-${room.name}-${bed}`,
    },
  }));
}

function createRoomRow({ id, buildingId, name }: Room): Row {
  return {
    values: {
      RoomBaseID: Number(id),
      RoomLocationID: Number(buildingId),
      Description: name,
    },
  };
}

function createBuildingRow({ id, name }: Building): Row {
  return {
    values: {
      RoomLocationID: Number(id),
      Description: name,
      NonResidential: false,
    },
  };
}

export function createTables(
  { buildings, rooms, residents }: Campus,
  behavior: StarRezBehavior,
): Table[] {
  const entryRows = residents.map(resident =>
    createEntryRow(resident, behavior),
  );
  const placeholder = { id: '0', name: '(Please Select Location)' };
  return [
    new Table('Entry', entryRows),
    new Table('Booking', residents.flatMap(createBookingRows)),
    new Table('RoomSpace', rooms.flatMap(createBedRows)),
    new Table('RoomBase', rooms.map(createRoomRow)),
    new Table(
      'RoomLocation',
      [placeholder, ...buildings].map(createBuildingRow),
    ),
  ];
}
