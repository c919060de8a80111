import {
  getResidencyStatus,
  type ResidencyStatus,
  type Resident,
} from '@foyer/core';
import { selectSettings } from '../redux/slices/settings-slice';
import { useStoreSelector } from '../redux/store-hooks';
import { useToday } from './use-today';

export function useResidencyStatus(resident: Resident): ResidencyStatus {
  const { assignedBuildingId } = useStoreSelector(selectSettings);
  return getResidencyStatus(resident, assignedBuildingId, useToday());
}
