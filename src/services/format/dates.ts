import type { CalendarDate } from '@foyer/core';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Today in the phone's time zone. */
export function getToday(): CalendarDate {
  return formatISO(Date.now(), { representation: 'date' });
}

/** `parseISO` reads a date without a time as local midnight, so the day never shifts. */
export function formatCalendarDate(date: CalendarDate): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

export function formatDay(timestamp: number): string {
  return format(timestamp, 'EEEE, MMM d');
}

export function formatClockTime(
  timestamp: number,
  uses24HourClock: boolean,
): { time: string; period?: string } {
  return uses24HourClock
    ? { time: format(timestamp, 'HH:mm') }
    : { time: format(timestamp, 'h:mm'), period: format(timestamp, 'a') };
}
