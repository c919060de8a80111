import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import fc from 'fast-check';
import { scansRemoved } from '../../src/redux/slices/scans-slice';
import { signOut } from '../../src/redux/thunks/authentication';
import { retryLookup } from '../../src/redux/thunks/lookups';
import { advanceTime, startSignedInApp } from './store-harness';

const RETENTION_MS = 7 * millisecondsInDay;

/** Each handler acts on `app` and updates `scans`, a model of the user's scans that never reads the store. */
const eventHandlers = {
  async scanCard({ app, scans }, isResident) {
    const studentNumber = String(1_000_000 + scans.length);
    if (isResident) {
      app.api.residents.push({ entryId: `e${studentNumber}`, studentNumber });
    }
    if (!app.state.session) {
      await app.signIn();
    }
    const id = await app.scanCard(studentNumber);
    scans.push({ id, studentNumber, scannedAt: Date.now() });
  },
  async deleteScan({ app, scans }, indexFromEnd) {
    const scan = scans.at(-indexFromEnd);
    if (scan) {
      scan.isRemoved = true;
      await app.dispatch(scansRemoved([scan.id]));
    }
  },
  async retryScan({ app }) {
    const record = app.records.find(({ state }) => state === 'Error');
    if (record) {
      await app.dispatch(retryLookup(record));
    }
  },
  async signOut({ app, scans }) {
    for (const scan of scans) {
      scan.isRemoved = true;
    }
    await app.dispatch(signOut());
  },
  setFailure({ app }, kind) {
    app.api.failure = kind;
  },
  setConnectivity: ({ app }, isConnected) => app.setConnectivity(isConnected),
  signIn: ({ app }) => app.signIn(),
  restartApp: ({ app }) => app.restartApp(),
  advanceTime: (_run, durationMs) => advanceTime(durationMs),
  changeClock: (_run, offsetMs) => jest.setSystemTime(Date.now() + offsetMs),
};

function defineEvent(type, weight, eventArguments = [null]) {
  return {
    weight,
    arbitrary: fc.tuple(fc.constant(type), fc.constantFrom(...eventArguments)),
  };
}

const eventArbitrary = fc.oneof(
  defineEvent('scanCard', 6, [true, false]),
  defineEvent('advanceTime', 6, [1_000, 5_000, 10_000, 40_000, 180_000]),
  defineEvent('setFailure', 4, [
    null,
    'timeout',
    'server',
    'unauthorized',
    'forbidden',
    'rateLimited',
  ]),
  defineEvent('setConnectivity', 2, [true, false]),
  defineEvent('deleteScan', 2, [1, 2, 3]),
  defineEvent('restartApp', 2),
  defineEvent(
    'changeClock',
    2,
    [
      20 * millisecondsInMinute,
      13 * millisecondsInHour,
      RETENTION_MS - millisecondsInMinute,
    ].flatMap(offsetMs => [offsetMs, -offsetMs]),
  ),
  defineEvent('signIn', 2),
  defineEvent('retryScan', 1),
  defineEvent('signOut', 1),
);

/** Only `advanceTime` fires timers, so a delayed response stays in flight across the other events. */
export const sequenceArbitrary = fc.record({
  latencyMs: fc.constantFrom(0, 500, 3_000, 9_000),
  events: fc.array(eventArbitrary, { maxLength: 30, size: 'max' }),
});

function getStudentNumbers(items) {
  return items.map(({ studentNumber }) => studentNumber);
}

function createCheckpoint({ app, scans }) {
  return {
    numbersInMemory: getStudentNumbers(app.records),
    numbersInStorage: getStudentNumbers(app.storedRecords),
    retainedNumbers: getStudentNumbers(
      scans.filter(scan => !scan.isRemoved && !scan.hasExpired),
    ),
    removedNumbers: getStudentNumbers(scans.filter(scan => scan.isRemoved)),
  };
}

/** Returns the app and one checkpoint per event. Every scan has a distinct student number. */
export async function runSequence({ latencyMs, events }) {
  const app = await startSignedInApp();
  app.api.latencyMs = latencyMs;
  const run = { app, scans: [] };
  const checkpoints = [];
  for (const [type, argument] of events) {
    await eventHandlers[type](run, argument);
    for (const scan of run.scans) {
      scan.hasExpired ||= Date.now() >= scan.scannedAt + RETENTION_MS;
    }
    checkpoints.push(createCheckpoint(run));
  }
  return { app, checkpoints };
}
