import { getLegalName, type Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-today';
import {
  formatCurrentLocation,
  formatResidentName,
} from '../../i18n/resident-labels';
import { ListRow } from '../lists/ListRow';
import { Caption } from '../text/Caption';
import { ResidentBadges } from './ResidentBadges';
import { ResidentThumbnail } from './ResidentThumbnail';

interface ResidentRowProps {
  resident: Resident;
  onPress(resident: Resident): void;
}

export function ResidentRow({ resident, onPress }: ResidentRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const name = formatResidentName(t, resident);
  const legalName = getLegalName(resident);
  const location = formatCurrentLocation(t, resident, today);
  return (
    <ListRow
      title={name}
      leading={<ResidentThumbnail resident={resident} />}
      onPress={() => onPress(resident)}
    >
      {legalName && legalName !== name && (
        <Caption>{t('resident.legalNameLine', { name: legalName })}</Caption>
      )}
      {location && <Caption>{location}</Caption>}
      <ResidentBadges resident={resident} />
    </ListRow>
  );
}
