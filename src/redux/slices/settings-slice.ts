import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../services/storage/stored-schemas';
import { signedOut, stateRestored } from '../actions';

const DEFAULT_SETTINGS: Settings = {
  theme: 'System',
  retentionDays: 7,
  assignedBuildingId: null,
  assignedBuildingName: null,
  isContinuousScanEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(
        stateRestored,
        (settings, { payload }) => payload.settings ?? settings,
      )
      // Theme and retention belong to the phone; the rest belongs to the user.
      .addCase(signedOut, ({ theme, retentionDays }) => ({
        ...DEFAULT_SETTINGS,
        theme,
        retentionDays,
      })),
  selectors: { selectSettings: settings => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
