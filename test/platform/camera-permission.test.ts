import { VisionCamera } from 'react-native-vision-camera';
import { createCameraPermission } from '../../src/platform/scanner/camera-permission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the native status %s to %s', (nativeStatus, expected) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(createCameraPermission().getStatus()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the request result %s to %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  await expect(createCameraPermission().request()).resolves.toBe(expected);
});

test.each([
  ['not-determined', 'denied'],
  ['authorized', 'granted'],
])('maps %s to %s after a refusal', async (nativeStatus, expected) => {
  const permission = createCameraPermission();
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  await permission.request();

  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(permission.getStatus()).toBe(expected);
});
