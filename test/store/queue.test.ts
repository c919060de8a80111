import { millisecondsInHour } from 'date-fns/constants';
import { scansRemoved } from '../../src/redux/slices/scans-slice';
import {
  handleConnectivityChange,
  handleForegroundChange,
  restoreAndProcessQueue,
} from '../../src/redux/thunks/lifecycle';
import { retryLookup } from '../../src/redux/thunks/lookups';
import { ResidentApiError } from '../../src/services/api/resident-api';
import { NOW } from '../support/fixtures';
import { advanceTime, startSignedInApp } from './store-harness';

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

test('retries after 5 s, 30 s, 2 min, 10 min and 30 min', async () => {
  const delaysMs = [];
  let lastRequestTime = NOW;
  app.api.findResidentsByNumber.mockImplementation(async () => {
    delaysMs.push(Date.now() - lastRequestTime);
    lastRequestTime = Date.now();
    throw new ResidentApiError('server');
  });

  await app.scanCard();
  await advanceTime(2 * millisecondsInHour);

  expect(delaysMs).toEqual([0, 5_000, 30_000, 120_000, 600_000, 1_800_000]);
});

test('schedules the first attempt 5 s after a 10 s timeout', async () => {
  app.api.failure = 'timeout';

  await app.scanCard();
  await advanceTime(10_000);

  expect(app.storedRecords).toMatchObject([
    { job: { attempts: 0, nextAttemptAt: NOW + 15_000 } },
  ]);
});

describe('after a lookup fails with a 5xx', () => {
  beforeEach(async () => {
    app.api.failure = 'server';
    await app.scanCard();
  });

  test('the fifth failed attempt marks the scan Error', async () => {
    await advanceTime(millisecondsInHour);

    expect(app.storedRecords).toMatchObject([
      { state: 'Error', errorKind: 'attemptsExhausted' },
    ]);
  });

  test('Retry returns the Error record to Pending with no attempt used', async () => {
    await advanceTime(millisecondsInHour);

    await app.dispatch(retryLookup(app.records[0]));

    expect(app.storedRecords).toMatchObject([
      { state: 'Pending', scannedAt: NOW, job: { attempts: 0 } },
    ]);
  });

  test('a failed run before nextAttemptAt leaves the job unchanged', async () => {
    const initialRecords = app.storedRecords;
    await advanceTime(1_000);

    await app.dispatch(handleForegroundChange(true));

    expect(app.storedRecords).toEqual(initialRecords);
  });

  test('setting the clock back does not postpone the attempt', async () => {
    app.api.failure = null;

    jest.setSystemTime(NOW - millisecondsInHour);
    await advanceTime(5_000);

    expect(app.records).toMatchObject([{ state: 'Resolved' }]);
  });
});

describe('after an offline scan', () => {
  beforeEach(async () => {
    await app.setConnectivity(false);
    await app.scanCard();
  });

  test('a reconnect two hours later resolves it', async () => {
    await advanceTime(2 * millisecondsInHour);

    await app.setConnectivity(true);

    expect(app.storedRecords).toMatchObject([{ state: 'Resolved' }]);
  });

  test('a timer resolves it when no reconnect is reported', async () => {
    await advanceTime(millisecondsInHour);
    app.api.failure = null;

    await advanceTime(60_000);

    expect(app.records).toMatchObject([{ state: 'Resolved' }]);
  });

  test('a toast reports its result', async () => {
    await app.setConnectivity(true);

    expect(app.state.toast).toEqual({
      messageKey: 'lateResolved',
      studentNumber: '0012345',
    });
  });

  test('no toast reports a failed attempt', async () => {
    await advanceTime(60_000);

    expect(app.state.toast).toBeNull();
  });
});

describe('with three waiting jobs', () => {
  const studentNumbers = ['0000002', '0000003', '0000001'];

  beforeEach(async () => {
    await app.setConnectivity(false);
    for (const studentNumber of studentNumbers) {
      await app.scanCard(studentNumber);
    }
    app.api.failure = null;
    app.api.findResidentsByNumber.mockClear();
  });

  test.each([
    ['a reconnect', handleConnectivityChange(true)],
    ['a resume', handleForegroundChange(true)],
    ['the background task', restoreAndProcessQueue()],
  ])('%s runs them at once in creation order', async (_description, action) => {
    await app.dispatch(action);

    expect(app.requestedNumbers).toEqual(studentNumbers);
  });

  test('a job that is deleted during an earlier request is skipped', async () => {
    app.api.latencyMs = 1_000;
    await app.setConnectivity(true);

    await app.dispatch(scansRemoved([app.records[1].id]));
    await advanceTime(3_000);

    expect(app.requestedNumbers).toEqual(['0000002', '0000001']);
  });

  test('a failed job does not delay the others', async () => {
    app.api.findResidentsByNumber.mockRejectedValueOnce(
      new ResidentApiError('server'),
    );

    await app.setConnectivity(true);

    expect(app.requestedNumbers).toEqual(studentNumbers);
  });
});
