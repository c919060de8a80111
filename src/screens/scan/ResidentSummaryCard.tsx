import type { Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { describeResidency } from '../../components/resident/residency-appearance';
import { ResidentCard } from '../../components/resident/ResidentCard';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useResidencyStatus } from '../../hooks/use-residency-status';
import { formatResidentName } from '../../i18n/resident-labels';
import { TONE_COLORS } from '../../themes/palettes';

interface ResidentSummaryCardProps {
  resident: Resident;
  onPress(): void;
}

export function ResidentSummaryCard({
  resident,
  onPress,
}: ResidentSummaryCardProps) {
  const { t } = useTranslation();
  const { tone, title, message } = describeResidency(
    t,
    useResidencyStatus(resident),
  );
  useAnnouncement(`${formatResidentName(t, resident)}. ${title}`);
  return (
    <ResidentCard resident={resident} onPress={onPress}>
      <ThemedText color={TONE_COLORS[tone]} isBold>
        {title}
      </ThemedText>
      <Caption>{message}</Caption>
    </ResidentCard>
  );
}
