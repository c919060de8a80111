import { render } from '@testing-library/react-native';
import { App } from '../../App';
import { settingsSlice } from '../../src/redux/slices/settings-slice';
import { createAppStore } from '../../src/redux/store';
import { createStateRepository } from '../../src/services/storage/state-repository';
import { flushUpdates, resetDevice } from './device-events';
import {
  createFakeDependencies,
  createMemoryStorage,
} from './fake-dependencies';
import { FakeResidentApi } from './fake-resident-api';
import { openTab } from './user-actions';

// Registered on import, so that only tests that render the app get fake timers.
beforeEach(resetDevice);

/** Starts the app with a new store, as after a process start. */
export async function renderApp(dependencies = createFakeDependencies()) {
  render(
    <App dependencies={dependencies} store={createAppStore(dependencies)} />,
  );
  await flushUpdates();
  return dependencies;
}

/** Returns dependencies whose storage holds the director's session. `apiFields` go to `FakeResidentApi`. */
export function createSignedInDependencies({
  session = {},
  settings = {},
  scanRecords = [],
  ...apiFields
} = {}) {
  const residentApi = Object.assign(new FakeResidentApi(), apiFields);
  const storage = createMemoryStorage();
  const repository = createStateRepository(storage);
  repository.saveSession(residentApi.issueStoredSession(session));
  repository.saveSettings({ ...settingsSlice.getInitialState(), ...settings });
  scanRecords.forEach(repository.saveScanRecord);
  return createFakeDependencies({ storage, residentApi });
}

export function renderSignedInApp(options = {}) {
  return renderApp(createSignedInDependencies(options));
}

export async function renderRecent(scanRecords, options = {}) {
  const dependencies = await renderSignedInApp({ scanRecords, ...options });
  await openTab('Recent');
  return dependencies;
}
