import type { Permission, SessionRequest } from '@foyer/core';
import { decryptJson, encryptJson } from '../crypto/encryption';
import { createRandomToken, hashSha256 } from '../crypto/tokens';
import { runQuery, type Database } from '../database/database';
import type { HousingCredential, User } from './identity';

const CODE_LIFETIME = '60 seconds';

/** The result of a sign-in, which the app exchanges for a session. */
export interface Grant {
  user: User;
  credential: HousingCredential;
  permissions: Permission[];
}

export async function createAuthorizationCode(
  database: Database,
  grant: Grant,
  codeChallenge: string,
): Promise<string> {
  const code = createRandomToken();
  const codeHash = hashSha256(code);
  await runQuery(
    database,
    `INSERT INTO authorization_codes
       (code_hash, user_id, code_challenge, encrypted_grant, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)`,
    [
      codeHash,
      grant.user.id,
      codeChallenge,
      encryptJson(database.encryptionKey, codeHash, grant),
      CODE_LIFETIME,
    ],
  );
  return code;
}

/** Deletes the code even when `codeVerifier` or `institutionId` is wrong. */
export async function consumeAuthorizationCode(
  database: Database,
  { code, codeVerifier, institutionId }: SessionRequest,
): Promise<Grant | null> {
  const codeHash = hashSha256(code);
  const [row] = await runQuery<{ encrypted_grant: Buffer }>(
    database,
    `WITH code AS (
       DELETE FROM authorization_codes WHERE code_hash = $1 RETURNING *
     )
     SELECT encrypted_grant FROM code JOIN users ON users.id = code.user_id
     WHERE code.expires_at > now() AND code_challenge = $2 AND institution_id = $3`,
    [codeHash, hashSha256(codeVerifier), institutionId],
  );
  if (!row) {
    return null;
  }
  const { encryptionKey } = database;
  return decryptJson(encryptionKey, codeHash, row.encrypted_grant) as Grant;
}
