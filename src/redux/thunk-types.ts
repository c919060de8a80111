import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppDependencies } from '../platform/app-dependencies';
import type { StateRepository } from '../services/storage/state-repository';
import type { deviceSlice } from './slices/device-slice';
import type { scansReducer } from './slices/scans-slice';
import type { sessionSlice } from './slices/session-slice';
import type { settingsSlice } from './slices/settings-slice';

/** One store's dependencies and its non-serializable state. */
export interface StoreContext {
  dependencies: AppDependencies;
  /** Set once storage is open. */
  repository?: StateRepository;
  pendingRestore?: Promise<void>;
  runningRecordIds: Set<string>;
  lastQueuePass: Promise<void>;
  queueTimer?: ReturnType<typeof setTimeout>;
}

/** Omits the query cache, whose own type depends on thunks. */
interface ThunkState {
  device: ReturnType<typeof deviceSlice.reducer>;
  scans: ReturnType<typeof scansReducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
}

export type StoreDispatch = ThunkDispatch<
  ThunkState,
  StoreContext,
  UnknownAction
>;

export type Thunk<Result = void> = ThunkAction<
  Result,
  ThunkState,
  StoreContext,
  UnknownAction
>;
