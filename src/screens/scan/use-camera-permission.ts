import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';

/** Asks once at mount, and reads the status again when `isActive` changes, as after a visit to the phone's settings. */
export function useCameraPermission(isActive: boolean) {
  const { cameraPermission } = useDependencies();
  const [status, setStatus] = useState(() => cameraPermission.getStatus());

  const requestPermission = useCallback(async () => {
    setStatus(await cameraPermission.request());
  }, [cameraPermission]);

  useEffect(() => {
    if (cameraPermission.getStatus() === 'undetermined') {
      void requestPermission();
    }
  }, [cameraPermission, requestPermission]);

  useEffect(() => {
    if (isActive) {
      setStatus(cameraPermission.getStatus());
    }
  }, [cameraPermission, isActive]);

  return { status, requestPermission };
}
