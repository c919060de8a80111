import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useOpenNumberSearch } from '../../hooks/use-open-number-search';
import { selectIsForeground } from '../../redux/slices/device-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { ColorSchemeContext } from '../../themes/theme-context';
import { CameraUnavailableView } from './CameraUnavailableView';
import { CameraView } from './CameraView';
import { useCameraPermission } from './use-camera-permission';

export function ScanScreen() {
  const { cameraPermission } = useDependencies();
  const isForeground = useStoreSelector(selectIsForeground);
  const isActive = useIsFocused() && isForeground;
  const { status, requestPermission } = useCameraPermission(isActive);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const openNumberSearch = useOpenNumberSearch();

  if (status === 'granted' && !hasCameraFailed) {
    return (
      <ColorSchemeContext value="dark">
        <CameraView
          isActive={isActive}
          onError={() => setHasCameraFailed(true)}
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
