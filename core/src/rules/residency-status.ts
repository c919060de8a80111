import type { CalendarDate } from '../schemas/calendar-date';
import type { Resident, RoomAssignment } from '../schemas/resident';
import { getActiveAssignments, getUpcomingAssignments } from './assignments';

export type ResidencyStatus =
  | {
      kind:
        | 'inAssignedBuilding'
        | 'inOtherBuilding'
        | 'inResidence'
        | 'notCheckedIn'
        | 'upcoming';
      assignment: RoomAssignment;
    }
  | { kind: 'noCurrentRoom' | 'checkedOut' | 'cancelled' | 'undetermined' };

/**
 * Classifies where `resident` lives on `today`, relative to the staff member's
 * `assignedBuildingId`. Returns `undetermined` when `status` or `assignments`
 * is withheld, or `status` is Unknown.
 */
export function getResidencyStatus(
  resident: Resident,
  assignedBuildingId: string | null,
  today: CalendarDate,
): ResidencyStatus {
  const { status = 'Unknown', assignments } = resident;
  if (status === 'Unknown' || !assignments) {
    return { kind: 'undetermined' };
  }
  if (status === 'CheckedOut') {
    return { kind: 'checkedOut' };
  }
  if (status === 'Cancelled') {
    return { kind: 'cancelled' };
  }

  const activeAssignments = getActiveAssignments(resident, today);
  const assignment =
    activeAssignments.find(
      ({ buildingId, isTentative }) =>
        buildingId === assignedBuildingId && !isTentative,
    ) ?? activeAssignments[0];
  if (!assignment) {
    const [nextAssignment] = getUpcomingAssignments(resident, today);
    return nextAssignment
      ? { kind: 'upcoming', assignment: nextAssignment }
      : { kind: 'noCurrentRoom' };
  }
  if (status === 'Tentative' || assignment.isTentative) {
    return { kind: 'notCheckedIn', assignment };
  }
  if (assignedBuildingId === null) {
    return { kind: 'inResidence', assignment };
  }
  return assignment.buildingId === assignedBuildingId
    ? { kind: 'inAssignedBuilding', assignment }
    : { kind: 'inOtherBuilding', assignment };
}
