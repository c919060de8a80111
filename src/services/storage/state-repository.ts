import type { z } from 'zod';
import type { KeyValueStorage } from '../../platform/app-dependencies';
import {
  scanRecordSchema,
  SCHEMA_VERSION,
  sessionSchema,
  settingsSchema,
  type ScanRecord,
  type Session,
  type Settings,
} from './stored-schemas';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const SESSION_KEY = 'session';
const SETTINGS_KEY = 'settings';
const SCAN_KEY_PREFIX = 'scan/';

export interface StoredState {
  session?: Session;
  settings?: Settings;
  /** Newest first. */
  scanRecords: ScanRecord[];
}

export type StateRepository = ReturnType<typeof createStateRepository>;

export function createStateRepository(storage: KeyValueStorage) {
  /** Returns undefined for a missing or unreadable value, so that the others still load. */
  function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    const json = storage.getString(key) ?? '';
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return undefined;
    }
  }

  function writeValue(key: string, value: unknown) {
    storage.set(key, JSON.stringify(value));
  }

  /** Removes an unreadable record, whose number and name would outlive retention. */
  function readScanRecord(key: string) {
    const record = readValue(key, scanRecordSchema);
    if (!record) {
      storage.remove(key);
    }
    return record;
  }

  function readScanRecords() {
    return storage
      .getAllKeys()
      .filter(key => key.startsWith(SCAN_KEY_PREFIX))
      .flatMap(key => readScanRecord(key) ?? [])
      .sort((left, right) => right.scannedAt - left.scannedAt);
  }

  return {
    loadState(): StoredState {
      const storedVersion = Number(storage.getString(SCHEMA_VERSION_KEY));
      if (storedVersion > SCHEMA_VERSION) {
        throw new Error(
          `Stored schemaVersion ${storedVersion} is newer than ${SCHEMA_VERSION}`,
        );
      }
      if (!storedVersion) {
        writeValue(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
      }
      return {
        session: readValue(SESSION_KEY, sessionSchema),
        settings: readValue(SETTINGS_KEY, settingsSchema),
        scanRecords: readScanRecords(),
      };
    },
    saveSession: (session: Session) => writeValue(SESSION_KEY, session),
    saveSettings: (settings: Settings) => writeValue(SETTINGS_KEY, settings),
    saveScanRecord: (record: ScanRecord) =>
      writeValue(SCAN_KEY_PREFIX + record.id, record),
    removeScanRecord: (id: string) => storage.remove(SCAN_KEY_PREFIX + id),
    clearState() {
      storage.clearAll();
      writeValue(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
    },
  };
}
