import type { Middleware } from '@reduxjs/toolkit';
import { backendQueries, cacheResidents } from '../backend-queries';

const { listOccupants, searchResidentsByName } = backendQueries.endpoints;

/** Caches a list's residents when it arrives, not when a row is tapped: by then the row can be hours old. */
export const listedResidentsMiddleware: Middleware =
  store => next => action => {
    if (listOccupants.matchFulfilled(action)) {
      store.dispatch(cacheResidents(action.payload));
    } else if (searchResidentsByName.matchFulfilled(action)) {
      const { residents, similarResidents } = action.payload;
      store.dispatch(cacheResidents([...residents, ...similarResidents]));
    }
    return next(action);
  };
