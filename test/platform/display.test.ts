import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  overrideColorScheme,
  setNavigationBarScheme,
} from '../../src/platform/display/color-scheme';
import { setKeepAwake } from '../../src/platform/display/keep-awake';
import { enableScreenPrivacy } from '../../src/platform/display/screen-privacy';
import { hideSplashScreen } from '../../src/platform/display/splash-screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({
  NavigationBar: { setStyle: jest.fn() },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('enableScreenPrivacy', () => {
  test('blurs the iOS app-switcher snapshot at full intensity', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await enableScreenPrivacy();

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  test('uses a new key for each Android activity', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await enableScreenPrivacy();
    await enableScreenPrivacy();

    const [[firstKey], [secondKey]] = preventScreenCaptureAsync.mock.calls;
    expect(secondKey).not.toBe(firstKey);
  });
});

describe('color scheme', () => {
  test.each([
    ['dark', 'dark'],
    ['light', 'light'],
    [null, 'unspecified'],
  ])('applies the override %s as %s', (colorScheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    overrideColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['dark', 'light'],
    ['light', 'dark'],
  ])(
    'gives a %s Android navigation bar %s buttons',
    (colorScheme, expected) => {
      jest.replaceProperty(Platform, 'OS', 'android');

      setNavigationBarScheme(colorScheme);

      expect(NavigationBar.setStyle).toHaveBeenCalledWith(expected);
    },
  );

  test('does not set the navigation bar on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    setNavigationBarScheme('dark');

    expect(NavigationBar.setStyle).not.toHaveBeenCalled();
  });
});

test('setKeepAwake(true) keeps the screen on', () => {
  setKeepAwake(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('setKeepAwake(false) lets the screen sleep', () => {
  setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen fades the splash screen out', () => {
  hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
