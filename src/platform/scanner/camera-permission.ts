import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission } from '../app-dependencies';

export function createCameraPermission(): CameraPermission {
  // Android still reports 'not-determined' after the first refusal.
  let wasRefused = false;

  return {
    getStatus() {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') {
        return 'granted';
      }
      return status === 'not-determined' && !wasRefused
        ? 'undetermined'
        : 'denied';
    },
    async request() {
      wasRefused = !(await VisionCamera.requestCameraPermission());
      return wasRefused ? 'denied' : 'granted';
    },
    openSettings: () => Linking.openSettings(),
  };
}
