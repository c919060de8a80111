import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { openStorage } from '../../src/platform/encrypted-storage';

jest.mock('expo-crypto', () => ({
  getRandomValues: bytes => crypto.getRandomValues(bytes),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
}));

const lockedError = new Error('User interaction is not allowed');
let keychainEntry;
let storageFile;

function openFakeMmkv({ encryptionKey }) {
  storageFile ??= { encryptionKey, values: new Map() };
  if (storageFile.encryptionKey !== encryptionKey) {
    throw new Error('storageFile was written with another encryptionKey');
  }
  const { values } = storageFile;
  return {
    set: (key, value) => values.set(key, value),
    getString: key => values.get(key),
  };
}

async function writeSession() {
  (await openStorage()).set('session', 'stored');
}

async function readSession() {
  return (await openStorage()).getString('session');
}

beforeEach(() => {
  jest.resetAllMocks();
  keychainEntry = false;
  storageFile = null;
  getGenericPassword.mockImplementation(async () => keychainEntry);
  setGenericPassword.mockImplementation(async (username, password) => {
    keychainEntry = { username, password };
    return { storage: 'keychain' };
  });
  createMMKV.mockImplementation(openFakeMmkv);
  deleteMMKV.mockImplementation(() => {
    storageFile = null;
  });
});

test('encrypts with AES-256 and the key in the keychain', async () => {
  await openStorage();

  expect(createMMKV.mock.lastCall[0]).toMatchObject({
    encryptionType: 'AES-256',
    encryptionKey: keychainEntry.password,
  });
});

test('creates a key of 32 base64 characters', async () => {
  await openStorage();

  expect(keychainEntry.password).toMatch(/^[A-Za-z0-9+/]{32}$/);
});

test('stores the key on this device only, readable in the background', async () => {
  await openStorage();

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reads the values of an earlier launch', async () => {
  await writeSession();

  await expect(readSession()).resolves.toBe('stored');
});

test('opens an empty store when a backup restores the file without its key', async () => {
  await writeSession();

  keychainEntry = false;

  await expect(readSession()).resolves.toBeUndefined();
});

test('rejects while the keychain is locked, and keeps the values for a retry', async () => {
  await writeSession();
  getGenericPassword.mockRejectedValueOnce(lockedError);

  await expect(openStorage()).rejects.toBe(lockedError);

  await expect(readSession()).resolves.toBe('stored');
});

test('keeps the values when a locked keychain reports no key', async () => {
  await writeSession();
  getGenericPassword.mockResolvedValueOnce(false);
  setGenericPassword.mockRejectedValueOnce(lockedError);

  await expect(openStorage()).rejects.toBe(lockedError);

  await expect(readSession()).resolves.toBe('stored');
});

test('rejects when the keychain does not store a new key', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(openStorage()).rejects.toThrow('Keychain write failed');
});

test('creates one key for concurrent first calls', async () => {
  await Promise.all([openStorage(), openStorage()]);

  expect(setGenericPassword).toHaveBeenCalledTimes(1);
});
