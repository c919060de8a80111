import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionBanner } from '../../components/feedback/SessionBanner';
import {
  FlashlightIcon,
  KeyboardIcon,
  RepeatIcon,
} from '../../components/icons/icons';
import type { LatestLookup } from '../../hooks/use-latest-lookup';
import { useOpenNumberSearch } from '../../hooks/use-open-number-search';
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

interface CameraOverlayProps {
  latestLookup: LatestLookup | null;
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange(isOn: boolean): void;
}

function CameraOverlayContent({
  latestLookup,
  hasTorch,
  isTorchOn,
  onTorchChange,
}: CameraOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const openNumberSearch = useOpenNumberSearch();
  const { isContinuousScanEnabled } = useStoreSelector(selectSettings);
  return (
    <>
      <View style={[styles.topPanel, { paddingTop: insets.top }]}>
        <SessionBanner />
        <ScanStatusPills />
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
              onPress={() => onTorchChange(!isTorchOn)}
            />
          )}
          <CameraControl
            icon={KeyboardIcon}
            label={t('scan.typeNumber')}
            onPress={openNumberSearch}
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
    </>
  );
}

/** Memoized so that stopping the camera adds no work to the frame that opens Resident detail. */
export const CameraOverlay = memo(CameraOverlayContent);

const useStyles = createThemedStyles(palette => ({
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
