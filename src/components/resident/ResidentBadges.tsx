import {
  calculateAge,
  findAgeThreshold,
  type Resident,
  type ResidentStatus,
} from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/use-session';
import { useToday } from '../../hooks/use-today';
import { spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { Badge, type BadgeProps } from '../badges/Badge';

const STATUS_TONES: Record<ResidentStatus, Tone> = {
  Current: 'success',
  Tentative: 'warning',
  Cancelled: 'danger',
  CheckedOut: 'neutral',
  Unknown: 'neutral',
};

interface ResidentBadgesProps {
  resident: Resident;
  /** By default "Current" is omitted, so that the exceptions stand out in a list. */
  showsStatus?: boolean;
  showsAge?: boolean;
}

export function ResidentBadges({
  resident,
  showsStatus = resident.status !== 'Current',
  showsAge,
}: ResidentBadgesProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { ageThresholds } = useSession().institution;
  const { status, dateOfBirth, isConfidential } = resident;
  const ageThreshold =
    dateOfBirth &&
    findAgeThreshold(calculateAge(dateOfBirth, today), ageThresholds);

  const badges: BadgeProps[] = [];
  if (status && showsStatus) {
    badges.push({
      label: t(`resident.status.${status}`),
      tone: STATUS_TONES[status],
    });
  }
  if (showsAge && ageThreshold) {
    badges.push({
      label: t('resident.underAge', { age: ageThreshold }),
      tone: 'warning',
    });
  }
  if (isConfidential) {
    badges.push({ label: t('resident.confidential'), tone: 'danger' });
  }

  return (
    badges.length > 0 && (
      <View style={styles.row}>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
