import { findRoomAssignment, type Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MessageView } from '../../components/feedback/MessageView';
import { DoorOpenIcon } from '../../components/icons/icons';
import { ResidentCard } from '../../components/resident/ResidentCard';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { useToday } from '../../hooks/use-today';
import { formatBed } from '../../i18n/resident-labels';
import { layoutStyles } from '../../themes/layout-styles';

interface OccupantListProps {
  roomId: string;
  occupants: Resident[];
}

export function OccupantList({ roomId, occupants }: OccupantListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { openResident } = useResidentNavigation();
  const countLabel = t('rooms.occupantCount', { count: occupants.length });
  useAnnouncement(countLabel);

  function renderOccupant(occupant: Resident) {
    const assignment = findRoomAssignment(occupant, roomId, today);
    const bedLabel = assignment && formatBed(t, assignment);
    return (
      <ResidentCard
        key={occupant.entryId}
        resident={occupant}
        onPress={() => openResident(occupant)}
      >
        {bedLabel && <Caption>{bedLabel}</Caption>}
        {assignment?.isTentative && (
          <Caption color="warning">{t('residency.notCheckedIn')}</Caption>
        )}
      </ResidentCard>
    );
  }

  if (occupants.length === 0) {
    return (
      <MessageView
        icon={DoorOpenIcon}
        tone="neutral"
        title={t('rooms.emptyTitle')}
        message={t('rooms.emptyMessage')}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={layoutStyles.cardList}>
      <ThemedText color="textMuted">{countLabel}</ThemedText>
      {occupants.map(renderOccupant)}
    </ScrollView>
  );
}
