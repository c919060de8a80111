import type { CalendarDate } from '@foyer/core';

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the calendar date of `now` in the IANA `timeZone`. */
export function getToday(timeZone: string, now = new Date()): CalendarDate {
  const [month, day, year] = getFormatter(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}
