import { randomUUID } from 'node:crypto';
import { DEFAULT_UPSTREAM_TIMEOUT_MS } from '../app-context';
import { IdentityProviderClient } from '../auth/identity-provider-client';
import { hasOauthErrorCode } from '../auth/identity-provider-error';
import { fetchPermissions } from '../auth/permissions';
import { describeError } from '../describe-error';
import type { InstitutionFile } from '../institutions/institution-file';

/** A provider sends these only after it has authenticated the client. */
const GRANT_ERROR_CODES = ['invalid_grant', 'unauthorized_client'];

async function checkIdentityProvider(
  { identityProvider }: InstitutionFile,
  signal: AbortSignal,
): Promise<void> {
  try {
    const client = new IdentityProviderClient(identityProvider, signal);
    await client.refreshCredential(randomUUID());
  } catch (error) {
    if (!GRANT_ERROR_CODES.some(code => hasOauthErrorCode(error, code))) {
      throw error;
    }
  }
}

/** There is no service account, so this can only confirm that an invalid credential is refused. */
async function checkHousingSystem(
  institution: InstitutionFile,
  signal: AbortSignal,
): Promise<void> {
  const user = {
    credential: randomUUID(),
    username: 'foyer-check',
    groups: [],
  };
  const permissions = await fetchPermissions(institution, user, signal);
  if (permissions?.length) {
    throw new Error('Housing system accepted an invalid credential');
  }
  if (permissions) {
    throw new Error(
      'Inconclusive: an invalid credential got 403 instead of 401. Confirm that no firewall blocks this server',
    );
  }
}

const CHECKS_BY_FIELD = {
  identityProvider: checkIdentityProvider,
  housing: checkHousingSystem,
};

/** Returns one result for each section of the institution file that names a remote system. */
export function checkConnections(
  institution: InstitutionFile,
): Promise<{ field: string; failure?: string }[]> {
  const signal = AbortSignal.timeout(DEFAULT_UPSTREAM_TIMEOUT_MS);
  return Promise.all(
    Object.entries(CHECKS_BY_FIELD).map(([field, runCheck]) =>
      runCheck(institution, signal).then(
        () => ({ field }),
        error => ({ field, failure: describeError(error) }),
      ),
    ),
  );
}
