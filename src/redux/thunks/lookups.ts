import { createPendingRecord } from '../../services/queue/scan-transitions';
import type { Scan, ScanRecord } from '../../services/storage/stored-schemas';
import { scanAdded, scanUpdated } from '../slices/scans-slice';
import type { Thunk } from '../thunk-types';
import { runLookupJob, type LookupResult } from './lookup-job';
import { scheduleQueuePass } from './queue';

type ScanInput = Pick<
  Scan,
  'institutionId' | 'kind' | 'rawValue' | 'studentNumber'
>;

/** Stores a Pending record with its job, and returns the record's ID. */
export function enqueueLookup(input: ScanInput): Thunk<string> {
  return (dispatch, _getState, { dependencies }) => {
    const id = dependencies.cryptography.createUuid();
    const now = Date.now();
    const scan = { ...input, id, scannedAt: now, flagged: false };
    dispatch(scanAdded(createPendingRecord(scan, now)));
    return id;
  };
}

/** Runs a lookup that the user started: at once, whatever else is waiting or running. */
export function runLookupNow(
  recordId: string,
): Thunk<Promise<LookupResult | null>> {
  return async dispatch => {
    const result = await dispatch(runLookupJob(recordId));
    dispatch(scheduleQueuePass());
    return result;
  };
}

export function retryLookup(
  record: ScanRecord,
): Thunk<Promise<LookupResult | null>> {
  return dispatch => {
    if (record.state === 'Error') {
      const { errorKind, ...scan } = record;
      dispatch(scanUpdated(createPendingRecord(scan, Date.now())));
    }
    return dispatch(runLookupNow(record.id));
  };
}
