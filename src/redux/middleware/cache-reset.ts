import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { AppDependencies } from '../../platform/app-dependencies';
import { signedOut } from '../actions';
import { backendQueries } from '../backend-queries';
import { sessionExpired, sessionStarted } from '../slices/session-slice';

const isSessionChange = isAnyOf(sessionStarted, sessionExpired, signedOut);

/** Cached residents and photos belong to one session. Mounted queries refetch after a reset. */
export function createCacheResetMiddleware(
  dependencies: AppDependencies,
): Middleware {
  return store => next => action => {
    const result = next(action);
    if (isSessionChange(action)) {
      store.dispatch(backendQueries.util.resetApiState());
      void dependencies.clearImageCache();
    }
    return result;
  };
}
