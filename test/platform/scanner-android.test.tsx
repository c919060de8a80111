import { render } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BarcodeScanner } from '../../src/platform/scanner/BarcodeScanner.android';
import { props } from './scanner-props';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getOutputOptions = () => useBarcodeScannerOutput.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports every barcode of a frame in one call', () => {
  render(<BarcodeScanner {...props} />);

  getOutputOptions().onBarcodeScanned([
    { rawValue: 'A0012345' },
    { rawValue: undefined },
    { rawValue: '0048821' },
  ]);

  expect(props.onDecode.mock.calls).toEqual([[['A0012345', '0048821']]]);
});

test('keeps the 12 digits of a UPC-A barcode', () => {
  render(<BarcodeScanner {...props} formats={['upc-a']} />);

  getOutputOptions().onBarcodeScanned([
    { format: 'upc-a', rawValue: '012345678905' },
  ]);

  expect(props.onDecode).toHaveBeenCalledWith(['012345678905']);
});

test('does not report a frame without a barcode', () => {
  render(<BarcodeScanner {...props} />);

  getOutputOptions().onBarcodeScanned([]);

  expect(props.onDecode).not.toHaveBeenCalled();
});

test("passes the institution's formats array without copying it", () => {
  render(<BarcodeScanner {...props} />);

  expect(getOutputOptions().barcodeFormats).toBe(props.formats);
});

test('reports a decoder failure', () => {
  render(<BarcodeScanner {...props} />);

  getOutputOptions().onError(new Error('Model is unavailable'));

  expect(props.onError).toHaveBeenCalledTimes(1);
});
