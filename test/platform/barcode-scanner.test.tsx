import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BarcodeScanner as AndroidScanner } from '../../src/platform/scanner/BarcodeScanner.android';
import { BarcodeScanner as IosScanner } from '../../src/platform/scanner/BarcodeScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const setTorchMode = jest.fn();
const props = {
  formats: ['code-39'],
  isActive: true,
  isTorchOn: false,
  onDecode: jest.fn(),
  onStart: jest.fn(),
  onError: jest.fn(),
};

function FakeCamera({ ref }) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
  return null;
}

const getCameraProps = () => Camera.mock.lastCall[0];
const getIosOutputOptions = () => useObjectOutput.mock.lastCall[0];
const getAndroidOutputOptions = () => useBarcodeScannerOutput.mock.lastCall[0];
const startCamera = () => act(async () => getCameraProps().onStarted());
const stopCamera = () => act(async () => getCameraProps().onStopped());

beforeEach(() => {
  jest.clearAllMocks();
  Camera.mockImplementation(FakeCamera);
  setTorchMode.mockResolvedValue();
  useCameraDevice.mockReturnValue({
    hasTorch: true,
    zoomLensSwitchFactors: [2],
  });
});

describe.each([
  ['iOS', IosScanner],
  ['Android', AndroidScanner],
])('%s camera', (_platform, Scanner) => {
  test.each([true, false])('reports hasTorch=%s at start', async hasTorch => {
    useCameraDevice.mockReturnValue({ hasTorch, zoomLensSwitchFactors: [] });
    render(<Scanner {...props} />);

    await startCamera();

    expect(props.onStart).toHaveBeenCalledWith({ hasTorch });
  });

  test('does not set the torch before the camera starts', () => {
    render(<Scanner {...props} isTorchOn />);

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  test('turns the torch on after the camera starts', async () => {
    render(<Scanner {...props} isTorchOn />);

    await startCamera();

    expect(setTorchMode).toHaveBeenLastCalledWith('on');
  });

  test('turns the torch off when isTorchOn becomes false', async () => {
    const { rerender } = render(<Scanner {...props} isTorchOn />);
    await startCamera();

    rerender(<Scanner {...props} />);

    expect(setTorchMode).toHaveBeenLastCalledWith('off');
  });

  test('does not set the torch after the camera stops', async () => {
    const { rerender } = render(<Scanner {...props} />);
    await startCamera();
    await stopCamera();

    rerender(<Scanner {...props} isTorchOn />);

    expect(setTorchMode).not.toHaveBeenCalledWith('on');
  });

  test('does not report an interrupted torch request as a camera failure', async () => {
    setTorchMode.mockRejectedValue(new Error('Camera is not active'));
    render(<Scanner {...props} isTorchOn />);

    await startCamera();

    expect(props.onError).not.toHaveBeenCalled();
  });

  test('reports a camera failure', () => {
    render(<Scanner {...props} />);

    getCameraProps().onError(new Error('Camera is disabled'));

    expect(props.onError).toHaveBeenCalledTimes(1);
  });

  test('requests the back camera by position when no device is listed', () => {
    useCameraDevice.mockReturnValue(undefined);

    render(<Scanner {...props} />);

    expect(getCameraProps().device).toBe('back');
  });

  test('keeps the camera stopped while isActive is false', () => {
    render(<Scanner {...props} isActive={false} />);

    expect(getCameraProps().isActive).toBe(false);
  });
});

describe('iOS decoding', () => {
  test('reports every barcode of a frame in one call', () => {
    render(<IosScanner {...props} />);

    getIosOutputOptions().onObjectsScanned([
      { type: 'code-39', value: 'A0012345' },
      { type: 'code-39', value: undefined },
      { type: 'code-39', value: '0048821' },
    ]);

    expect(props.onDecode.mock.calls).toEqual([[['A0012345', '0048821']]]);
  });

  test.each([
    {
      formats: ['upc-a'],
      type: 'ean-13',
      value: '0012345678905',
      expected: '012345678905',
    },
    {
      formats: ['upc-a', 'ean-13'],
      type: 'ean-13',
      value: '0012345678905',
      expected: '012345678905',
    },
    {
      formats: ['upc-a', 'ean-13'],
      type: 'ean-13',
      value: '4006381333931',
      expected: '4006381333931',
    },
    {
      formats: ['ean-13'],
      type: 'ean-13',
      value: '0012345678905',
      expected: '0012345678905',
    },
    {
      formats: ['upc-a', 'code-128'],
      type: 'code-128',
      value: '0012345678905',
      expected: '0012345678905',
    },
  ])(
    'reads $type $value as $expected with $formats enabled',
    ({ formats, type, value, expected }) => {
      render(<IosScanner {...props} formats={formats} />);

      getIosOutputOptions().onObjectsScanned([{ type, value }]);

      expect(props.onDecode).toHaveBeenCalledWith([expected]);
    },
  );

  test('ignores an EAN-13 barcode when only UPC-A is enabled', () => {
    render(<IosScanner {...props} formats={['upc-a']} />);

    getIosOutputOptions().onObjectsScanned([
      { type: 'ean-13', value: '4006381333931' },
    ]);

    expect(props.onDecode).not.toHaveBeenCalled();
  });

  test("enables only the institution's formats", () => {
    render(
      <IosScanner
        {...props}
        formats={['codabar', 'qr-code', 'upc-a', 'ean-13']}
      />,
    );

    expect(getIosOutputOptions().types).toEqual(['codabar', 'qr', 'ean-13']);
  });

  test('keeps the same types array across renders', () => {
    const { rerender } = render(<IosScanner {...props} />);
    const { types } = getIosOutputOptions();

    rerender(<IosScanner {...props} isTorchOn />);

    expect(getIosOutputOptions().types).toBe(types);
  });

  test('starts a dual-lens device on its wide lens', () => {
    render(<IosScanner {...props} />);

    expect(getCameraProps().zoom).toBe(2);
  });
});

describe('Android decoding', () => {
  test('reports every barcode of a frame in one call', () => {
    render(<AndroidScanner {...props} />);

    getAndroidOutputOptions().onBarcodeScanned([
      { rawValue: 'A0012345' },
      { rawValue: undefined },
      { rawValue: '0048821' },
    ]);

    expect(props.onDecode.mock.calls).toEqual([[['A0012345', '0048821']]]);
  });

  test('keeps the 12 digits of a UPC-A barcode', () => {
    render(<AndroidScanner {...props} formats={['upc-a']} />);

    getAndroidOutputOptions().onBarcodeScanned([
      { format: 'upc-a', rawValue: '012345678905' },
    ]);

    expect(props.onDecode).toHaveBeenCalledWith(['012345678905']);
  });

  test('does not report a frame without a barcode', () => {
    render(<AndroidScanner {...props} />);

    getAndroidOutputOptions().onBarcodeScanned([]);

    expect(props.onDecode).not.toHaveBeenCalled();
  });

  test("passes the institution's formats array without copying it", () => {
    render(<AndroidScanner {...props} />);

    expect(getAndroidOutputOptions().barcodeFormats).toBe(props.formats);
  });

  test('reports a decoder failure', () => {
    render(<AndroidScanner {...props} />);

    getAndroidOutputOptions().onError(new Error('Model is unavailable'));

    expect(props.onError).toHaveBeenCalledTimes(1);
  });
});
