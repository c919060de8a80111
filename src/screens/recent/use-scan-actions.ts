import { scansRemoved } from '../../redux/slices/scans-slice';
import { toastShown } from '../../redux/slices/toast-slice';
import { useStoreDispatch } from '../../redux/store-hooks';
import { showLateResultToast } from '../../redux/thunks/lookup-job';
import { retryLookup } from '../../redux/thunks/lookups';
import { toggleScanFlag } from '../../redux/thunks/recent-scans';
import type { ScanRecord } from '../../services/storage/stored-schemas';

export function useScanActions(record: ScanRecord) {
  const dispatch = useStoreDispatch();

  async function retryScan() {
    const result = await dispatch(retryLookup(record));
    if (result?.record.state === 'Pending') {
      dispatch(toastShown({ messageKey: 'stillPending' }));
    } else if (result) {
      dispatch(showLateResultToast(result));
    }
  }

  return {
    retryScan,
    toggleFlag: () => dispatch(toggleScanFlag(record)),
    deleteScan: () => dispatch(scansRemoved([record.id])),
  };
}
