import type { CameraPermission } from '../../src/platform/app-dependencies';
import { getDeviceState, setDeviceState } from './device-state';

function getStatus() {
  return getDeviceState().cameraPermission;
}

export const cameraPermission: CameraPermission = {
  getStatus,
  async request() {
    if (getStatus() === 'undetermined') {
      setDeviceState({ cameraPermission: 'granted' });
    }
    return getStatus();
  },
  /** Acts as a user who allows the camera in Settings, after which iOS restarts the app. */
  async openSettings() {
    setDeviceState({ cameraPermission: 'granted' });
    window.location.reload();
  },
};
