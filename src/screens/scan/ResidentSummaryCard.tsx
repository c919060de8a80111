import type { Resident } from '@foyer/core';
import { ResidentCard } from '../../components/resident/ResidentCard';
import { useResidencyNotice } from '../../components/resident/use-residency-notice';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { useGetResidentQuery } from '../../redux/backend-queries';
import { TONE_COLORS } from '../../themes/palettes';

function ResidencyLines({ resident }: { resident: Resident }) {
  const isShortScreen = useIsShortScreen();
  const { tone, title, message } = useResidencyNotice(resident);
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
      <ResidentCard resident={resident} showsStatus={false} onPress={onPress}>
        <ResidencyLines resident={resident} />
      </ResidentCard>
    )
  );
}
