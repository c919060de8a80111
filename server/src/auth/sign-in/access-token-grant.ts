import { ApiError } from '../../http/api-error';
import type { InstitutionSettings } from '../../institutions/institution-repository';
import type { Grant } from '../authorization-code-repository';
import type { HousingCredential, User } from '../identity';
import { fetchPermissions } from '../permissions';

/** For a housing system that accepts the identity provider's access token. */
export async function createAccessTokenGrant(
  institution: InstitutionSettings,
  user: User,
  credential: HousingCredential,
  signal: AbortSignal,
): Promise<Grant> {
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
  return { user, credential, permissions };
}
