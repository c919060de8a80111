import type { Resident } from '@foyer/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { formatResidentName } from '../../i18n/resident-labels';
import { radii, sizes } from '../../themes/metrics';
import { CardRow } from '../lists/CardRow';
import { ThemedText } from '../text/ThemedText';
import { ResidentBadges } from './ResidentBadges';
import { ResidentThumbnail } from './ResidentThumbnail';

interface ResidentCardProps extends PropsWithChildren {
  resident: Resident;
  showsStatus?: boolean;
  onPress(): void;
}

/** `children` are the lines under the name. */
export function ResidentCard({
  resident,
  showsStatus,
  onPress,
  children,
}: ResidentCardProps) {
  const { t } = useTranslation();
  return (
    <CardRow
      leading={
        <ResidentThumbnail
          resident={resident}
          size={sizes.thumbnail}
          borderRadius={radii.card}
        />
      }
      onPress={onPress}
    >
      <ThemedText variant="row" numberOfLines={2}>
        {formatResidentName(t, resident)}
      </ThemedText>
      {children}
      <ResidentBadges resident={resident} showsStatus={showsStatus} showsAge />
    </CardRow>
  );
}
