import { z } from 'zod';

export const calendarDateSchema = z.iso.date();

/**
 * A `YYYY-MM-DD` string. These compare correctly with `<`. Never pass one to
 * `new Date`, which parses it as UTC and shifts the day in most time zones.
 */
export type CalendarDate = z.infer<typeof calendarDateSchema>;
