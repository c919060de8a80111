import {
  getActiveAssignments,
  getDisplayName,
  getUpcomingAssignments,
  type CalendarDate,
  type Resident,
  type RoomAssignment,
} from '@foyer/core';
import type { TFunction } from 'i18next';
import { formatCalendarDate } from '../services/format/dates';

const NO_BREAK_SPACE = '\u00A0';

export function joinDetails(
  ...details: (string | false | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}

export function formatResidentName(t: TFunction, resident: Resident): string {
  return getDisplayName(resident) ?? t('resident.unnamed');
}

/** A `roomName` that starts with a word, such as "Suite 4", needs no "Room" before it. */
export function formatRoom(t: TFunction, roomName: string): string {
  return /^[A-Z][a-z]{2}/.test(roomName)
    ? roomName
    : t('rooms.room', { name: roomName });
}

export function formatBed(
  t: TFunction,
  { bed }: RoomAssignment,
): string | undefined {
  return bed ? t('rooms.bed', { name: bed }) : undefined;
}

export function formatLocation({
  buildingName,
  roomName,
}: RoomAssignment): string {
  return `${buildingName} ${roomName}`;
}

export function formatDateRange(
  t: TFunction,
  { startDate, endDate }: RoomAssignment,
): string {
  const start = formatCalendarDate(startDate);
  return endDate
    ? t('resident.dateRange', {
        start,
        end: formatCalendarDate(endDate).replaceAll(' ', NO_BREAK_SPACE),
      })
    : t('resident.openDateRange', { start });
}

/** Returns undefined when assignments are withheld, which is not the same as having no room. */
export function formatCurrentLocation(
  t: TFunction,
  resident: Resident,
  today: CalendarDate,
): string | undefined {
  const [activeAssignment] = getActiveAssignments(resident, today);
  if (activeAssignment) {
    return formatLocation(activeAssignment);
  }
  const [nextAssignment] = getUpcomingAssignments(resident, today);
  if (nextAssignment) {
    return t('residency.upcoming', {
      date: formatCalendarDate(nextAssignment.startDate),
    });
  }
  return resident.assignments && t('residency.noCurrentRoom');
}
