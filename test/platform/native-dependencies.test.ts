import Config from 'react-native-config';
import { createNativeDependencies } from '../../src/platform/native-dependencies';
import { createHttpResidentApi } from '../../src/services/api/http-resident-api';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-image', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'fr-FR' }],
  uses24HourClock: () => true,
}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../../src/services/api/http-resident-api', () => ({
  createHttpResidentApi: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['https://foyer.example.edu', 'https://foyer.example.edu'],
  [undefined, 'http://localhost:4000'],
  ['', 'http://localhost:4000'],
])('resolves BACKEND_URL=%p to %s', (configuredUrl, expected) => {
  Config.BACKEND_URL = configuredUrl;

  createNativeDependencies();

  expect(createHttpResidentApi.mock.lastCall[0].backendUrl).toBe(expected);
});

test('disallows HTTP in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  createNativeDependencies();

  expect(createHttpResidentApi.mock.lastCall[0].isHttpAllowed).toBe(false);
});

test("reads the device's first locale and clock format", () => {
  const { locale } = createNativeDependencies();

  expect(locale).toEqual({ languageTag: 'en-GB', uses24HourClock: true });
});
