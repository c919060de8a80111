import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getToday } from '../../src/housing/today';

describe('getToday', () => {
  for (const [timeZone, timestamp, expected] of [
    ['UTC', '2027-01-01T02:00:00Z', '2027-01-01'],
    ['America/Chicago', '2027-01-01T02:00:00Z', '2026-12-31'],
    ['Pacific/Auckland', '2027-03-08T12:00:00Z', '2027-03-09'],
  ]) {
    test(`returns ${expected} in ${timeZone} at ${timestamp}`, () => {
      assert.equal(getToday(timeZone, new Date(timestamp)), expected);
    });
  }
});
