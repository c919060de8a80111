import type { Resident } from '@foyer/core';
import { Keyboard } from 'react-native';
import type { ScanContext } from '../navigation/routes';
import type { ResolvedScanRecord } from '../services/storage/stored-schemas';
import { useRootNavigation } from './use-root-navigation';

export function useResidentNavigation() {
  const navigation = useRootNavigation();

  function openResident(resident: Resident, scanContext?: ScanContext) {
    Keyboard.dismiss();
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
