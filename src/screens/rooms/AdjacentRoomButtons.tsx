import type { Room } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
} from '../../components/icons/icons';
import { formatRoom } from '../../i18n/resident-labels';
import { useListRoomsQuery } from '../../redux/backend-queries';
import { layoutStyles } from '../../themes/layout-styles';

const DIRECTIONS = [
  { labelKey: 'rooms.previousRoom', offset: -1, icon: ChevronLeftIcon },
  { labelKey: 'rooms.nextRoom', offset: 1, trailingIcon: ChevronRightIcon },
] as const;

interface AdjacentRoomButtonsProps {
  buildingId: string;
  roomId: string;
  onChoose(room: Room): void;
}

export function AdjacentRoomButtons({
  buildingId,
  roomId,
  onChoose,
}: AdjacentRoomButtonsProps) {
  const { t } = useTranslation();
  const { currentData: rooms = [] } = useListRoomsQuery(buildingId);
  const roomIndex = rooms.findIndex(room => room.id === roomId);
  if (roomIndex === -1) {
    return null;
  }
  return (
    <View style={[layoutStyles.footer, styles.row]}>
      {DIRECTIONS.map(({ labelKey, offset, ...iconProps }) => {
        const room = rooms[roomIndex + offset];
        return (
          <View key={labelKey} style={layoutStyles.fill}>
            {room && (
              <PillButton
                {...iconProps}
                variant="secondary"
                label={formatRoom(t, room.name)}
                accessibilityLabel={t(labelKey, {
                  room: formatRoom(t, room.name),
                })}
                onPress={() => onChoose(room)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
