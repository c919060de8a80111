import { createHash, randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { FakeResidentApi } from './fake-resident-api';

export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getString: key => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set: (key, value) => entries.set(key, value),
    remove: key => entries.delete(key),
    clearAll: () => entries.clear(),
  };
}

function createFakeConnectivity() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportState(isConnected) {
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

/** Tests find the view by `testID`, read its props and fire its events. */
function createFakeView(testID) {
  return props => <View testID={testID} {...props} />;
}

export function createFakeDependencies({
  storage = createMemoryStorage(),
  residentApi = new FakeResidentApi(),
} = {}) {
  return {
    appVersion: '1.0.0',
    residentApi,
    openStorage: jest.fn(async () => storage),
    BarcodeScanner: createFakeView('barcode-scanner'),
    cameraPermission: {
      getStatus: jest.fn(() => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
    },
    SignInBrowser: createFakeView('sign-in-browser'),
    RemoteImage: createFakeView('remote-image'),
    clearImageCache: jest.fn(),
    connectivity: createFakeConnectivity(),
    playHaptic: jest.fn(),
    announceMessage: jest.fn(),
    backgroundScheduler: { scheduleTask: jest.fn() },
    cryptography: {
      createUuid: () => randomUUID(),
      digestSha256: async text =>
        createHash('sha256').update(text).digest('base64'),
    },
    display: {
      hideSplashScreen: jest.fn(),
      enableScreenPrivacy: jest.fn(),
      setKeepAwake: jest.fn(),
      overrideColorScheme: jest.fn(),
      setNavigationBarScheme: jest.fn(),
    },
    locale: { languageTag: 'en-US', uses24HourClock: false },
  };
}
