import type { Institution, Resident, RoomAssignment } from '@foyer/core';

/** 21:30 on 8 January 2027 in America/Chicago, the tests' time zone. */
export const NOW = Date.parse('2027-01-08T21:30:00-06:00');

export const alder: Institution = {
  id: 'alder',
  name: 'Alder University',
  signInUrl: 'https://foyer.example.edu/auth/authorize/alder',
  apiBaseUrl: 'https://foyer.example.edu',
  studentNumberPattern: '\\d{6,10}',
  nicknameSetEnabled: true,
  barcodeFormats: ['code-39', 'code-128', 'codabar'],
  ageThresholds: [18, 21],
};

export const director = { userId: 'director', userDisplayName: 'Maya Chen' };
export const assistant = {
  userId: 'assistant',
  userDisplayName: 'Jordan Okafor',
};

export const oakHall = { id: 'b2', name: 'Oak Hall' };
export const birchHouse = { id: 'b1', name: 'Birch House' };

export const oakHallRooms = ['213', '214', '215'].map(name => ({
  id: `r${name}`,
  buildingId: oakHall.id,
  name,
}));

export function createAssignment(overrides = {}): RoomAssignment {
  return {
    buildingId: oakHall.id,
    buildingName: oakHall.name,
    roomId: 'r214',
    roomName: '214',
    bed: 'A',
    startDate: '2026-08-20',
    endDate: '2027-05-15',
    ...overrides,
  };
}

export const williamOrtiz: Resident = {
  entryId: 'e81',
  studentNumber: '0012345',
  firstName: 'William',
  preferredName: 'Bill',
  lastName: 'Ortiz',
  dateOfBirth: '2007-03-09',
  photoUrl: 'https://foyer.example.edu/photos/e81',
  status: 'Current',
  assignments: [createAssignment()],
};

export const andreWallace: Resident = {
  entryId: 'e82',
  studentNumber: '0027710',
  firstName: 'Andre',
  lastName: 'Wallace',
  dateOfBirth: '2004-11-02',
  status: 'Current',
  assignments: [createAssignment({ bed: 'B' })],
};

export const kathrynAbara: Resident = {
  entryId: 'e83',
  studentNumber: '0031177',
  firstName: 'Kathryn',
  lastName: 'Abara',
  status: 'Current',
  assignments: [createAssignment({ roomId: 'r213', roomName: '213' })],
};

export const UNKNOWN_NUMBER = '0099120';

export const SHARED_NUMBER = '0045500';

export const residentsWithSharedNumber: Resident[] = [
  williamOrtiz,
  { ...andreWallace, studentNumber: SHARED_NUMBER },
  { ...kathrynAbara, studentNumber: SHARED_NUMBER },
];

/** Returns the settings that make `building` My building. */
export function createBuildingSettings(building) {
  return {
    assignedBuildingId: building.id,
    assignedBuildingName: building.name,
  };
}
