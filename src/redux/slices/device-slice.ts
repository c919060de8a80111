import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { stateRestored } from '../actions';

interface DeviceState {
  storageStatus: 'opening' | 'open' | 'unavailable';
  /** Null until the first report; the headless task never gets one. */
  isConnected: boolean | null;
  isForeground: boolean;
}

const initialState: DeviceState = {
  storageStatus: 'opening',
  isConnected: null,
  isForeground: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    storageOpenFailed(device) {
      device.storageStatus = 'unavailable';
    },
    connectivityChanged(device, action: PayloadAction<boolean>) {
      device.isConnected = action.payload;
    },
    foregroundChanged(device, action: PayloadAction<boolean>) {
      device.isForeground = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, device => {
      device.storageStatus = 'open';
    }),
  selectors: {
    selectStorageStatus: device => device.storageStatus,
    selectIsConnected: device => device.isConnected,
    selectIsForeground: device => device.isForeground,
  },
});

export const { storageOpenFailed, connectivityChanged, foregroundChanged } =
  deviceSlice.actions;
export const { selectStorageStatus, selectIsConnected, selectIsForeground } =
  deviceSlice.selectors;
