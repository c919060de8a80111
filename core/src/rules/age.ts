import type { CalendarDate } from '../schemas/calendar-date';

/** Full years. A 29 February birthday increments on 1 March in common years. */
export function calculateAge(
  dateOfBirth: CalendarDate,
  today: CalendarDate,
): number {
  const yearCount = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dateOfBirth.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

/** Returns the lowest of `ageThresholds` that `age` is under, or null. */
export function findAgeThreshold(
  age: number,
  ageThresholds: number[],
): number | null {
  const unreachedThresholds = ageThresholds.filter(
    threshold => age < threshold,
  );
  return unreachedThresholds.length > 0
    ? Math.min(...unreachedThresholds)
    : null;
}
