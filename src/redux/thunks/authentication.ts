import { settleRequest } from '../../services/api/api-result';
import {
  createSignInTransaction,
  type SignInTransaction,
} from '../../services/auth/sign-in-transaction';
import type { Session } from '../../services/storage/stored-schemas';
import { signedOut } from '../actions';
import { selectScanCount } from '../slices/scans-slice';
import { selectSession, sessionStarted } from '../slices/session-slice';
import type { Thunk } from '../thunk-types';
import { processQueue } from './queue';
import { createRequestContext, fetchInstitutions } from './requests';

function isAnotherUser(previous: Session | null, next: Session): boolean {
  return (
    previous !== null &&
    (previous.userId !== next.userId ||
      previous.institution.id !== next.institution.id)
  );
}

/** Fetches the institution again, so that each sign-in picks up its current settings. Returns null on failure. */
export function beginSignIn(
  institutionId: string,
): Thunk<Promise<SignInTransaction | null>> {
  return async (dispatch, _getState, { dependencies }) => {
    const { data: institutions } = await dispatch(fetchInstitutions());
    const institution = institutions?.find(({ id }) => id === institutionId);
    return institution
      ? createSignInTransaction(institution, dependencies.cryptography)
      : null;
  };
}

/** A failure is not reported: the phone discards the token, and the backend expires it. */
export function revokeSession(session: Session): Thunk {
  return (_dispatch, _getState, { dependencies }) => {
    void settleRequest(
      dependencies.residentApi.revokeSession(createRequestContext(session)),
    );
  };
}

export function signOut(): Thunk {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    dispatch(signedOut());
    if (session) {
      dispatch(revokeSession(session));
    }
  };
}

/** Returns how many scans `startSession(session)` would delete. */
export function countScansLostTo(session: Session): Thunk<number> {
  return (_dispatch, getState) =>
    isAnotherUser(selectSession(getState()), session)
      ? selectScanCount(getState())
      : 0;
}

export function startSession(session: Session): Thunk {
  return (dispatch, getState) => {
    if (isAnotherUser(selectSession(getState()), session)) {
      dispatch(signOut());
    }
    dispatch(sessionStarted(session));
    void dispatch(processQueue('all'));
  };
}
