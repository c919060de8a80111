import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { StateRepository } from '../../services/storage/state-repository';
import { signedOut } from '../actions';
import type { RootState } from '../root-reducer';
import { scanAdded, scansRemoved, scanUpdated } from '../slices/scans-slice';
import { sessionExpired, sessionStarted } from '../slices/session-slice';
import { settingsChanged } from '../slices/settings-slice';
import { toastShown } from '../slices/toast-slice';
import type { StoreContext } from '../thunk-types';

const isScanWrite = isAnyOf(scanAdded, scanUpdated);
const isSessionWrite = isAnyOf(sessionStarted, sessionExpired);

function persistAction(
  repository: StateRepository,
  action: unknown,
  { scans, session, settings }: RootState,
) {
  // The reducer ignores an update to a record that was removed.
  if (isScanWrite(action) && scans.includes(action.payload)) {
    repository.saveScanRecord(action.payload);
  } else if (scansRemoved.match(action)) {
    action.payload.forEach(repository.removeScanRecord);
  } else if (isSessionWrite(action) && session) {
    repository.saveSession(session);
  } else if (settingsChanged.match(action)) {
    repository.saveSettings(settings);
  } else if (signedOut.match(action)) {
    repository.clearState();
    repository.saveSettings(settings);
  }
}

/** Writes each change before `dispatch` returns. After a failed write the change stays in memory. */
export function createPersistenceMiddleware(
  context: StoreContext,
): Middleware<object, RootState> {
  return store => next => action => {
    const result = next(action);
    try {
      if (context.repository) {
        persistAction(context.repository, action, store.getState());
      }
    } catch {
      store.dispatch(toastShown({ messageKey: 'saveFailed' }));
    }
    return result;
  };
}
