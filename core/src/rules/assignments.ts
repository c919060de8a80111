import type { CalendarDate } from '../schemas/calendar-date';
import type {
  Resident,
  ResidentStatus,
  RoomAssignment,
} from '../schemas/resident';

export function isAssignmentActive(
  { startDate, endDate }: RoomAssignment,
  today: CalendarDate,
): boolean {
  return startDate <= today && (!endDate || today <= endDate);
}

/** Housing systems keep the booking dates after a check-out or a cancellation. */
export function isEndedStatus(status: ResidentStatus | undefined): boolean {
  return status === 'CheckedOut' || status === 'Cancelled';
}

function getValidAssignments({ status, assignments = [] }: Resident) {
  return isEndedStatus(status) ? [] : assignments;
}

/** Checked-in rooms first, then the latest start: on the day of a room change, the new room leads. */
export function getActiveAssignments(
  resident: Resident,
  today: CalendarDate,
): RoomAssignment[] {
  return getValidAssignments(resident)
    .filter(assignment => isAssignmentActive(assignment, today))
    .sort(
      (left, right) =>
        Number(left.isTentative ?? false) -
          Number(right.isTentative ?? false) ||
        right.startDate.localeCompare(left.startDate),
    );
}

/** Earliest start first. */
export function getUpcomingAssignments(
  resident: Resident,
  today: CalendarDate,
): RoomAssignment[] {
  return getValidAssignments(resident)
    .filter(assignment => assignment.startDate > today)
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
}

export function findRoomAssignment(
  resident: Resident,
  roomId: string,
  today: CalendarDate,
): RoomAssignment | undefined {
  return getActiveAssignments(resident, today).find(
    assignment => assignment.roomId === roomId,
  );
}

export function isRoomOccupant(
  resident: Resident,
  roomId: string,
  today: CalendarDate,
): boolean {
  return findRoomAssignment(resident, roomId, today) !== undefined;
}
