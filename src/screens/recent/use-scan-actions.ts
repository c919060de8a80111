import { scansRemoved } from '../../redux/slices/scans-slice';
import { useStoreDispatch } from '../../redux/store-hooks';
import { retryLookup } from '../../redux/thunks/lookups';
import { toggleScanFlag } from '../../redux/thunks/recent-scans';
import type { ScanRecord } from '../../services/storage/stored-schemas';

export function useScanActions(record: ScanRecord) {
  const dispatch = useStoreDispatch();
  return {
    retryScan: () => dispatch(retryLookup(record)),
    toggleFlag: () => dispatch(toggleScanFlag(record)),
    deleteScan: () => dispatch(scansRemoved([record.id])),
  };
}
