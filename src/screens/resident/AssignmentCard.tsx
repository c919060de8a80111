import type { Permission, RoomAssignment } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icons/Icon';
import {
  CalendarClockIcon,
  ClockIcon,
  DoorOpenIcon,
} from '../../components/icons/icons';
import { CardRow } from '../../components/lists/CardRow';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import { useSession } from '../../hooks/use-session';
import {
  formatBed,
  formatDateRange,
  formatLocation,
  joinDetails,
} from '../../i18n/resident-labels';

const ROOMS_PERMISSION: Permission = 'rooms:read';

const ICON_PROPS = {
  currentRoom: { icon: DoorOpenIcon, color: 'success' },
  reservedRoom: { icon: ClockIcon, color: 'warning' },
  upcomingRoom: { icon: CalendarClockIcon, color: 'warning' },
} as const;

interface AssignmentCardProps {
  assignment: RoomAssignment;
  isUpcoming: boolean;
}

export function AssignmentCard({
  assignment,
  isUpcoming,
}: AssignmentCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canReadRooms = useSession().permissions.includes(ROOMS_PERMISSION);
  const activeLabelKey = assignment.isTentative
    ? 'reservedRoom'
    : 'currentRoom';
  const labelKey = isUpcoming ? 'upcomingRoom' : activeLabelKey;

  function openOccupants() {
    const { buildingId, buildingName, roomId, roomName } = assignment;
    navigation.navigate('Occupants', {
      buildingId,
      buildingName,
      roomId,
      roomName,
    });
  }

  return (
    <CardRow
      leading={<Icon {...ICON_PROPS[labelKey]} />}
      onPress={canReadRooms ? openOccupants : undefined}
    >
      <Caption variant="badge" isBold>
        {t(`resident.${labelKey}`)}
      </Caption>
      <ThemedText variant="row">
        {joinDetails(formatLocation(assignment), formatBed(t, assignment))}
      </ThemedText>
      <Caption>{formatDateRange(t, assignment)}</Caption>
    </CardRow>
  );
}
