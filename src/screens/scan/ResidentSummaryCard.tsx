import type { Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { describeResidency } from '../../components/resident/residency-appearance';
import { ResidentCard } from '../../components/resident/ResidentCard';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { useResidencyStatus } from '../../hooks/use-residency-status';
import { formatResidentName } from '../../i18n/resident-labels';
import { useGetResidentQuery } from '../../redux/backend-queries';
import { TONE_COLORS } from '../../themes/palettes';

function ResidencyLines({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { tone, title, message } = describeResidency(
    t,
    useResidencyStatus(resident),
  );
  useAnnouncement(`${formatResidentName(t, resident)}. ${title}`);
  return (
    <>
      <ThemedText color={TONE_COLORS[tone]} isBold>
        {title}
      </ThemedText>
      {!isShortScreen && <Caption numberOfLines={1}>{message}</Caption>}
    </>
  );
}

interface ResidentSummaryCardProps {
  entryId: string;
  onPress(): void;
}

export function ResidentSummaryCard({
  entryId,
  onPress,
}: ResidentSummaryCardProps) {
  const { currentData: resident } = useGetResidentQuery(entryId);
  return (
    resident && (
      <ResidentCard resident={resident} onPress={onPress}>
        <ResidencyLines resident={resident} />
      </ResidentCard>
    )
  );
}
