import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { BarcodeScanner as AndroidScanner } from '../../src/platform/scanner/BarcodeScanner.android';
import { BarcodeScanner as IosScanner } from '../../src/platform/scanner/BarcodeScanner.ios';
import { props } from './scanner-props';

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

function FakeCamera({ ref }) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
  return null;
}

const getCameraProps = () => Camera.mock.lastCall[0];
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
