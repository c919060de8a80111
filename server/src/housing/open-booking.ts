import {
  isEndedStatus,
  type CalendarDate,
  type ResidentStatus,
} from '@foyer/core';

interface Booking {
  status?: ResidentStatus;
  endDate?: CalendarDate | null;
}

export function isBookingOpen(
  { status, endDate }: Booking,
  today: CalendarDate,
): boolean {
  return !isEndedStatus(status) && (!endDate || today <= endDate);
}
