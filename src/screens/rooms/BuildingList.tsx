import type { Building } from '@foyer/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/icons/IconCircle';
import { BuildingIcon } from '../../components/icons/icons';
import { FilterableList } from '../../components/lists/FilterableList';
import { ListRow } from '../../components/lists/ListRow';
import { useListBuildingsQuery } from '../../redux/backend-queries';
import { selectSettings } from '../../redux/slices/settings-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { sizes } from '../../themes/metrics';

type RowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'>;

interface BuildingListProps {
  header?: ReactElement;
  getRowProps(building: Building, isAssigned: boolean): RowProps;
}

/** Lists the buildings, with the user's own first. */
export function BuildingList({ header, getRowProps }: BuildingListProps) {
  const { t } = useTranslation();
  const { assignedBuildingId } = useStoreSelector(selectSettings);
  const query = useListBuildingsQuery(undefined);
  const isAssigned = ({ id }: Building) => id === assignedBuildingId;
  const buildings = query.currentData
    ?.slice()
    .sort(
      (left, right) => Number(isAssigned(right)) - Number(isAssigned(left)),
    );

  return (
    <FilterableList
      query={{ ...query, currentData: buildings }}
      filterLabel={t('rooms.buildingFilter')}
      noMatchTitle={t('rooms.noBuildingMatch')}
      emptyContent={{
        icon: BuildingIcon,
        tone: 'neutral',
        title: t('rooms.noBuildingsTitle'),
        message: t('rooms.noBuildingsMessage'),
      }}
      header={header}
      renderRow={building => (
        <ListRow
          title={building.name}
          leading={
            <IconCircle
              icon={BuildingIcon}
              tone={isAssigned(building) ? 'success' : 'neutral'}
              size={sizes.touchTarget}
            />
          }
          {...getRowProps(building, isAssigned(building))}
        />
      )}
    />
  );
}
