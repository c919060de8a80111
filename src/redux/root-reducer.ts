import { combineSlices } from '@reduxjs/toolkit';
import { backendQueries } from './backend-queries';
import { deviceSlice } from './slices/device-slice';
import { scansSlice } from './slices/scans-slice';
import { sessionSlice } from './slices/session-slice';
import { settingsSlice } from './slices/settings-slice';
import { toastSlice } from './slices/toast-slice';

export const rootReducer = combineSlices(
  backendQueries,
  deviceSlice,
  scansSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
