import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database';
import type { InstitutionSettings } from '../../institutions/institution-repository';
import type { Grant } from '../authorization-code-repository';
import type { User } from '../identity';
import { fetchPermissions, hasLookupRights } from '../permissions';
import { findLinkedToken, saveLinkedToken } from '../user-repository';

/** Printable ASCII without spaces. */
const TOKEN_PATTERN = /^[!-~]{1,512}$/;

interface LinkContext {
  database: Database;
  institution: InstitutionSettings;
  user: User;
  signal: AbortSignal;
}

type LinkResult = { grant: Grant } | { problem: 'rejected' | 'unverifiable' };

function fetchTokenPermissions(
  { institution, user, signal }: LinkContext,
  token: string,
  username = user.username,
) {
  return fetchPermissions(
    institution,
    { credential: token, username, groups: user.groups },
    signal,
  );
}

/** Returns null when the user has no stored token that still allows lookups. */
export async function findLinkedGrant(
  context: LinkContext,
): Promise<Grant | null> {
  const { database, user } = context;
  const token = await findLinkedToken(database, user.id);
  if (!token) {
    return null;
  }
  const permissions = (await fetchTokenPermissions(context, token)) ?? [];
  return hasLookupRights(permissions)
    ? { user, credential: { token }, permissions }
    : null;
}

/**
 * Stores `token` if it belongs to the user and allows lookups. A tenant that
 * also accepts it under a nonexistent username would accept anyone's token.
 */
export async function linkToken(
  context: LinkContext,
  token: string,
): Promise<LinkResult> {
  const permissions = TOKEN_PATTERN.test(token)
    ? await fetchTokenPermissions(context, token)
    : null;
  if (!permissions) {
    return { problem: 'rejected' };
  }
  const unknownUserPermissions = await fetchTokenPermissions(
    context,
    token,
    `foyer-check-${randomUUID()}`,
  );
  if (unknownUserPermissions?.length) {
    return { problem: 'unverifiable' };
  }
  // A 403 for both usernames is how some tenants refuse an invalid token.
  if (unknownUserPermissions && permissions.length === 0) {
    return { problem: 'rejected' };
  }
  const { database, user } = context;
  if (hasLookupRights(permissions)) {
    await saveLinkedToken(database, user.id, token);
  }
  return { grant: { user, credential: { token }, permissions } };
}
