import type { Resident } from '@foyer/core';
import { Keyboard } from 'react-native';
import type { ScanContext } from '../navigation/routes';
import { cacheResident } from '../redux/backend-queries';
import { useStoreDispatch } from '../redux/store-hooks';
import type { ResolvedScanRecord } from '../services/storage/stored-schemas';
import { useRootNavigation } from './use-root-navigation';

export function useResidentNavigation() {
  const navigation = useRootNavigation();
  const dispatch = useStoreDispatch();

  function openResident(resident: Resident, scanContext?: ScanContext) {
    Keyboard.dismiss();
    dispatch(cacheResident(resident));
    navigation.navigate('ResidentDetail', {
      entryId: resident.entryId,
      ...scanContext,
    });
  }

  function openScanRecord(
    { id, entryId }: ResolvedScanRecord,
    origin: ScanContext['origin'],
  ) {
    const scanContext = { scanRecordId: id, origin };
    if (entryId) {
      navigation.navigate('ResidentDetail', { entryId, ...scanContext });
    } else {
      navigation.navigate('ResidentChooser', scanContext);
    }
  }

  return { openResident, openScanRecord };
}
