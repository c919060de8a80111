import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from './app-dependencies';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    uses24HourClock: uses24HourClock(),
  };
}
