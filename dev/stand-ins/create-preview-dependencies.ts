import appConfig from '../../app.json';
import type { AppDependencies } from '../../src/platform/app-dependencies';
import { createHttpResidentApi } from '../../src/services/api/http-resident-api';
import { BarcodeScanner } from './BarcodeScanner';
import { cameraPermission } from './camera-permission';
import { connectivity } from './connectivity';
import { cryptography } from './cryptography';
import { clearImageCache } from './image-cache';
import { addOfflineSwitch } from './offline-switch';
import { RemoteImage } from './RemoteImage';
import { SignInBrowser } from './SignInBrowser';
import { storage } from './storage';

/** Stands in for a device feature that has no browser equivalent. */
async function ignoreCall() {}

export function createPreviewDependencies(): AppDependencies {
  const residentApi = createHttpResidentApi({
    backendUrl: window.location.origin,
    isHttpAllowed: true,
  });
  const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  const { locale, hour12 } = timeFormat.resolvedOptions();

  return {
    appVersion: appConfig.expo.version,
    residentApi: addOfflineSwitch(residentApi),
    openStorage: async () => storage,
    BarcodeScanner,
    cameraPermission,
    SignInBrowser,
    RemoteImage,
    clearImageCache,
    connectivity,
    playHaptic: ignoreCall,
    announceMessage: ignoreCall,
    backgroundScheduler: { scheduleTask: ignoreCall },
    cryptography,
    display: {
      hideSplashScreen: ignoreCall,
      enableScreenPrivacy: ignoreCall,
      setKeepAwake: ignoreCall,
      setNavigationBarScheme: ignoreCall,
      overrideColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme ?? 'light dark';
      },
    },
    locale: { languageTag: locale, uses24HourClock: !hour12 },
  };
}
