import type { AppContext } from '../../app-context';
import { createRandomToken } from '../../crypto/tokens';
import { loadEnabledInstitution } from '../../institutions/load-enabled-institution';
import {
  createAuthorizationCode,
  type Grant,
} from '../authorization-code-repository';
import { IdentityProviderClient } from '../identity-provider-client';
import { upsertUser } from '../user-repository';
import { createAccessTokenGrant } from './access-token-grant';
import { findLinkedGrant } from './linked-token';
import {
  buildCompletionPath,
  LINK_PATH,
  OIDC_CALLBACK_PATH,
} from './sign-in-paths';
import type { AuthorizeQuery } from './sign-in-schemas';
import {
  deleteTransaction,
  saveTransaction,
  type SignInTransaction,
} from './transaction-repository';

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

  const grant = await createAccessTokenGrant(
    institution,
    user,
    credential,
    signal,
  );
  return finishSignIn(context, transaction, grant);
}
