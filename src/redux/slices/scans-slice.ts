import { createAction, createSelector, type Action } from '@reduxjs/toolkit';
import type { ScanRecord } from '../../services/storage/stored-schemas';
import { signedOut, stateRestored } from '../actions';
import { selectActiveSession } from './session-slice';

export const scanAdded = createAction<ScanRecord>('scans/scanAdded');
export const scanUpdated = createAction<ScanRecord>('scans/scanUpdated');
export const scansRemoved = createAction<string[]>('scans/scansRemoved');

/**
 * The state is the list of records, newest first. `createSlice` would have Immer
 * traverse and freeze thousands of records on every scan.
 */
export function scansReducer(
  records: ScanRecord[] = [],
  action: Action,
): ScanRecord[] {
  if (scanAdded.match(action)) {
    return [action.payload, ...records];
  }
  if (scanUpdated.match(action)) {
    const { payload } = action;
    return records.map(record => (record.id === payload.id ? payload : record));
  }
  if (scansRemoved.match(action)) {
    const removedIds = new Set(action.payload);
    return records.filter(record => !removedIds.has(record.id));
  }
  if (stateRestored.match(action)) {
    return action.payload.scanRecords;
  }
  return signedOut.match(action) ? [] : records;
}

interface ScansState {
  scans: ScanRecord[];
}

export function selectScanRecords({ scans }: ScansState) {
  return scans;
}

export function selectScanCount({ scans }: ScansState) {
  return scans.length;
}

export function selectScanRecord({ scans }: ScansState, id?: string) {
  return id === undefined ? undefined : scans.find(record => record.id === id);
}

/** In the creation order of their jobs. `reverse` orders those created in the same millisecond. */
export const selectPendingRecords = createSelector(selectScanRecords, records =>
  records
    .filter(record => record.state === 'Pending')
    .reverse()
    .sort((left, right) => left.job.createdAt - right.job.createdAt),
);

/** Excludes the records whose first lookup is still running. */
export const selectWaitingCount = createSelector(
  [selectPendingRecords, selectActiveSession],
  (records, session) =>
    records.filter(({ job }) => !session || job.nextAttemptAt !== null).length,
);

export const selectFlaggedRecords = createSelector(selectScanRecords, records =>
  records.filter(record => record.flagged),
);
