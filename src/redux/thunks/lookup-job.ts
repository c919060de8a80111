import type { Resident } from '@foyer/core';
import {
  applyFailure,
  applyMatches,
} from '../../services/queue/scan-transitions';
import type { ScanRecord } from '../../services/storage/stored-schemas';
import { cacheMatches } from '../backend-queries';
import { selectIsConnected } from '../slices/device-slice';
import { scanUpdated, selectScanRecord } from '../slices/scans-slice';
import { toastShown } from '../slices/toast-slice';
import type { Thunk } from '../thunk-types';
import { sendAuthorizedRequest } from './requests';

export interface LookupResult {
  record: ScanRecord;
  residents: Resident[];
}

/**
 * Sends the lookup of a Pending record and stores its outcome. Returns null when
 * the job is already running, or its record was removed before the response.
 */
export function runLookupJob(
  recordId: string,
): Thunk<Promise<LookupResult | null>> {
  return async (dispatch, getState, { runningRecordIds }) => {
    const initialRecord = selectScanRecord(getState(), recordId);
    if (initialRecord?.state !== 'Pending' || runningRecordIds.has(recordId)) {
      return null;
    }

    const startedAt = Date.now();
    const wasConnectedAtStart = selectIsConnected(getState());
    runningRecordIds.add(recordId);
    const { data: residents = [], error: failure } = await dispatch(
      sendAuthorizedRequest((api, context) =>
        api.findResidentsByNumber(context, initialRecord.studentNumber),
      ),
    );
    runningRecordIds.delete(recordId);

    const pendingRecord = selectScanRecord(getState(), recordId);
    if (pendingRecord?.state !== 'Pending') {
      return null;
    }
    const record = failure
      ? applyFailure(pendingRecord, {
          failure,
          startedAt,
          finishedAt: Date.now(),
          wasOffline: !wasConnectedAtStart || !selectIsConnected(getState()),
        })
      : applyMatches(pendingRecord, residents);
    if (residents.length > 0) {
      dispatch(cacheMatches(record.studentNumber, residents));
    }
    dispatch(scanUpdated(record));
    return { record, residents };
  };
}

/** Reports a result that must not open, because another person may be at the desk by now. */
export function showLateResultToast({ record }: LookupResult): Thunk {
  return dispatch => {
    if (record.state !== 'Pending') {
      dispatch(
        toastShown({
          messageKey: `late${record.state}`,
          studentNumber: record.studentNumber,
        }),
      );
    }
  };
}
