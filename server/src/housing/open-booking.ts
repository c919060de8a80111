import type { CalendarDate, ResidentStatus } from '@foyer/core';

interface Booking {
  status?: ResidentStatus;
  endDate?: CalendarDate | null;
}

/** Checks `status` too, because a cancelled or vacated booking keeps its dates. */
export function isBookingOpen(
  { status, endDate }: Booking,
  today: CalendarDate,
): boolean {
  return (
    status !== 'Cancelled' &&
    status !== 'CheckedOut' &&
    (!endDate || today <= endDate)
  );
}
