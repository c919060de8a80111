import { useEffect, useEffectEvent, useRef } from 'react';
import type { BarcodeScannerProps } from '../../src/platform/app-dependencies';
import { decodeBarcodes } from './decode-barcodes';
import { setDeviceState, useDeviceState } from './device-state';
import { Webcam } from './Webcam';

const FRAME_INTERVAL_MS = 200;

function CameraFeed({
  formats,
  onDecode,
  onStart,
  onError,
}: BarcodeScannerProps) {
  const camera = useDeviceState('camera');
  const cardUrl = useDeviceState('cardUrl');
  const imageRef = useRef<HTMLImageElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportStart = useEffectEvent(onStart);
  const reportError = useEffectEvent(onError);

  const scanFrame = useEffectEvent(async () => {
    const source = imageRef.current ?? videoRef.current;
    const rawValues = source ? await decodeBarcodes(source, formats) : [];
    if (rawValues.length > 0) {
      onDecode(rawValues);
    }
  });

  useEffect(() => {
    if (camera === 'failing') {
      reportError();
    } else {
      reportStart({ hasTorch: camera === 'cards' });
    }
  }, [camera]);

  useEffect(() => {
    const timer = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setDeviceState({ cardUrl: '' });
    };
  }, []);

  if (camera === 'webcam') {
    return <Webcam videoRef={videoRef} onError={onError} />;
  }
  return camera === 'cards' && cardUrl ? (
    <img ref={imageRef} src={cardUrl} alt="" />
  ) : null;
}

export function BarcodeScanner(props: BarcodeScannerProps) {
  return (
    <div className="fill-parent camera" data-torch={props.isTorchOn}>
      {props.isActive && <CameraFeed {...props} />}
    </div>
  );
}
