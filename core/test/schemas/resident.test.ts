import { residentSchema } from '@foyer/core';

const resident = {
  entryId: 'e81',
  studentNumber: '0012345',
  firstName: 'William',
  preferredName: 'Bill',
  lastName: 'Ortiz',
  dateOfBirth: '2004-03-09',
  photoUrl: 'https://api.example.edu/photos/e81',
  status: 'Current',
  assignments: [
    {
      buildingId: 'b2',
      buildingName: 'Oak Hall',
      roomId: 'r214',
      roomName: '214',
      bed: 'A',
      startDate: '2024-08-20',
      endDate: null,
    },
  ],
  isConfidential: true,
};

test('keeps every field of a complete resident', () => {
  expect(residentSchema.parse(resident)).toEqual(resident);
});

test('leaves withheld fields absent', () => {
  expect(residentSchema.parse({ entryId: 'e81' })).toStrictEqual({
    entryId: 'e81',
  });
});

test('parses an unrecognized status as Unknown', () => {
  const { status } = residentSchema.parse({ ...resident, status: 'Held' });

  expect(status).toBe('Unknown');
});

test('strips undeclared fields', () => {
  const input = { ...resident, medicalNotes: 'Asthma' };

  expect(residentSchema.parse(input)).toEqual(resident);
});

test.each([
  ['entryId', undefined],
  ['entryId', ''],
  ['studentNumber', 12345],
  ['dateOfBirth', '2004-03-09T00:00:00Z'],
  ['dateOfBirth', '2005-02-29'],
  ['assignments', [{ roomId: 'r214' }]],
])('rejects %s %j', (field, value) => {
  const result = residentSchema.safeParse({ ...resident, [field]: value });

  expect(result.success).toBe(false);
});
