import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionBanner } from '../../components/feedback/SessionBanner';
import {
  FlashlightIcon,
  KeyboardIcon,
  RepeatIcon,
} from '../../components/icons/icons';
import { useDependencies } from '../../hooks/use-dependencies';
import { useSession } from '../../hooks/use-session';
import {
  selectSettings,
  settingsChanged,
} from '../../redux/slices/settings-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { CameraControl } from './CameraControl';
import { CardOutline } from './CardOutline';
import { ScanFeedback } from './ScanFeedback';
import { ScanStatusPills } from './ScanStatusPills';
import { useCardScanning } from './use-card-scanning';

interface CameraViewProps {
  isActive: boolean;
  onError(): void;
  onTypeNumber(): void;
}

export function CameraView({
  isActive,
  onError,
  onTypeNumber,
}: CameraViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { BarcodeScanner, display } = useDependencies();
  const { institution } = useSession();
  const dispatch = useStoreDispatch();
  const { isContinuousScanEnabled } = useStoreSelector(selectSettings);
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

      <View style={[styles.topPanel, { paddingTop: insets.top }]}>
        <SessionBanner />
        <ScanStatusPills latestLookup={latestLookup} />
      </View>
      <CardOutline />
      <View style={styles.bottomPanel}>
        <ScanFeedback latestLookup={latestLookup} />
        <View style={styles.controls}>
          {hasTorch && (
            <CameraControl
              icon={FlashlightIcon}
              label={t('scan.torch')}
              isOn={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          <CameraControl
            icon={KeyboardIcon}
            label={t('scan.typeNumber')}
            onPress={onTypeNumber}
          />
          <CameraControl
            icon={RepeatIcon}
            label={t('scan.keepScanning')}
            isOn={isContinuousScanEnabled}
            onPress={() =>
              dispatch(
                settingsChanged({
                  isContinuousScanEnabled: !isContinuousScanEnabled,
                }),
              )
            }
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  topPanel: { flexGrow: 1, backgroundColor: palette.scrim },
  bottomPanel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: palette.scrim,
  },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly' },
}));
