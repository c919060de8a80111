import {
  findRoomAssignment,
  getDisplayName,
  isRoomOccupant,
  sortByName,
  type CalendarDate,
} from '@foyer/core';
import type { HousingResident } from '../housing/housing-adapter';
import { ApiError } from '../http/api-error';

/** Returns the `residents` who occupy `roomId` on `today`, sorted by bed, then by name. */
export function selectOccupants(
  residents: HousingResident[],
  roomId: string,
  today: CalendarDate,
): HousingResident[] {
  // Without dates, an occupied room would be reported as empty.
  if (residents.some(({ assignments }) => !assignments)) {
    throw new ApiError('forbidden', 'Room assignments are withheld');
  }

  function createSortKey(resident: HousingResident): string {
    const bed = findRoomAssignment(resident, roomId, today)?.bed;
    return [bed, getDisplayName(resident)].join(' ');
  }

  const entries = residents
    .filter(resident => isRoomOccupant(resident, roomId, today))
    .map(resident => ({ resident, name: createSortKey(resident) }));
  return sortByName(entries).map(({ resident }) => resident);
}
