import { useMemo } from 'react';
import {
  isScannedCode,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../app-dependencies';
import { getObjectTypes, getRawValue } from './ios-barcode-formats';
import { ScannerCamera } from './ScannerCamera';

export function BarcodeScanner({
  formats,
  onDecode,
  ...cameraProps
}: BarcodeScannerProps) {
  // An iPhone Pro's wide lens cannot focus closer than about 20 cm. A device
  // that includes the ultra-wide lens switches to it at that distance.
  const device = useCameraDevice('back', {
    physicalDevices: ['ultra-wide-angle', 'wide-angle'],
  });
  const wideLensZoom = device?.zoomLensSwitchFactors[0];

  // A new `types` array recreates the output and reconfigures the camera.
  const types = useMemo(() => getObjectTypes(formats), [formats]);
  const output = useObjectOutput({
    types,
    onObjectsScanned: objects => {
      const rawValues = objects
        .filter(isScannedCode)
        .flatMap(code => getRawValue(code, formats) ?? []);
      if (rawValues.length > 0) {
        onDecode(rawValues);
      }
    },
  });

  return (
    <ScannerCamera
      {...cameraProps}
      device={device}
      output={output}
      zoom={wideLensZoom}
    />
  );
}
