import {
  residentStatusSchema,
  type CalendarDate,
  type ResidentStatus,
  type RoomAssignment,
} from '@foyer/core';
import type { HousingResident, NameCandidate } from '../housing-adapter';
import { isBookingOpen } from '../open-booking';
import type {
  RestAssignment,
  RestNameCandidate,
  RestResident,
} from './rest-schemas';

const statusSchema = residentStatusSchema.catch('Unknown');

function mapStatus(status?: string | null): ResidentStatus | undefined {
  return status ? statusSchema.parse(status) : undefined;
}

function mapAssignments(
  assignments: RestAssignment[],
  today: CalendarDate,
): RoomAssignment[] {
  return assignments
    .filter(({ status, endDate }) =>
      isBookingOpen({ status: mapStatus(status), endDate }, today),
    )
    .map(({ status, bed, endDate, ...assignment }) => ({
      ...assignment,
      bed: bed || null,
      endDate: endDate || null,
      ...(status === 'Tentative' && { isTentative: true }),
    }));
}

export function mapNameCandidate(candidate: RestNameCandidate): NameCandidate {
  return {
    entryId: candidate.entryId,
    firstName: candidate.firstName || undefined,
    preferredName: candidate.preferredName || undefined,
    lastName: candidate.lastName || undefined,
    status: mapStatus(candidate.status),
  };
}

export function mapResident(
  resident: RestResident,
  today: CalendarDate,
): HousingResident {
  return {
    ...mapNameCandidate(resident),
    studentNumber: resident.studentNumber || undefined,
    dateOfBirth: resident.dateOfBirth || undefined,
    hasPhoto: resident.hasPhoto ?? false,
    isConfidential: resident.isConfidential ?? undefined,
    assignments: resident.assignments
      ? mapAssignments(resident.assignments, today)
      : undefined,
  };
}
