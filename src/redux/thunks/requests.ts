import type { Institution } from '@foyer/core';
import { settleRequest, type ApiResult } from '../../services/api/api-result';
import type {
  RequestContext,
  ResidentApi,
} from '../../services/api/resident-api';
import { isWithinSession } from '../../services/auth/session-period';
import type { Session } from '../../services/storage/stored-schemas';
import { selectActiveSession, sessionExpired } from '../slices/session-slice';
import type { Thunk } from '../thunk-types';

export function createRequestContext({
  institution,
  accessToken,
}: Session): RequestContext {
  return { apiBaseUrl: institution.apiBaseUrl, accessToken };
}

export function fetchInstitutions(): Thunk<Promise<ApiResult<Institution[]>>> {
  return (_dispatch, _getState, { dependencies }) =>
    settleRequest(dependencies.residentApi.listInstitutions());
}

export function checkSessionExpiry(): Thunk {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (session && !isWithinSession(session, Date.now())) {
      dispatch(sessionExpired());
    }
  };
}

/**
 * Sends a request under the active session, and expires that session on a 401.
 * A response that outlives its session is discarded and reported as `unauthorized`.
 */
export function sendAuthorizedRequest<Data>(
  sendRequest: (api: ResidentApi, context: RequestContext) => Promise<Data>,
): Thunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { dependencies }) => {
    dispatch(checkSessionExpiry());
    const session = selectActiveSession(getState());
    if (!session) {
      return { error: { kind: 'unauthorized' } };
    }

    const result = await settleRequest(
      sendRequest(dependencies.residentApi, createRequestContext(session)),
    );
    if (selectActiveSession(getState()) !== session) {
      return { error: { kind: 'unauthorized' } };
    }
    if (result.error?.kind === 'unauthorized') {
      dispatch(sessionExpired());
    }
    return result;
  };
}
