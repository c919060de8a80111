import { decryptJson, encryptJson } from '../crypto/encryption';
import { hashSha256 } from '../crypto/tokens';
import { runQuery, type Database } from '../database/database';
import type { Identity, User } from './identity';

/** Since the last sign-in. Long enough to keep a linked token over a summer break. */
const USER_RETENTION = '120 days';

/** The user's `id` stays the same if the row is deleted and created again. */
export async function upsertUser(
  database: Database,
  institutionId: string,
  identity: Identity,
): Promise<User> {
  const { subject, username } = identity;
  const id = hashSha256(`${institutionId}:${subject}`);
  await runQuery(
    database,
    `INSERT INTO users (id, institution_id, subject, username, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)
     ON CONFLICT (id) DO UPDATE
     SET username = EXCLUDED.username, expires_at = EXCLUDED.expires_at`,
    [id, institutionId, subject, username, USER_RETENTION],
  );
  return { ...identity, id };
}

/**
 * Also deletes the user's sessions, unfinished sign-ins and linked token.
 * Returns false when no user has `usernameOrSubject`.
 */
export async function deleteUser(
  database: Database,
  institutionId: string,
  usernameOrSubject: string,
): Promise<boolean> {
  const rows = await runQuery(
    database,
    `DELETE FROM users
     WHERE institution_id = $1 AND (lower(username) = lower($2) OR subject = $2)
     RETURNING id`,
    [institutionId, usernameOrSubject],
  );
  return rows.length > 0;
}

export async function findLinkedToken(
  database: Database,
  userId: string,
): Promise<string | null> {
  const [row] = await runQuery<{ encrypted_linked_token: Buffer | null }>(
    database,
    'SELECT encrypted_linked_token FROM users WHERE id = $1',
    [userId],
  );
  const encryptedToken = row?.encrypted_linked_token;
  return encryptedToken
    ? (decryptJson(database.encryptionKey, userId, encryptedToken) as string)
    : null;
}

export async function saveLinkedToken(
  database: Database,
  userId: string,
  token: string,
): Promise<void> {
  await runQuery(
    database,
    'UPDATE users SET encrypted_linked_token = $2 WHERE id = $1',
    [userId, encryptJson(database.encryptionKey, userId, token)],
  );
}
