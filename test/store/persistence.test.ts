import { scansRemoved } from '../../src/redux/slices/scans-slice';
import { settingsChanged } from '../../src/redux/slices/settings-slice';
import { retryLookup } from '../../src/redux/thunks/lookups';
import { toggleScanFlag } from '../../src/redux/thunks/recent-scans';
import { SCHEMA_VERSION } from '../../src/services/storage/stored-schemas';
import { assistant, UNKNOWN_NUMBER } from '../support/fixtures';
import { advanceTime, startSignedInApp } from './store-harness';

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

describe('a restart', () => {
  test('restores the session, settings and scans', async () => {
    await app.dispatch(settingsChanged({ theme: 'Dark' }));
    await app.scanCard();
    await advanceTime(1_000);
    await app.scanCard(UNKNOWN_NUMBER);
    await app.dispatch(toggleScanFlag(app.records[1]));
    const { session, settings, scans } = app.state;

    await app.restartApp();

    expect(app.state).toMatchObject({ session, settings, scans });
  });

  test('runs the job of a request that was interrupted', async () => {
    app.api.failure = 'timeout';
    await app.scanCard();
    app.api.failure = null;

    await app.restartApp();

    expect(app.storedRecords).toMatchObject([{ state: 'Resolved' }]);
  });

  test('keeps the count of failed attempts', async () => {
    app.api.failure = 'server';
    await app.scanCard();
    await advanceTime(35_000);

    await app.restartApp();

    expect(app.records).toMatchObject([{ job: { attempts: 2 } }]);
  });

  test('is signed out when storage is empty, as after a backup without its key', async () => {
    await app.scanCard();
    app.storage.clearAll();

    await app.restartApp();

    expect(app.state).toMatchObject({
      device: { storageStatus: 'open' },
      session: null,
      scans: [],
    });
  });

  test('with an unreadable session shows no scans to the next user', async () => {
    await app.scanCard();
    app.storage.set('session', '{');

    await app.restartApp();
    await app.signIn(assistant);

    expect([...app.records, ...app.storedRecords]).toEqual([]);
  });

  test('reports storage of a newer schema version as unavailable', async () => {
    app.storage.set('schemaVersion', String(SCHEMA_VERSION + 1));

    await app.restartApp();

    expect(app.state.device.storageStatus).toBe('unavailable');
  });
});

test.each([
  ['flagging', toggleScanFlag],
  ['retrying', retryLookup],
])(
  '%s a record that was just deleted does not store it again',
  async (_description, createAction) => {
    app.api.failure = 'forbidden';
    await app.scanCard();
    const [record] = app.records;
    await app.dispatch(scansRemoved([record.id]));

    await app.dispatch(createAction(record));

    expect(app.storedRecords).toEqual([]);
  },
);

test('a failed write shows a toast and keeps the scan in memory', async () => {
  jest.spyOn(app.storage, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await app.scanCard();

  expect(app.state).toMatchObject({
    toast: { messageKey: 'saveFailed' },
    scans: [{ state: 'Resolved' }],
  });
});
