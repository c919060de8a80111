import { settingsChanged } from '../../src/redux/slices/settings-slice';
import { signOut } from '../../src/redux/thunks/authentication';
import { toggleScanFlag } from '../../src/redux/thunks/recent-scans';
import {
  andreWallace,
  birchHouse,
  director,
  UNKNOWN_NUMBER,
  williamOrtiz,
} from '../support/fixtures';
import { startSignedInApp } from './store-harness';

let app;

beforeEach(async () => {
  app = await startSignedInApp();
  jest.spyOn(app.storage, 'set');

  await app.dispatch(
    settingsChanged({
      assignedBuildingId: birchHouse.id,
      assignedBuildingName: birchHouse.name,
    }),
  );
  await app.scanCard();
  await app.dispatch(toggleScanFlag(app.records[0]));
  await app.startQuery('searchResidentsByName', {
    name: 'Ortiz',
    variants: [],
  });
  await app.startQuery('listOccupants', 'r213');
  await app.setConnectivity(false);
  await app.scanCard(andreWallace.studentNumber);
  await app.setConnectivity(true);
  app.api.failure = 'server';
  await app.scanCard(UNKNOWN_NUMBER);
});

describe('after scans, a name search and a room lookup', () => {
  test('a Resolved record has only the number, name and ID of its resident', () => {
    const { id, scannedAt } = app.records.at(-1);

    expect(JSON.parse(app.storage.getString(`scan/${id}`))).toEqual({
      id,
      institutionId: 'alder',
      kind: 'ScanLookup',
      rawValue: 'A0012345',
      studentNumber: '0012345',
      scannedAt,
      flagged: true,
      state: 'Resolved',
      matchCount: 1,
      entryId: 'e81',
      residentName: 'Bill Ortiz',
    });
  });

  test.each([
    ['date of birth', /2007-03-09|2004-11-02/],
    ['room', /Oak Hall|r214|roomName/],
    ['status', /Current/],
    ['photo URL', /\/photos\//],
    ['legal first name', /William/],
    ['resident who was not scanned', /Abara/],
  ])('no %s was ever written to storage', (_description, pattern) => {
    expect(JSON.stringify(app.storage.set.mock.calls)).not.toMatch(pattern);
  });
});

describe('sign-out', () => {
  const privateValues = [
    'access-token',
    director.userDisplayName,
    birchHouse.name,
    williamOrtiz.studentNumber,
    williamOrtiz.lastName,
    andreWallace.studentNumber,
    UNKNOWN_NUMBER,
  ];

  function findPrivateValues(data) {
    return privateValues.filter(value => JSON.stringify(data).includes(value));
  }

  test.each([
    ['storage', () => [...app.storage.entries]],
    ['memory', () => app.state],
  ])(
    'removes every token, number and name from %s',
    async (_description, readData) => {
      const initialData = readData();

      await app.dispatch(signOut());

      expect(findPrivateValues(initialData)).toEqual(privateValues);
      expect(findPrivateValues(readData())).toEqual([]);
    },
  );

  test('clears the image cache', async () => {
    app.dependencies.clearImageCache.mockClear();

    await app.dispatch(signOut());

    expect(app.dependencies.clearImageCache).toHaveBeenCalled();
  });
});
