import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icons/Icon';
import { DoorOpenIcon } from '../../components/icons/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { FilterableList } from '../../components/lists/FilterableList';
import { ListRow } from '../../components/lists/ListRow';
import { formatRoom } from '../../i18n/resident-labels';
import type { RoomsScreenProps } from '../../navigation/routes';
import { useListRoomsQuery } from '../../redux/backend-queries';

export function RoomPickerScreen({
  navigation,
  route,
}: RoomsScreenProps<'RoomPicker'>) {
  const { t } = useTranslation();
  const roomsQuery = useListRoomsQuery(route.params.buildingId);
  // The filter matches the displayed name, so that "room 214" finds room 214.
  const rooms = roomsQuery.currentData?.map(({ id, name }) => ({
    id,
    name: formatRoom(t, name),
    roomName: name,
  }));

  return (
    <StackScreen title={route.params.buildingName}>
      <FilterableList
        query={{ ...roomsQuery, currentData: rooms }}
        filterLabel={t('rooms.roomFilter')}
        noMatchTitle={t('rooms.noRoomMatch')}
        emptyContent={{
          icon: DoorOpenIcon,
          tone: 'neutral',
          title: t('rooms.noRoomsTitle'),
          message: t('rooms.noRoomsMessage'),
        }}
        renderRow={({ id, name, roomName }) => (
          <ListRow
            title={name}
            leading={<Icon icon={DoorOpenIcon} color="success" />}
            onPress={() =>
              navigation.navigate('Occupants', {
                ...route.params,
                roomId: id,
                roomName,
              })
            }
          />
        )}
      />
    </StackScreen>
  );
}
