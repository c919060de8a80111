import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { Touchable } from '../../components/buttons/Touchable';
import { RetryIcon } from '../../components/icons/icons';
import { SwipeToDelete } from '../../components/lists/SwipeToDelete';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import type { ScanRecord } from '../../services/storage/stored-schemas';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { TONE_COLORS, type Tone } from '../../themes/palettes';
import { createThemedStyles, usePalette } from '../../themes/theme-context';
import { ScanSheet } from './ScanSheet';
import { ScanSummary } from './ScanSummary';
import { useScanActions } from './use-scan-actions';

const STATE_TONES: Record<ScanRecord['state'], Tone> = {
  Pending: 'warning',
  Resolved: 'success',
  NotFound: 'neutral',
  Error: 'danger',
};

function ScanRowContent({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScanRecord } = useResidentNavigation();
  const { retryScan, toggleFlag, deleteScan } = useScanActions(record);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tone = STATE_TONES[record.state];
  const stripeColor = usePalette()[TONE_COLORS[tone]];

  function openRecord() {
    if (record.state === 'Resolved') {
      openScanRecord(record, 'Recent');
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <View style={styles.row}>
      <SwipeToDelete
        isSwiped={isSwiped}
        onSwipeChange={setIsSwiped}
        onDelete={deleteScan}
      >
        <View style={styles.card}>
          <View style={{ width: sizes.stripe, backgroundColor: stripeColor }} />
          <View style={layoutStyles.fill}>
            <Touchable
              disabled={isSwiped}
              onPress={openRecord}
              onLongPress={toggleFlag}
              accessibilityActions={[
                {
                  name: 'flag',
                  label: t(record.flagged ? 'action.unflag' : 'action.flag'),
                },
                { name: 'delete', label: t('action.delete') },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'delete'
                  ? deleteScan()
                  : toggleFlag()
              }
            >
              <ScanSummary record={record} tone={tone} />
            </Touchable>
            {record.state === 'Error' && record.errorKind !== 'forbidden' && (
              <View style={styles.retry}>
                <TextButton
                  icon={RetryIcon}
                  label={t('action.retry')}
                  onPress={retryScan}
                />
              </View>
            )}
          </View>
        </View>
      </SwipeToDelete>
      {isSheetOpen && record.state !== 'Resolved' && (
        <ScanSheet record={record} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

/** Memoized so that a change to one record does not render every row again. */
export const ScanRow = memo(ScanRowContent);

const useStyles = createThemedStyles(palette => ({
  row: {
    overflow: 'hidden',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radii.field,
  },
  card: { flexDirection: 'row', backgroundColor: palette.card },
  retry: { borderTopWidth: sizes.border, borderTopColor: palette.border },
}));
