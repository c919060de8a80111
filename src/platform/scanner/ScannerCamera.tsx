import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../app-dependencies';

interface ScannerCameraProps extends Omit<
  BarcodeScannerProps,
  'formats' | 'onDecode'
> {
  device: CameraDevice | undefined;
  output: CameraOutput;
  zoom?: number;
}

export function ScannerCamera({
  device,
  output,
  zoom,
  isActive,
  isTorchOn,
  onStart,
  onError,
}: ScannerCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const hasTorch = device?.hasTorch ?? false;

  // Android rejects a torch request that a newer one or a stop interrupts.
  // The `torchMode` prop would report that to `onError` as a camera failure.
  useEffect(() => {
    if (isRunning && hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [isRunning, hasTorch, isTorchOn]);

  function handleStarted() {
    setIsRunning(true);
    onStart({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      // Given a position, Camera calls `onError` on a device with no such camera.
      device={device ?? 'back'}
      outputs={[output]}
      zoom={zoom}
      isActive={isActive}
      orientationSource="interface"
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
