import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/use-dependencies';
import { useSession } from '../../hooks/use-session';
import { createThemedStyles } from '../../themes/theme-context';
import { CameraOverlay } from './CameraOverlay';
import { useCardScanning } from './use-card-scanning';

interface CameraViewProps {
  isActive: boolean;
  onError(): void;
}

export function CameraView({ isActive, onError }: CameraViewProps) {
  const styles = useStyles();
  const { BarcodeScanner, display } = useDependencies();
  const { institution } = useSession();
  const { latestLookup, handleCameraStart, handleDecode } =
    useCardScanning(isActive);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    display.setKeepAwake(true);
    return () => {
      display.setKeepAwake(false);
      setIsTorchOn(false);
    };
  }, [display, isActive]);

  return (
    <View style={styles.screen}>
      {isActive && <StatusBar barStyle="light-content" />}
      <View style={StyleSheet.absoluteFill}>
        <BarcodeScanner
          formats={institution.barcodeFormats}
          isActive={isActive}
          isTorchOn={isTorchOn}
          onDecode={handleDecode}
          onStart={capabilities => {
            setHasTorch(capabilities.hasTorch);
            handleCameraStart();
          }}
          onError={onError}
        />
      </View>

      <CameraOverlay
        latestLookup={latestLookup}
        hasTorch={hasTorch}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
