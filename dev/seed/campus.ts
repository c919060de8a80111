import type {
  Building,
  CalendarDate,
  ResidentStatus,
  Room,
  RoomAssignment,
} from '@foyer/core';

export interface PersonName {
  firstName: string;
  preferredName?: string;
  lastName: string;
}

export interface RosterEntry extends PersonName {
  entryId: string;
  studentNumber: string;
}

export type Sex = 'female' | 'male';

export const BEDS = ['A', 'B'] as const;

export interface Booking extends RoomAssignment {
  bed: (typeof BEDS)[number];
  endDate: CalendarDate;
  status: ResidentStatus;
}

export interface CampusResident extends RosterEntry {
  cardNumber?: string;
  dateOfBirth?: CalendarDate;
  status: ResidentStatus;
  /** Absent when the resident has no photo. */
  portraitStyle?: Sex;
  isConfidential?: boolean;
  /** Denied to the `desk` test login. */
  isRestricted?: boolean;
  /** Includes cancelled and ended bookings, as housing systems do. */
  bookings: Booking[];
}

/** Seeded IDs are decimal strings, because StarRez accepts only integers. */
export interface Campus {
  buildings: Building[];
  rooms: Room[];
  residents: CampusResident[];
}
