import {
  createSelector,
  createSlice,
  current,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ScanRecord } from '../../services/storage/stored-schemas';
import { signedOut, stateRestored } from '../actions';

/** The state is the list of records, newest first. */
export const scansSlice = createSlice({
  name: 'scans',
  initialState: [] as ScanRecord[],
  // `current` avoids creating an Immer draft of each of thousands of records.
  reducers: {
    scanAdded: (records, { payload }: PayloadAction<ScanRecord>) => [
      payload,
      ...current(records),
    ],
    scanUpdated: (records, { payload }: PayloadAction<ScanRecord>) =>
      current(records).map(record =>
        record.id === payload.id ? payload : record,
      ),
    scansRemoved: (records, { payload }: PayloadAction<string[]>) => {
      const removedIds = new Set(payload);
      return current(records).filter(record => !removedIds.has(record.id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (_records, { payload }) => payload.scanRecords)
      .addCase(signedOut, () => []),
  selectors: {
    selectScanRecords: records => records,
    selectScanCount: records => records.length,
    selectScanRecord: (records, id: string | undefined) =>
      id === undefined ? undefined : records.find(record => record.id === id),
  },
});

export const { scanAdded, scanUpdated, scansRemoved } = scansSlice.actions;
export const { selectScanRecords, selectScanCount, selectScanRecord } =
  scansSlice.selectors;

/** In the creation order of their jobs. `reverse` orders those created in the same millisecond. */
export const selectPendingRecords = createSelector(selectScanRecords, records =>
  records
    .filter(record => record.state === 'Pending')
    .reverse()
    .sort((left, right) => left.job.createdAt - right.job.createdAt),
);

export const selectFlaggedRecords = createSelector(selectScanRecords, records =>
  records.filter(record => record.flagged),
);
