import { MAX_SESSION_LIFETIME_MS, type SessionResponse } from '@foyer/core';
import { millisecondsInHour } from 'date-fns/constants';

/** Allows for a clock that was set by hand in the wrong time zone. */
const CLOCK_TOLERANCE_MS = 12 * millisecondsInHour;

/** `expiresAt` comes from the backend's clock, so a phone that reads an earlier time is wrong. */
export function getEarliestSessionTime({ expiresAt }: SessionResponse): number {
  return Date.parse(expiresAt) - MAX_SESSION_LIFETIME_MS - CLOCK_TOLERANCE_MS;
}

export function isWithinSession(
  session: SessionResponse,
  now: number,
): boolean {
  return (
    getEarliestSessionTime(session) <= now &&
    now < Date.parse(session.expiresAt)
  );
}
