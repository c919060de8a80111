import { render } from '@testing-library/react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { BarcodeScanner } from '../../src/platform/scanner/BarcodeScanner.ios';
import { props } from './scanner-props';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => ({ zoomLensSwitchFactors: [2] }),
  useObjectOutput: jest.fn(),
}));

const getOutputOptions = () => useObjectOutput.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports every barcode of a frame in one call', () => {
  render(<BarcodeScanner {...props} />);

  getOutputOptions().onObjectsScanned([
    { type: 'code-39', value: 'A0012345' },
    { type: 'code-39', value: undefined },
    { type: 'code-39', value: '0048821' },
  ]);

  expect(props.onDecode.mock.calls).toEqual([[['A0012345', '0048821']]]);
});

test.each([
  ['ean-13', '0012345678905', '012345678905', ['upc-a']],
  ['ean-13', '0012345678905', '012345678905', ['upc-a', 'ean-13']],
  ['ean-13', '4006381333931', '4006381333931', ['upc-a', 'ean-13']],
  ['ean-13', '0012345678905', '0012345678905', ['ean-13']],
  ['code-128', '0012345678905', '0012345678905', ['upc-a', 'code-128']],
])('reads %s %s as %s with %j enabled', (type, value, expected, formats) => {
  render(<BarcodeScanner {...props} formats={formats} />);

  getOutputOptions().onObjectsScanned([{ type, value }]);

  expect(props.onDecode).toHaveBeenCalledWith([expected]);
});

test('ignores an EAN-13 barcode when only UPC-A is enabled', () => {
  render(<BarcodeScanner {...props} formats={['upc-a']} />);

  getOutputOptions().onObjectsScanned([
    { type: 'ean-13', value: '4006381333931' },
  ]);

  expect(props.onDecode).not.toHaveBeenCalled();
});

test("enables only the institution's formats", () => {
  render(
    <BarcodeScanner
      {...props}
      formats={['codabar', 'qr-code', 'upc-a', 'ean-13']}
    />,
  );

  expect(getOutputOptions().types).toEqual(['codabar', 'qr', 'ean-13']);
});

test('keeps the same types array across renders', () => {
  const { rerender } = render(<BarcodeScanner {...props} />);
  const { types } = getOutputOptions();

  rerender(<BarcodeScanner {...props} isTorchOn />);

  expect(getOutputOptions().types).toBe(types);
});

test('starts a dual-lens device on its wide lens', () => {
  render(<BarcodeScanner {...props} />);

  expect(Camera.mock.lastCall[0].zoom).toBe(2);
});
