import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { StackScreen } from '../../components/layout/StackScreen';
import { ThemedText } from '../../components/text/ThemedText';
import { formatRoom } from '../../i18n/resident-labels';
import type { RoomParams } from '../../navigation/routes';
import { useListOccupantsQuery } from '../../redux/backend-queries';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes, spacing } from '../../themes/metrics';
import { AdjacentRoomButtons } from './AdjacentRoomButtons';
import { OccupantList } from './OccupantList';

const CARD_HEIGHT = sizes.thumbnail + spacing.xxl;

/** Both the Rooms tab and the root stack show this screen. */
export function OccupantsScreen({
  navigation,
  route,
}: NativeStackScreenProps<{ Occupants: RoomParams }, 'Occupants'>) {
  const { buildingId, buildingName, roomId, roomName } = route.params;
  const { t } = useTranslation();
  const occupantsQuery = useListOccupantsQuery(roomId);
  return (
    <StackScreen title={buildingName}>
      <ThemedText headingLevel={2} variant="title" style={styles.title}>
        {formatRoom(t, roomName)}
      </ThemedText>
      <QueryView
        query={occupantsQuery}
        skeleton={
          <Skeleton style={layoutStyles.cardList}>
            <SkeletonBlock width="36%" height={spacing.gutter} />
            <SkeletonBlock height={CARD_HEIGHT} />
            <SkeletonBlock height={CARD_HEIGHT} />
          </Skeleton>
        }
      >
        {occupants => (
          <OccupantList key={roomId} roomId={roomId} occupants={occupants} />
        )}
      </QueryView>
      <AdjacentRoomButtons
        buildingId={buildingId}
        roomId={roomId}
        onChoose={({ id, name }) =>
          navigation.setParams({ roomId: id, roomName: name })
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
