import { backendQueries } from '../../src/redux/backend-queries';
import { selectScanRecords } from '../../src/redux/slices/scans-slice';
import { createAppStore } from '../../src/redux/store';
import { startSession } from '../../src/redux/thunks/authentication';
import {
  handleConnectivityChange,
  handleForegroundChange,
} from '../../src/redux/thunks/lifecycle';
import { enqueueLookup, runLookupNow } from '../../src/redux/thunks/lookups';
import {
  createFakeDependencies,
  createMemoryStorage,
} from '../support/fake-dependencies';
import { FakeResidentApi } from '../support/fake-resident-api';
import { alder, NOW, williamOrtiz } from '../support/fixtures';

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Drives the real store as the screens do, across process restarts. */
class StoreHarness {
  api = new FakeResidentApi();
  storage = createMemoryStorage();
  isConnected = true;

  constructor() {
    this.replaceProcess();
  }

  get state() {
    return this.store.getState();
  }

  get records() {
    return selectScanRecords(this.state);
  }

  get storedRecords() {
    return [...this.storage.entries]
      .filter(([key]) => key.startsWith('scan/'))
      .map(([, json]) => JSON.parse(json));
  }

  get requestedNumbers() {
    return this.api.findResidentsByNumber.mock.calls.map(
      ([, studentNumber]) => studentNumber,
    );
  }

  /** Returns when the action's remaining work waits for a timer. */
  async dispatch(action) {
    this.store.dispatch(action);
    await advanceTime(0);
  }

  /** Kills the process: its timers and responses never fire, and it cannot write to the new storage. */
  replaceProcess() {
    // `jest.clearAllTimers` would also reset the clock.
    jest.useFakeTimers({ now: Date.now() });
    this.storage = createMemoryStorage(
      Object.fromEntries(this.storage.entries),
    );
    this.dependencies = createFakeDependencies({
      storage: this.storage,
      residentApi: this.api,
    });
    this.store = createAppStore(this.dependencies);
  }

  async openApp() {
    this.store.dispatch(handleForegroundChange(true));
    await this.dispatch(handleConnectivityChange(this.isConnected));
  }

  async restartApp() {
    this.replaceProcess();
    await this.openApp();
  }

  async setConnectivity(isConnected) {
    this.isConnected = isConnected;
    this.api.failure = isConnected ? null : 'network';
    await this.dispatch(handleConnectivityChange(isConnected));
  }

  createSession(overrides = {}) {
    return this.api.issueStoredSession(overrides);
  }

  async signIn(sessionOverrides = {}) {
    await this.dispatch(startSession(this.createSession(sessionOverrides)));
  }

  /** Returns the new record's ID, without waiting for a delayed response. */
  async scanCard(studentNumber = williamOrtiz.studentNumber) {
    const recordId = this.store.dispatch(
      enqueueLookup({
        institutionId: alder.id,
        kind: 'ScanLookup',
        rawValue: `A${studentNumber}`,
        studentNumber,
      }),
    );
    await this.dispatch(runLookupNow(recordId));
    return recordId;
  }

  startQuery(endpointName, argument) {
    return this.store.dispatch(
      backendQueries.endpoints[endpointName].initiate(argument),
    );
  }
}

/** Also installs fake timers, starting at `NOW`. */
export async function startSignedInApp() {
  jest.useFakeTimers({ now: NOW });
  const app = new StoreHarness();
  await app.openApp();
  await app.signIn();
  return app;
}
