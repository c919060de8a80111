import { backendQueries } from '../../src/redux/backend-queries';
import { scansRemoved } from '../../src/redux/slices/scans-slice';
import { signOut } from '../../src/redux/thunks/authentication';
import {
  clearScans,
  toggleScanFlag,
} from '../../src/redux/thunks/recent-scans';
import {
  andreWallace,
  residentsWithSharedNumber,
  SHARED_NUMBER,
  UNKNOWN_NUMBER,
  williamOrtiz,
} from '../support/fixtures';
import { advanceTime, startSignedInApp } from './store-harness';

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

test('stores the record and its job before the request is sent', async () => {
  let recordsAtRequest;
  app.api.findResidentsByNumber.mockImplementation(async () => {
    recordsAtRequest = app.storedRecords;
    return [];
  });

  await app.scanCard();

  expect(recordsAtRequest).toMatchObject([
    { studentNumber: '0012345', state: 'Pending', job: { attempts: 0 } },
  ]);
});

test('marks the scan Resolved with the preferred name of its one match', async () => {
  await app.scanCard();

  expect(app.storedRecords).toMatchObject([
    { state: 'Resolved', entryId: 'e81', residentName: 'Bill Ortiz' },
  ]);
});

test('caches the match for Resident detail', async () => {
  await app.scanCard();

  const { data } = await app.startQuery('getResident', 'e81');

  expect(data).toEqual(williamOrtiz);
  expect(app.api.getResident).not.toHaveBeenCalled();
});

test('replaces the cached resident on every scan', async () => {
  await app.scanCard();
  app.api.residents = [{ ...williamOrtiz, status: 'CheckedOut' }];

  await app.scanCard();

  const selectResident = backendQueries.endpoints.getResident.select('e81');
  expect(selectResident(app.state).data.status).toBe('CheckedOut');
});

test('marks the scan Resolved without an entryId when several residents match', async () => {
  app.api.residents = residentsWithSharedNumber;

  await app.scanCard(SHARED_NUMBER);

  expect(app.storedRecords).toMatchObject([
    { state: 'Resolved', matchCount: 2 },
  ]);
  expect(app.storedRecords[0]).not.toHaveProperty('entryId');
});

test('marks the scan NotFound when the lookup returns no residents', async () => {
  await app.scanCard(UNKNOWN_NUMBER);

  expect(app.storedRecords).toMatchObject([{ state: 'NotFound' }]);
});

test('marks the scan Error without a retry on a 403', async () => {
  app.api.failure = 'forbidden';

  await app.scanCard();
  await advanceTime(60_000);

  expect(app.storedRecords).toMatchObject([
    { state: 'Error', errorKind: 'forbidden' },
  ]);
  expect(app.requestedNumbers).toHaveLength(1);
});

test.each(['invalidResponse', 'notFound', 'rateLimited', 'server', 'network'])(
  'keeps the scan Pending and the session active after error kind %s',
  async kind => {
    app.api.failure = kind;

    await app.scanCard();

    expect(app.storedRecords).toMatchObject([{ state: 'Pending' }]);
    expect(app.state.session.isExpired).toBe(false);
  },
);

test('sends the lookup although connectivity is reported as offline', async () => {
  await app.setConnectivity(false);
  app.api.failure = null;

  await app.scanCard();

  expect(app.records).toMatchObject([{ state: 'Resolved' }]);
});

describe('while a response is in flight', () => {
  const LATENCY_MS = 8_000;

  beforeEach(async () => {
    app.api.latencyMs = LATENCY_MS;
    await app.scanCard();
    app.api.latencyMs = 0;
  });

  test('the next scan is not blocked', async () => {
    await app.scanCard(andreWallace.studentNumber);

    expect(app.records).toMatchObject([
      { residentName: 'Andre Wallace' },
      { state: 'Pending' },
    ]);
  });

  test('a reconnect does not send the request again', async () => {
    await app.setConnectivity(true);
    await advanceTime(LATENCY_MS);

    expect(app.requestedNumbers).toHaveLength(1);
  });

  test('a new flag is kept when the response arrives', async () => {
    await app.dispatch(toggleScanFlag(app.records[0]));
    await advanceTime(LATENCY_MS);

    expect(app.storedRecords).toMatchObject([
      { state: 'Resolved', flagged: true },
    ]);
  });

  test.each([
    ['delete', () => scansRemoved([app.records[0].id])],
    ['Clear all', clearScans],
    ['sign-out', signOut],
  ])('%s discards the response', async (_description, createAction) => {
    await app.dispatch(createAction());
    await advanceTime(LATENCY_MS);

    expect(app.storedRecords).toEqual([]);
    expect(JSON.stringify(app.state)).not.toContain('0012345');
  });
});
