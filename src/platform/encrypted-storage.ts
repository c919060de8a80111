import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './app-dependencies';
import { createRandomBase64 } from './cryptography';
import { readStorageKey, writeStorageKey } from './storage-key';

const STORAGE_ID = 'foyer';

/** Encodes to 32 base64 characters, the longest key that MMKV accepts. */
const KEY_BYTE_COUNT = 24;

let pendingStorage: Promise<KeyValueStorage> | null = null;

/** Returns a new key, and deletes any file that a backup restored without its key. */
async function resetStorage(): Promise<string> {
  const storageKey = createRandomBase64(KEY_BYTE_COUNT);
  // Write first: a locked keychain rejects here, before the file is deleted.
  await writeStorageKey(storageKey);
  deleteMMKV(STORAGE_ID);
  return storageKey;
}

async function loadStorage(): Promise<KeyValueStorage> {
  return createMMKV({
    id: STORAGE_ID,
    encryptionKey: (await readStorageKey()) ?? (await resetStorage()),
    encryptionType: 'AES-256',
    // By default, one interrupted write discards every record.
    recoveryStrategy: 'recover-on-error',
  });
}

/** Concurrent calls share one attempt, so that a first launch creates one key. */
export function openStorage(): Promise<KeyValueStorage> {
  pendingStorage ??= loadStorage().finally(() => {
    pendingStorage = null;
  });
  return pendingStorage;
}
