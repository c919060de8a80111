import { useEffect } from 'react';
import { ToastHost } from '../components/overlays/ToastHost';
import { useAppLifecycle } from '../hooks/use-app-lifecycle';
import { useDependencies } from '../hooks/use-dependencies';
import { selectStorageStatus } from '../redux/slices/device-slice';
import { useStoreSelector } from '../redux/store-hooks';
import { StorageErrorScreen } from '../screens/startup/StorageErrorScreen';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until the stored state has loaded, or failed to. */
export function StartupGate() {
  useAppLifecycle();
  const { display } = useDependencies();
  const storageStatus = useStoreSelector(selectStorageStatus);
  const isOpening = storageStatus === 'opening';

  useEffect(() => {
    if (!isOpening) {
      display.hideSplashScreen();
    }
  }, [display, isOpening]);

  return (
    <>
      {storageStatus === 'open' && <RootNavigator />}
      {storageStatus === 'unavailable' && <StorageErrorScreen />}
      <ToastHost />
    </>
  );
}
