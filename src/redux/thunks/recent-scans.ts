import { millisecondsInDay } from 'date-fns/constants';
import type {
  RetentionDays,
  ScanRecord,
} from '../../services/storage/stored-schemas';
import {
  scansRemoved,
  scanUpdated,
  selectScanRecords,
} from '../slices/scans-slice';
import { selectSettings, settingsChanged } from '../slices/settings-slice';
import type { Thunk } from '../thunk-types';

export function toggleScanFlag(record: ScanRecord) {
  return scanUpdated({ ...record, flagged: !record.flagged });
}

export function clearScans(): Thunk {
  return (dispatch, getState) => {
    dispatch(scansRemoved(selectScanRecords(getState()).map(({ id }) => id)));
  };
}

export function findExpiredScanIds(
  retentionDays: RetentionDays,
): Thunk<string[]> {
  return (_dispatch, getState) => {
    const cutoffTime = Date.now() - retentionDays * millisecondsInDay;
    return selectScanRecords(getState())
      .filter(record => record.scannedAt <= cutoffTime)
      .map(record => record.id);
  };
}

export function purgeExpiredScans(): Thunk {
  return (dispatch, getState) => {
    const { retentionDays } = selectSettings(getState());
    const expiredIds = dispatch(findExpiredScanIds(retentionDays));
    if (expiredIds.length > 0) {
      dispatch(scansRemoved(expiredIds));
    }
  };
}

export function changeRetention(retentionDays: RetentionDays): Thunk {
  return dispatch => {
    dispatch(settingsChanged({ retentionDays }));
    dispatch(purgeExpiredScans());
  };
}
