import appConfig from '../../app.json';
import { createHttpResidentApi } from '../services/api/http-resident-api';
import type { AppDependencies } from './app-dependencies';
import { getBackendUrl } from './backend-url';
import { backgroundScheduler } from './background-scheduler';
import { createConnectivity } from './connectivity';
import { cryptography } from './cryptography';
import { getDeviceLocale } from './device-locale';
import {
  overrideColorScheme,
  setNavigationBarScheme,
} from './display/color-scheme';
import { setKeepAwake } from './display/keep-awake';
import { enableScreenPrivacy } from './display/screen-privacy';
import { hideSplashScreen } from './display/splash-screen';
import { openStorage } from './encrypted-storage';
import { playHaptic } from './haptics';
import { clearImageCache, RemoteImage } from './RemoteImage';
import { BarcodeScanner } from './scanner/BarcodeScanner';
import { createCameraPermission } from './scanner/camera-permission';
import { announceMessage } from './screen-reader';
import { SignInBrowser } from './SignInBrowser';

export function createNativeDependencies(): AppDependencies {
  return {
    appVersion: appConfig.expo.version,
    residentApi: createHttpResidentApi({
      backendUrl: getBackendUrl(),
      isHttpAllowed: __DEV__,
    }),
    openStorage,
    BarcodeScanner,
    cameraPermission: createCameraPermission(),
    SignInBrowser,
    RemoteImage,
    clearImageCache,
    connectivity: createConnectivity(),
    playHaptic,
    announceMessage,
    backgroundScheduler,
    cryptography,
    display: {
      hideSplashScreen,
      enableScreenPrivacy,
      setKeepAwake,
      overrideColorScheme,
      setNavigationBarScheme,
    },
    locale: getDeviceLocale(),
  };
}
