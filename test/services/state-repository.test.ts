import { createStateRepository } from '../../src/services/storage/state-repository';
import { SCHEMA_VERSION } from '../../src/services/storage/stored-schemas';
import { createMemoryStorage } from '../support/fake-dependencies';
// Installed apps hold this format. When a schema changes, add a migration and leave the file as it is.
import storedValues from './stored-state-v1.json';

const expectedState = {
  session: storedValues.session,
  settings: storedValues.settings,
  scanRecords: ['s7', 's6', 's5', 's4', 's3', 's2', 's1'].map(
    id => storedValues[`scan/${id}`],
  ),
};

let storage;
let repository;

beforeEach(() => {
  storage = createMemoryStorage();
  repository = createStateRepository(storage);
});

describe('with empty storage', () => {
  test('loads an empty state', () => {
    expect(repository.loadState()).toEqual({ scanRecords: [] });
  });

  test('stores the schema version at the first load', () => {
    repository.loadState();

    expect(storage.getString('schemaVersion')).toBe(String(SCHEMA_VERSION));
  });

  test('loads the values that were saved', () => {
    repository.saveSession(expectedState.session);
    repository.saveSettings(expectedState.settings);
    expectedState.scanRecords.forEach(repository.saveScanRecord);

    expect(createStateRepository(storage).loadState()).toEqual(expectedState);
  });
});

describe('with storage written by schema version 1', () => {
  beforeEach(() => {
    Object.entries(storedValues).forEach(([key, value]) =>
      storage.set(key, JSON.stringify(value)),
    );
  });

  test('loads every field, with the newest scan first', () => {
    expect(repository.loadState()).toEqual(expectedState);
  });

  test.each([
    ['truncated JSON', '{"id":"s0","studentNumber":"00'],
    ['null', 'null'],
    [
      'Pending without a job',
      JSON.stringify({
        ...storedValues['scan/s3'],
        id: 's0',
        state: 'Pending',
      }),
    ],
  ])('skips a record that is %s and loads the rest', (_description, value) => {
    storage.set('scan/s0', value);

    expect(repository.loadState()).toEqual(expectedState);
  });

  test('removes an unreadable record, which no purge would reach', () => {
    storage.set('scan/s0', '{"studentNumber":"0012345","residentName":"Bill');

    repository.loadState();

    expect(storage.getAllKeys()).toEqual(Object.keys(storedValues));
  });

  test('loads the session and scans when the settings are unreadable', () => {
    storage.set('settings', '{');

    expect(repository.loadState()).toEqual({
      ...expectedState,
      settings: undefined,
    });
  });

  test('keeps only the schema version after clearState', () => {
    repository.clearState();

    expect(storage.getAllKeys()).toEqual(['schemaVersion']);
  });
});

test('refuses a newer schema version and changes nothing', () => {
  storage.set('schemaVersion', String(SCHEMA_VERSION + 1));
  storage.set('scan/s1', '{"id":"s1","state":"Archived"}');
  const initialEntries = new Map(storage.entries);

  expect(() => repository.loadState()).toThrow(/schemaVersion \d+ is newer/);
  expect(storage.entries).toEqual(initialEntries);
});
