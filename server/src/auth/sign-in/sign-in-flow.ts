import { SIGN_IN_CALLBACK_PATH } from '@foyer/core';
import type { AppContext } from '../../app-context';
import { createRandomToken } from '../../crypto/tokens';
import { ApiError } from '../../http/api-error';
import { loadEnabledInstitution } from '../../institutions/load-enabled-institution';
import {
  createAuthorizationCode,
  type Grant,
} from '../authorization-code-repository';
import { IdentityProviderClient } from '../identity-provider-client';
import { fetchPermissions } from '../permissions';
import { upsertUser } from '../user-repository';
import { findLinkedGrant } from './linked-token';
import type { AuthorizeQuery } from './sign-in-schemas';
import {
  deleteTransaction,
  saveTransaction,
  type SignInTransaction,
} from './transaction-repository';

export const OIDC_CALLBACK_PATH = '/auth/oidc/callback';
export const LINK_PATH = '/auth/link';

export function buildCompletionPath(
  state: string,
  result: { code: string } | { error: 'access_denied' | 'server_error' },
): string {
  return `${SIGN_IN_CALLBACK_PATH}?${new URLSearchParams({ ...result, state })}`;
}

export async function startSignIn(
  { database, publicUrl, upstreamTimeoutMs }: AppContext,
  institutionId: string,
  { state, codeChallenge }: AuthorizeQuery,
): Promise<{ authorizationUrl: string; transactionToken: string }> {
  const institution = await loadEnabledInstitution(database, institutionId);
  const { url, checks } = await new IdentityProviderClient(
    institution.identityProvider,
    AbortSignal.timeout(upstreamTimeoutMs),
  ).createAuthorizationRequest(publicUrl + OIDC_CALLBACK_PATH);
  const token = createRandomToken();
  await saveTransaction(database, {
    token,
    institutionId,
    appState: state,
    appCodeChallenge: codeChallenge,
    checks,
    csrfToken: createRandomToken(),
  });
  return { authorizationUrl: url.href, transactionToken: token };
}

/** Returns the path that hands the one-time code to the app. */
export async function finishSignIn(
  { database }: AppContext,
  { token, appState, appCodeChallenge }: SignInTransaction,
  grant: Grant,
): Promise<string> {
  const code = await createAuthorizationCode(database, grant, appCodeChallenge);
  await deleteTransaction(database, token);
  return buildCompletionPath(appState, { code });
}

/** Handles the identity provider's response and returns the path of the next step. */
export async function continueSignIn(
  context: AppContext,
  transaction: SignInTransaction,
  callbackUrl: URL,
): Promise<string> {
  const { database, upstreamTimeoutMs } = context;
  const { institutionId, checks } = transaction;
  const signal = AbortSignal.timeout(upstreamTimeoutMs);
  const institution = await loadEnabledInstitution(database, institutionId);
  const { identity, credential } = await new IdentityProviderClient(
    institution.identityProvider,
    signal,
  ).completeAuthorization(callbackUrl, checks);
  const user = await upsertUser(database, institutionId, identity);

  if (institution.housing.adapter === 'starrez') {
    await saveTransaction(database, { ...transaction, user });
    const grant = await findLinkedGrant({
      database,
      institution,
      user,
      signal,
    });
    return grant ? finishSignIn(context, transaction, grant) : LINK_PATH;
  }

  const permissions = await fetchPermissions(
    institution,
    { ...user, credential: credential.token },
    signal,
  );
  if (!permissions) {
    throw new ApiError(
      'upstream_error',
      "Housing system refused the identity provider's access token",
    );
  }
  return finishSignIn(context, transaction, { user, credential, permissions });
}
