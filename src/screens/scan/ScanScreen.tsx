import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import type { TabRoutes } from '../../navigation/routes';
import { selectIsForeground } from '../../redux/slices/device-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { ColorSchemeContext } from '../../themes/theme-context';
import { CameraUnavailableView } from './CameraUnavailableView';
import { CameraView } from './CameraView';
import { useCameraPermission } from './use-camera-permission';

export function ScanScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Scan'>) {
  const { cameraPermission } = useDependencies();
  const isForeground = useStoreSelector(selectIsForeground);
  const isActive = useIsFocused() && isForeground;
  const { status, requestPermission } = useCameraPermission(isActive);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function openNumberSearch() {
    navigation.navigate('Search', { resetKey: Date.now() });
  }

  if (status === 'granted' && !hasCameraFailed) {
    return (
      <ColorSchemeContext value="dark">
        <CameraView
          isActive={isActive}
          onError={() => setHasCameraFailed(true)}
          onTypeNumber={openNumberSearch}
        />
      </ColorSchemeContext>
    );
  }

  const reason = status === 'granted' ? 'failed' : status;
  const recoveryActions = {
    undetermined: requestPermission,
    denied: () => cameraPermission.openSettings(),
    failed: () => setHasCameraFailed(false),
  };
  return (
    <CameraUnavailableView
      reason={reason}
      onRecover={recoveryActions[reason]}
      onSearchManually={openNumberSearch}
    />
  );
}
