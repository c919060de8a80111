import { millisecondsInHour } from 'date-fns/constants';
import { createPendingRecord } from '../../src/services/queue/scan-transitions';
import { createStateRepository } from '../../src/services/storage/state-repository';
import {
  createFakeDependencies,
  createMemoryStorage,
} from '../support/fake-dependencies';
import { NOW, williamOrtiz } from '../support/fixtures';
import { createScanRecord } from '../support/scan-records';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('../../App', () => ({ App: () => null }));
jest.mock('../../src/platform/background-scheduler', () => ({
  registerHeadlessTask: jest.fn(),
}));
jest.mock('../../src/platform/native-dependencies', () => ({
  createNativeDependencies: jest.fn(),
}));

const scan = createScanRecord(williamOrtiz.studentNumber);

let dependencies;
let repository;

/** Evaluates index.js as Android does for a headless task: no component is mounted. */
function loadHeadlessTask() {
  jest.resetModules();
  const { createNativeDependencies } = jest.requireMock(
    '../../src/platform/native-dependencies',
  );
  const { registerHeadlessTask } = jest.requireMock(
    '../../src/platform/background-scheduler',
  );
  createNativeDependencies.mockReturnValue(dependencies);
  jest.requireActual('../../index');
  return registerHeadlessTask.mock.lastCall[0];
}

const readStoredScan = () => repository.loadState().scanRecords[0];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  const storage = createMemoryStorage();
  dependencies = createFakeDependencies({ storage });
  repository = createStateRepository(storage);
  repository.saveSession(dependencies.residentApi.issueStoredSession());
  repository.saveScanRecord(createPendingRecord(scan, NOW));
});

test('the headless task resolves a stored scan', async () => {
  const runHeadlessTask = loadHeadlessTask();

  await runHeadlessTask();

  expect(readStoredScan().state).toBe('Resolved');
});

test('the headless task uses no attempt while the phone is offline', async () => {
  const runHeadlessTask = loadHeadlessTask();
  dependencies.connectivity.reportState(false);
  dependencies.residentApi.failure = 'network';
  await runHeadlessTask();
  jest.setSystemTime(NOW + millisecondsInHour);

  await runHeadlessTask();

  expect(readStoredScan().job.attempts).toBe(0);
});
