import { settleRequest } from '../api/api-result';
import type { ResidentApi } from '../api/resident-api';
import type { Session } from '../storage/stored-schemas';
import { isWithinSession } from './session-period';
import {
  readAuthorizationCode,
  type SignInTransaction,
} from './sign-in-transaction';

export type SignInFailure = 'incomplete' | 'forbidden' | 'clockSkew';

/** Exchanges the one-time code in `callbackUrl` for a session. */
export async function exchangeCallback(
  api: ResidentApi,
  transaction: SignInTransaction,
  callbackUrl: string,
): Promise<{ session: Session } | { failure: SignInFailure }> {
  const { institution, codeVerifier } = transaction;
  const code = readAuthorizationCode(callbackUrl, transaction);
  if (!code) {
    return { failure: 'incomplete' };
  }

  const { data, error } = await settleRequest(
    api.createSession(institution.apiBaseUrl, {
      institutionId: institution.id,
      code,
      codeVerifier,
    }),
  );
  if (error) {
    return { failure: error.kind === 'forbidden' ? 'forbidden' : 'incomplete' };
  }
  if (!isWithinSession(data, Date.now())) {
    return { failure: 'clockSkew' };
  }
  return { session: { ...data, institution, isExpired: false } };
}
