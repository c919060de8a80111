import { getResidencyStatus } from '@foyer/core';
import {
  birchAssignment,
  createResident,
  endedAssignment,
  oakAssignment,
  TODAY,
  upcomingAssignment,
} from './fixtures';

test.each([
  ['inAssignedBuilding', 'Current', 'oak', oakAssignment],
  ['inOtherBuilding', 'Current', 'birch', oakAssignment],
  ['inResidence', 'Current', null, oakAssignment],
  ['notCheckedIn', 'Tentative', 'oak', oakAssignment],
  ['notCheckedIn', 'Tentative', null, oakAssignment],
  ['upcoming', 'Tentative', 'oak', upcomingAssignment],
  ['upcoming', 'Current', 'oak', upcomingAssignment],
])(
  'returns %s for status %s and assignedBuildingId %s',
  (kind, status, assignedBuildingId, assignment) => {
    const resident = createResident(status, [assignment]);

    const residency = getResidencyStatus(resident, assignedBuildingId, TODAY);

    expect(residency).toEqual({ kind, assignment });
  },
);

test.each([
  ['noCurrentRoom', 'Current', 'no', []],
  ['noCurrentRoom', 'Current', 'ended', [endedAssignment]],
  ['checkedOut', 'CheckedOut', 'active', [oakAssignment]],
  ['cancelled', 'Cancelled', 'active', [oakAssignment]],
  ['undetermined', 'Unknown', 'active', [oakAssignment]],
  ['undetermined', undefined, 'active', [oakAssignment]],
  ['undetermined', 'Current', 'withheld', undefined],
])(
  'returns %s for status %s with %s assignments',
  (kind, status, _description, assignments) => {
    const resident = createResident(status, assignments);

    expect(getResidencyStatus(resident, 'oak', TODAY)).toEqual({ kind });
  },
);

test('prefers the assigned building when two assignments are active', () => {
  const resident = createResident('Current', [birchAssignment, oakAssignment]);

  expect(getResidencyStatus(resident, 'oak', TODAY)).toEqual({
    kind: 'inAssignedBuilding',
    assignment: oakAssignment,
  });
});

test('returns inOtherBuilding on the day before a move into the assigned building', () => {
  const resident = createResident('Current', [
    upcomingAssignment,
    birchAssignment,
  ]);

  expect(getResidencyStatus(resident, 'oak', TODAY)).toEqual({
    kind: 'inOtherBuilding',
    assignment: birchAssignment,
  });
});

test.each([
  ['inOtherBuilding', [birchAssignment]],
  ['notCheckedIn', []],
])(
  'returns %s for a Current resident whose room in the assigned building is tentative',
  (expectedKind, otherAssignments) => {
    const resident = createResident('Current', [
      { ...oakAssignment, isTentative: true },
      ...otherAssignments,
    ]);

    expect(getResidencyStatus(resident, 'oak', TODAY).kind).toBe(expectedKind);
  },
);
