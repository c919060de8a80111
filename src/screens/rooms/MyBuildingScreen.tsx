import type { Building } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { IconCircle } from '../../components/icons/IconCircle';
import { CheckIcon, XIcon } from '../../components/icons/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import type { RootScreenProps } from '../../navigation/routes';
import {
  selectSettings,
  settingsChanged,
} from '../../redux/slices/settings-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes } from '../../themes/metrics';
import { BuildingList } from './BuildingList';

export function MyBuildingScreen({
  navigation,
}: RootScreenProps<'MyBuilding'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { assignedBuildingId } = useStoreSelector(selectSettings);

  function assignBuilding(building: Building | null) {
    navigation.goBack();
    dispatch(
      settingsChanged({
        assignedBuildingId: building?.id ?? null,
        assignedBuildingName: building?.name ?? null,
      }),
    );
  }

  function getRowProps(building: Building | null, isSelected: boolean) {
    return {
      role: 'radio' as const,
      'aria-checked': isSelected,
      hasChevron: false,
      trailing: isSelected && <Icon icon={CheckIcon} color="success" />,
      onPress: () => assignBuilding(building),
    };
  }

  return (
    <StackScreen title={t('myBuilding.title')}>
      <BuildingList
        getRowProps={getRowProps}
        header={
          <>
            <View style={layoutStyles.toolbar}>
              <Caption>{t('myBuilding.explanation')}</Caption>
            </View>
            <ListRow
              title={t('myBuilding.none')}
              leading={
                <IconCircle
                  icon={XIcon}
                  tone="neutral"
                  size={sizes.touchTarget}
                />
              }
              {...getRowProps(null, assignedBuildingId === null)}
            />
          </>
        }
      />
    </StackScreen>
  );
}
