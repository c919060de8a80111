import { combineSlices } from '@reduxjs/toolkit';
import { backendQueries } from './backend-queries';
import { deviceSlice } from './slices/device-slice';
import { scansReducer } from './slices/scans-slice';
import { sessionSlice } from './slices/session-slice';
import { settingsSlice } from './slices/settings-slice';
import { toastSlice } from './slices/toast-slice';

export const rootReducer = combineSlices(
  backendQueries,
  deviceSlice,
  { scans: scansReducer },
  sessionSlice,
  settingsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
