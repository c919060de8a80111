import { setTimeout } from 'node:timers/promises';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { loadEnabledInstitution } from '../../institutions/load-enabled-institution';
import { IdentityProviderClient } from '../identity-provider-client';
import { hasOauthErrorCode } from '../identity-provider-error';
import {
  acquireRefreshLease,
  deleteSession,
  postponeRefresh,
  releaseRefreshLease,
  updateSessionCredential,
  type Session,
  type SessionFinder,
} from './session-repository';

const LEASE_POLL_INTERVAL_MS = 100;
const REFRESH_RETRY_DELAY_MS = 60_000;

/**
 * Deletes the session when the identity provider has ended its grant. After any
 * other failure, an unexpired access token stays in use.
 */
async function refreshSession(
  database: Database,
  {
    tokenHash,
    institution,
    credential: { refreshToken = '', expiresAt = 0 },
  }: Session,
  signal: AbortSignal,
): Promise<void> {
  try {
    const { identityProvider } = await loadEnabledInstitution(
      database,
      institution.id,
    );
    const client = new IdentityProviderClient(identityProvider, signal);
    const credential = await client.refreshCredential(refreshToken);
    await updateSessionCredential(database, tokenHash, credential);
  } catch (error) {
    if (hasOauthErrorCode(error, 'invalid_grant')) {
      await deleteSession(database, tokenHash);
    } else if (Date.now() + REFRESH_RETRY_DELAY_MS < expiresAt) {
      await postponeRefresh(database, tokenHash, REFRESH_RETRY_DELAY_MS);
    } else {
      throw error;
    }
  } finally {
    await releaseRefreshLease(database, tokenHash);
  }
}

/**
 * Returns the session with a current credential. A refresh token may be
 * single-use, so one request refreshes under a lease while the others poll.
 * A row lock would hold pool connections for as long as the provider hangs.
 */
export async function loadSession(
  database: Database,
  findSession: SessionFinder,
  tokenHash: string,
  signal: AbortSignal,
): Promise<Session> {
  while (!signal.aborted) {
    const session = await findSession(tokenHash);
    if (!session) {
      throw new ApiError('unauthorized', 'Session is expired or revoked');
    }
    if (!session.isRefreshDue) {
      return session;
    }
    if (await acquireRefreshLease(database, tokenHash)) {
      await refreshSession(database, session, signal);
    } else {
      await setTimeout(LEASE_POLL_INTERVAL_MS);
    }
  }
  throw new ApiError('upstream_timeout', 'Credential refresh timed out');
}
