import type { Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { NumberMatches } from '../../components/resident/NumberMatches';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import type { RootScreenProps } from '../../navigation/routes';
import { scanUpdated, selectScanRecord } from '../../redux/slices/scans-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { attachResident } from '../../services/queue/scan-transitions';

export function ResidentChooserScreen({
  route,
}: RootScreenProps<'ResidentChooser'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { openResident } = useResidentNavigation();
  const record = useStoreSelector(state =>
    selectScanRecord(state, route.params.scanRecordId),
  );

  function chooseResident(resident: Resident) {
    if (record?.state === 'Resolved') {
      dispatch(scanUpdated(attachResident(record, resident)));
    }
    openResident(resident, route.params);
  }

  return (
    <StackScreen title={t('chooser.title')}>
      {record && (
        <NumberMatches
          studentNumber={record.studentNumber}
          onChoose={chooseResident}
        />
      )}
    </StackScreen>
  );
}
