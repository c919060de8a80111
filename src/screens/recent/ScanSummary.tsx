import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Icon } from '../../components/icons/Icon';
import { FlagIcon } from '../../components/icons/icons';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useDependencies } from '../../hooks/use-dependencies';
import { useSession } from '../../hooks/use-session';
import { joinDetails } from '../../i18n/resident-labels';
import { formatClockTime } from '../../services/format/dates';
import { getLookupStatus } from '../../services/queue/lookup-status';
import type { ScanRecord } from '../../services/storage/stored-schemas';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes, spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { createThemedStyles } from '../../themes/theme-context';

function describeRecord(
  t: TFunction,
  record: ScanRecord,
  isSignInRequired: boolean,
) {
  if (record.state !== 'Resolved') {
    const status = getLookupStatus(record, isSignInRequired);
    return {
      title: record.studentNumber,
      detail: t(`lookup.${status}.summary`),
    };
  }
  const title = record.entryId
    ? (record.residentName ?? t('resident.unnamed'))
    : t('lookup.matchCount', { count: record.matchCount });
  return { title, detail: record.studentNumber };
}

interface ScanSummaryProps {
  record: ScanRecord;
  tone: Tone;
}

export function ScanSummary({ record, tone }: ScanSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { uses24HourClock } = useDependencies().locale;
  const isSignInRequired = useSession().isExpired;
  const { time, period } = formatClockTime(record.scannedAt, uses24HourClock);
  const { title, detail } = describeRecord(t, record, isSignInRequired);

  return (
    <View style={styles.summary}>
      <View style={styles.time}>
        <ThemedText variant="row">{time}</ThemedText>
        {period && <Caption>{period}</Caption>}
      </View>
      <View style={styles.body}>
        {/* The badge wraps under the text where less than this basis is left beside it. */}
        <View
          style={[styles.text, { flexBasis: sizes.minTextColumn * fontScale }]}
        >
          <View style={styles.titleLine}>
            <ThemedText
              variant="row"
              numberOfLines={2}
              style={layoutStyles.shrink}
            >
              {title}
            </ThemedText>
            {record.flagged && (
              <View role="img" aria-label={t('recent.flagged')}>
                <Icon
                  icon={FlagIcon}
                  color="warning"
                  size={sizes.iconSmall}
                  isFilled
                />
              </View>
            )}
          </View>
          <Caption>
            {joinDetails(
              record.kind === 'NumberSearch' && t('recent.typed'),
              detail,
            )}
          </Caption>
        </View>
        <Badge label={t(`recent.state.${record.state}`)} tone={tone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  summary: { flexDirection: 'row', paddingVertical: spacing.md },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.timeColumn,
    paddingHorizontal: spacing.sm,
    borderEndWidth: sizes.border,
    borderEndColor: palette.border,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
