export const TODAY = '2027-01-08';

export const oakAssignment = {
  buildingId: 'oak',
  buildingName: 'Oak Hall',
  roomId: 'oak-214',
  roomName: '214',
  startDate: '2026-08-20',
  endDate: '2027-05-15',
};

export const birchAssignment = {
  ...oakAssignment,
  buildingId: 'birch',
  buildingName: 'Birch House',
  roomId: 'birch-214',
  startDate: TODAY,
};

export const endedAssignment = { ...oakAssignment, endDate: '2027-01-07' };
export const upcomingAssignment = { ...oakAssignment, startDate: '2027-01-09' };

export function createResident(status, assignments) {
  return { entryId: 'e81', status, assignments };
}
