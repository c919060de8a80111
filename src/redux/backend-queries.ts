import type {
  Building,
  Institution,
  NameSearchRequest,
  NameSearchResult,
  Resident,
  Room,
} from '@foyer/core';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import type { ApiFailure, ApiResult } from '../services/api/api-result';
import type { RequestContext, ResidentApi } from '../services/api/resident-api';
import type { StoreDispatch } from './thunk-types';
import { fetchInstitutions, sendAuthorizedRequest } from './thunks/requests';

/** Older data is loaded again before, or as, a screen shows it. */
export const MAX_DATA_AGE_SECONDS = 60;

/** RTK Query types `dispatch` without this store's state and context. */
function getStoreDispatch({ dispatch }: BaseQueryApi) {
  return dispatch as StoreDispatch;
}

function createQueryFunction<Data, Argument>(
  sendRequest: (
    api: ResidentApi,
    context: RequestContext,
    argument: Argument,
  ) => Promise<Data>,
) {
  return (
    argument: Argument,
    queryApi: BaseQueryApi,
  ): Promise<ApiResult<NoInfer<Data>>> =>
    getStoreDispatch(queryApi)(
      sendAuthorizedRequest((api, context) =>
        sendRequest(api, { ...context, signal: queryApi.signal }, argument),
      ),
    );
}

/** The in-memory cache of backend responses. It is never persisted. */
export const backendQueries = createApi({
  reducerPath: 'backendQueries',
  // RTK Query's placeholder for an API whose endpoints all define `queryFn`.
  baseQuery: fakeBaseQuery<ApiFailure>(),
  keepUnusedDataFor: MAX_DATA_AGE_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    listInstitutions: build.query<Institution[], undefined>({
      queryFn: (_argument, queryApi) =>
        getStoreDispatch(queryApi)(fetchInstitutions()),
    }),
    getResident: build.query<Resident, string>({
      queryFn: createQueryFunction((api, context, entryId) =>
        api.getResident(context, entryId),
      ),
    }),
    findResidentsByNumber: build.query<Resident[], string>({
      queryFn: createQueryFunction((api, context, studentNumber) =>
        api.findResidentsByNumber(context, studentNumber),
      ),
    }),
    searchResidentsByName: build.query<NameSearchResult, NameSearchRequest>({
      queryFn: createQueryFunction((api, context, request) =>
        api.searchResidentsByName(context, request),
      ),
      // Removing the cache entry of a superseded search aborts its request.
      keepUnusedDataFor: 0,
    }),
    listBuildings: build.query<Building[], undefined>({
      queryFn: createQueryFunction((api, context) =>
        api.listBuildings(context),
      ),
    }),
    listRooms: build.query<Room[], string>({
      queryFn: createQueryFunction((api, context, buildingId) =>
        api.listRooms(context, buildingId),
      ),
    }),
    listOccupants: build.query<Resident[], string>({
      queryFn: createQueryFunction((api, context, roomId) =>
        api.listOccupants(context, roomId),
      ),
    }),
  }),
});

export const {
  useListInstitutionsQuery,
  useGetResidentQuery,
  useFindResidentsByNumberQuery,
  useSearchResidentsByNameQuery,
  useListBuildingsQuery,
  useListRoomsQuery,
  useListOccupantsQuery,
} = backendQueries;

function createResidentEntry(resident: Resident) {
  return {
    endpointName: 'getResident',
    arg: resident.entryId,
    value: resident,
  } as const;
}

/** Lets Resident detail show `residents` without a request, until the unused entries expire. */
export function cacheResidents(residents: Resident[]) {
  return backendQueries.util.upsertQueryEntries(
    residents.map(createResidentEntry),
  );
}

/** Lets the chooser and Resident detail show `residents` without a second request. */
export function cacheMatches(studentNumber: string, residents: Resident[]) {
  return backendQueries.util.upsertQueryEntries([
    {
      endpointName: 'findResidentsByNumber',
      arg: studentNumber,
      value: residents,
    },
    ...residents.map(createResidentEntry),
  ]);
}
