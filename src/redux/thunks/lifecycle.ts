import { createStateRepository } from '../../services/storage/state-repository';
import { signedOut, stateRestored } from '../actions';
import {
  connectivityChanged,
  foregroundChanged,
  selectStorageStatus,
  storageOpenFailed,
} from '../slices/device-slice';
import type { Thunk } from '../thunk-types';
import { processQueue } from './queue';

function loadStoredState(): Thunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const repository = createStateRepository(
      await context.dependencies.openStorage(),
    );
    const storedState = repository.loadState();
    context.repository = repository;
    dispatch(stateRestored(storedState));
    if (!storedState.session && storedState.scanRecords.length > 0) {
      // The session was unreadable, so the owner of these scans is unknown.
      dispatch(signedOut());
    }
  };
}

/** Loads the stored state once. After a failure, the next call tries again. */
function restoreState(): Thunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    context.pendingRestore ??= dispatch(loadStoredState()).catch(() => {
      context.pendingRestore = undefined;
      dispatch(storageOpenFailed());
    });
    return context.pendingRestore;
  };
}

/** Restores the stored state if necessary, then purges old scans and runs every waiting job. */
export function restoreAndProcessQueue(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(restoreState());
    if (selectStorageStatus(getState()) === 'open') {
      await dispatch(processQueue('all'));
    }
  };
}

/** A change from Wi-Fi to cellular is reported as connected twice, and also runs the jobs. */
export function handleConnectivityChange(isConnected: boolean): Thunk {
  return dispatch => {
    dispatch(connectivityChanged(isConnected));
    if (isConnected) {
      void dispatch(restoreAndProcessQueue());
    }
  };
}

export function handleForegroundChange(isForeground: boolean): Thunk {
  return dispatch => {
    dispatch(foregroundChanged(isForeground));
    if (isForeground) {
      void dispatch(restoreAndProcessQueue());
    }
  };
}
