import { getResidencyStatus, type Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useToday } from '../../hooks/use-today';
import { formatResidentName } from '../../i18n/resident-labels';
import { selectSettings } from '../../redux/slices/settings-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import type { MessageContent } from '../feedback/message-content';
import { describeResidency } from './residency-appearance';

/** Describes where `resident` lives today, and announces it unless that is confidential. */
export function useResidencyNotice(resident: Resident): MessageContent {
  const { t } = useTranslation();
  const { assignedBuildingId } = useStoreSelector(selectSettings);
  const status = getResidencyStatus(resident, assignedBuildingId, useToday());
  const notice = describeResidency(t, status);
  useAnnouncement(
    resident.isConfidential
      ? t('resident.confidentialTitle')
      : `${formatResidentName(t, resident)}. ${notice.title}`,
  );
  return notice;
}
