import { configureStore } from '@reduxjs/toolkit';
import type { AppDependencies } from '../platform/app-dependencies';
import { backendQueries } from './backend-queries';
import { createCacheResetMiddleware } from './middleware/cache-reset';
import { listedResidentsMiddleware } from './middleware/listed-residents';
import { createPersistenceMiddleware } from './middleware/persistence';
import { rootReducer } from './root-reducer';
import type { StoreContext } from './thunk-types';

export function createAppStore(dependencies: AppDependencies) {
  const context: StoreContext = {
    dependencies,
    runningRecordIds: new Set(),
    lastQueuePass: Promise.resolve(),
  };
  return configureStore({
    reducer: rootReducer,
    // The state holds the access token and resident details.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every scan record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        backendQueries.middleware,
        listedResidentsMiddleware,
        createCacheResetMiddleware(dependencies),
        createPersistenceMiddleware(context),
      ),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
