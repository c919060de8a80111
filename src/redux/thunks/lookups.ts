import { getEarliestSessionTime } from '../../services/auth/session-period';
import { createPendingRecord } from '../../services/queue/scan-transitions';
import type { Scan, ScanRecord } from '../../services/storage/stored-schemas';
import { scanAdded, scanUpdated } from '../slices/scans-slice';
import { selectSession } from '../slices/session-slice';
import { toastShown } from '../slices/toast-slice';
import type { Thunk } from '../thunk-types';
import {
  runLookupJob,
  showLateResultToast,
  type LookupResult,
} from './lookup-job';
import { scheduleQueuePass } from './queue';

type ScanInput = Pick<
  Scan,
  'institutionId' | 'kind' | 'rawValue' | 'studentNumber'
>;

/** Stores a Pending record with its job, and returns the record's ID. */
export function enqueueLookup(input: ScanInput): Thunk<string> {
  return (dispatch, getState, { dependencies }) => {
    const id = dependencies.cryptography.createUuid();
    const session = selectSession(getState());
    // A scan dated by a clock that is days behind would be purged once the clock is corrected.
    const now = Math.max(
      Date.now(),
      session ? getEarliestSessionTime(session) : 0,
    );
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

/** Runs a Pending or Error record again at the user's request, and reports the outcome in a toast. */
export function retryLookup(record: ScanRecord): Thunk<Promise<void>> {
  return async dispatch => {
    if (record.state === 'Error') {
      const { errorKind, ...scan } = record;
      dispatch(scanUpdated(createPendingRecord(scan, Date.now())));
    }
    const result = await dispatch(runLookupNow(record.id));
    if (result?.record.state === 'Pending') {
      dispatch(toastShown({ messageKey: 'stillPending' }));
    } else if (result) {
      dispatch(showLateResultToast(result));
    }
  };
}
