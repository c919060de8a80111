import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout/TabScreen';
import { Caption } from '../../components/text/Caption';
import type { RoomsScreenProps } from '../../navigation/routes';
import { BuildingList } from './BuildingList';

export function BuildingPickerScreen({
  navigation,
}: RoomsScreenProps<'BuildingPicker'>) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tab.Rooms')}>
      <BuildingList
        getRowProps={({ id, name }, isAssigned) => ({
          children: isAssigned && (
            <Caption color="success">{t('myBuilding.title')}</Caption>
          ),
          onPress: () =>
            navigation.navigate('RoomPicker', {
              buildingId: id,
              buildingName: name,
            }),
        })}
      />
    </TabScreen>
  );
}
