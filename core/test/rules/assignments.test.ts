import {
  getActiveAssignments,
  getUpcomingAssignments,
  isAssignmentActive,
  isRoomOccupant,
} from '@foyer/core';
import {
  birchAssignment,
  createResident,
  endedAssignment,
  oakAssignment,
  TODAY,
  upcomingAssignment,
} from './fixtures';

describe(`isAssignmentActive on ${TODAY}`, () => {
  test.each([
    [TODAY, TODAY, true],
    ['2026-08-20', null, true],
    ['2026-08-20', undefined, true],
    ['2026-08-20', '2027-01-07', false],
    ['2027-01-09', '2027-05-15', false],
    ['2027-01-09', null, false],
  ])('from %s to %s is %s', (startDate, endDate, expected) => {
    expect(isAssignmentActive({ startDate, endDate }, TODAY)).toBe(expected);
  });
});

test('getActiveAssignments lists the new room first on the day of a room change', () => {
  const resident = createResident('Current', [
    endedAssignment,
    oakAssignment,
    birchAssignment,
    upcomingAssignment,
  ]);

  expect(getActiveAssignments(resident, TODAY)).toEqual([
    birchAssignment,
    oakAssignment,
  ]);
});

test('getUpcomingAssignments lists the earliest start first', () => {
  const laterAssignment = { ...birchAssignment, startDate: '2027-03-01' };
  const resident = createResident('Current', [
    laterAssignment,
    birchAssignment,
    upcomingAssignment,
  ]);

  expect(getUpcomingAssignments(resident, TODAY)).toEqual([
    upcomingAssignment,
    laterAssignment,
  ]);
});

describe('isRoomOccupant', () => {
  test.each([
    ['Current', true],
    ['Tentative', true],
    [undefined, true],
    ['CheckedOut', false],
    ['Cancelled', false],
  ])('with status %s and dates that cover today is %s', (status, expected) => {
    const resident = createResident(status, [oakAssignment]);

    expect(isRoomOccupant(resident, 'oak-214', TODAY)).toBe(expected);
  });

  test.each([
    ['in another room', [birchAssignment]],
    ['ended', [endedAssignment]],
    ['upcoming', [upcomingAssignment]],
    ['withheld', undefined],
  ])('is false when the assignment is %s', (_description, assignments) => {
    const resident = createResident('Current', assignments);

    expect(isRoomOccupant(resident, 'oak-214', TODAY)).toBe(false);
  });
});
