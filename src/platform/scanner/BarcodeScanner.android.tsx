import { useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps } from '../app-dependencies';
import { ScannerCamera } from './ScannerCamera';

export function BarcodeScanner({
  formats,
  onDecode,
  ...cameraProps
}: BarcodeScannerProps) {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: formats,
    onBarcodeScanned: barcodes => {
      const rawValues = barcodes.flatMap(barcode => barcode.rawValue ?? []);
      if (rawValues.length > 0) {
        onDecode(rawValues);
      }
    },
    onError: cameraProps.onError,
  });

  return <ScannerCamera {...cameraProps} device={device} output={output} />;
}
