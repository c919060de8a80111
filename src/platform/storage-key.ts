import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'foyer.storage-key';
const KEYCHAIN_ACCOUNT = 'foyer';

/** Returns null if there is no key. Rejects if the keychain is locked or fails. */
export async function readStorageKey(): Promise<string | null> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

export async function writeStorageKey(storageKey: string): Promise<void> {
  // These options let the background task read the key while the screen is locked.
  const result = await setGenericPassword(KEYCHAIN_ACCOUNT, storageKey, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Keychain write failed for service "${KEYCHAIN_SERVICE}"`);
  }
}
