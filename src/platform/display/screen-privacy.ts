import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

let requestCount = 0;

export function enableScreenPrivacy(): Promise<void> {
  if (Platform.OS === 'ios') {
    return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  }
  // The library ignores a repeated key, but a recreated activity has a new,
  // unprotected window while this JavaScript runtime keeps running.
  requestCount += 1;
  return preventScreenCaptureAsync(`request-${requestCount}`);
}
