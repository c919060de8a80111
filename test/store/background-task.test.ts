import { millisecondsInMinute } from 'date-fns/constants';
import { restoreAndProcessQueue } from '../../src/redux/thunks/lifecycle';
import { startSignedInApp } from './store-harness';

const TASK_INTERVAL_MS = 15 * millisecondsInMinute;

let app;

beforeEach(async () => {
  app = await startSignedInApp();
  await app.setConnectivity(false);
  await app.scanCard();
});

/** Android starts a process without screens for each run, so nothing reports connectivity. */
async function runHeadlessTasks(runCount) {
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    app.replaceProcess();
    jest.setSystemTime(Date.now() + TASK_INTERVAL_MS);
    await app.store.dispatch(restoreAndProcessQueue());
  }
}

test('stores the result of a waiting job before it finishes', async () => {
  app.api.failure = null;

  await runHeadlessTasks(1);

  expect(app.storedRecords).toMatchObject([{ state: 'Resolved' }]);
});

test('resolves the scan after two hours of offline runs', async () => {
  await runHeadlessTasks(8);
  app.api.failure = null;

  await runHeadlessTasks(1);

  expect(app.storedRecords).toMatchObject([{ state: 'Resolved' }]);
});

describe('while the keychain is locked', () => {
  beforeEach(() => {
    app.replaceProcess();
    app.dependencies.openStorage.mockRejectedValueOnce(
      new Error('Keychain is locked'),
    );
  });

  test('changes nothing in storage', async () => {
    const initialEntries = new Map(app.storage.entries);

    await app.store.dispatch(restoreAndProcessQueue());

    expect(app.storage.entries).toEqual(initialEntries);
  });

  test('leaves the process able to restore the scan when the app opens', async () => {
    await app.store.dispatch(restoreAndProcessQueue());

    await app.openApp();

    expect(app.records).toMatchObject([{ state: 'Pending' }]);
  });
});
