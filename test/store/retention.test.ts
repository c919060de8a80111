import { millisecondsInDay } from 'date-fns/constants';
import { restoreAndProcessQueue } from '../../src/redux/thunks/lifecycle';
import {
  changeRetention,
  toggleScanFlag,
} from '../../src/redux/thunks/recent-scans';
import { NOW, UNKNOWN_NUMBER } from '../support/fixtures';
import { advanceTime, startSignedInApp } from './store-harness';

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

test('retention is 7 days by default', () => {
  expect(app.state.settings.retentionDays).toBe(7);
});

describe.each([1, 7, 30])('with retentionDays %i', retentionDays => {
  test.each([
    ['keeps a scan 1 ms before', -1, 1],
    ['purges a scan at', 0, 0],
  ])(
    'a start %s the end of its retention',
    async (_description, offsetMs, recordCount) => {
      await app.dispatch(changeRetention(retentionDays));
      await app.scanCard();
      jest.setSystemTime(NOW + retentionDays * millisecondsInDay + offsetMs);

      await app.restartApp();

      expect(app.storedRecords).toHaveLength(recordCount);
    },
  );
});

test('purges a flagged scan while the app stays open', async () => {
  await app.dispatch(changeRetention(1));
  await app.scanCard();
  await app.dispatch(toggleScanFlag(app.records[0]));

  await advanceTime(millisecondsInDay);

  expect(app.storedRecords).toEqual([]);
});

test('purges in the background task, also under an expired session', async () => {
  app.api.failure = 'unauthorized';
  await app.scanCard();
  app.replaceProcess();
  jest.setSystemTime(NOW + 8 * millisecondsInDay);

  await app.store.dispatch(restoreAndProcessQueue());

  expect(app.storedRecords).toEqual([]);
});

test('purges a Pending scan at start without sending its request', async () => {
  await app.dispatch(changeRetention(1));
  app.api.failure = 'network';
  await app.scanCard();
  app.api.findResidentsByNumber.mockClear();
  jest.setSystemTime(NOW + 3 * millisecondsInDay);
  // An expired session would suppress the request by itself.
  app.storage.set('session', JSON.stringify(app.createSession()));

  await app.restartApp();

  expect(app.storedRecords).toEqual([]);
  expect(app.requestedNumbers).toEqual([]);
});

test('a shorter retention purges only the older scans, at once', async () => {
  await app.scanCard();
  jest.setSystemTime(NOW + 3 * millisecondsInDay);
  await app.scanCard(UNKNOWN_NUMBER);

  await app.dispatch(changeRetention(1));

  expect(app.storedRecords).toMatchObject([{ studentNumber: UNKNOWN_NUMBER }]);
});

test('discards a response that arrives after its scan was purged', async () => {
  app.api.failure = 'network';
  await app.scanCard();
  jest.setSystemTime(NOW + 3 * millisecondsInDay);
  Object.assign(app.api, { failure: null, latencyMs: 1_000 });
  await app.signIn();

  await app.dispatch(changeRetention(1));
  await advanceTime(1_000);

  expect([...app.records, ...app.storedRecords]).toEqual([]);
});

describe('with the clock ten days behind', () => {
  beforeEach(async () => {
    jest.setSystemTime(NOW - 10 * millisecondsInDay);
    await app.scanCard();
  });

  test('asks for sign-in instead of judging residency by the wrong date', () => {
    expect(app.state.session.isExpired).toBe(true);
  });

  test('keeps the scan when the clock is corrected', async () => {
    jest.setSystemTime(NOW);

    await app.restartApp();

    expect(app.storedRecords).toHaveLength(1);
  });
});
