import { useEffect, useEffectEvent, type RefObject } from 'react';

interface WebcamProps {
  videoRef: RefObject<HTMLVideoElement | null>;
  onError(): void;
}

export function Webcam({ videoRef, onError }: WebcamProps) {
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    async function startTracks() {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          video: { facingMode: 'environment', width: 1280 },
        });
        if (videoRef.current) {
          videoRef.current.srcObject = stream;
        }
        return stream.getTracks();
      } catch {
        reportError();
        return [];
      }
    }

    const pendingTracks = startTracks();
    return () => {
      void pendingTracks.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [videoRef]);

  return (
    <video ref={videoRef} className="fill-parent" autoPlay muted playsInline />
  );
}
