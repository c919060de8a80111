import { decryptJson, encryptJson } from '../../crypto/encryption';
import { createRandomToken, hashSha256 } from '../../crypto/tokens';
import { runQuery, type Database } from '../../database/database';
import type { InstitutionSettings } from '../../institutions/institution-repository';
import type { Grant } from '../authorization-code-repository';
import type { HousingCredential } from '../identity';
import { getRefreshDueTime, getSessionExpiry } from './session-lifetime';

/** Longer than the upstream deadline plus the query that stores the result. */
const REFRESH_LEASE_DURATION = '15 seconds';

export interface Session {
  tokenHash: string;
  institution: InstitutionSettings;
  username: string;
  groups: string[];
  credential: HousingCredential;
  isRefreshDue: boolean;
}

type SessionRow = Omit<Session, 'tokenHash' | 'credential'> & {
  encryptedCredential: Buffer;
};

// Runs on every authenticated request; `name` makes it a prepared statement.
const FIND_SESSION_QUERY = {
  name: 'find_session',
  text: `SELECT settings AS institution, username, groups,
           encrypted_credential AS "encryptedCredential",
           (refresh_due_at <= now()) IS TRUE AS "isRefreshDue"
         FROM sessions
         JOIN users ON users.id = sessions.user_id
         JOIN institutions ON institutions.id = users.institution_id
         WHERE token_hash = $1 AND sessions.expires_at > now() AND is_enabled`,
};

export async function createSession(
  database: Database,
  { user, credential }: Grant,
): Promise<{ accessToken: string; expiresAt: Date }> {
  const accessToken = createRandomToken();
  const tokenHash = hashSha256(accessToken);
  const expiresAt = getSessionExpiry(credential);
  await runQuery(
    database,
    `INSERT INTO sessions
       (token_hash, user_id, groups, encrypted_credential, refresh_due_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      tokenHash,
      user.id,
      user.groups,
      encryptJson(database.encryptionKey, tokenHash, credential),
      getRefreshDueTime(credential),
      expiresAt,
    ],
  );
  return { accessToken, expiresAt };
}

export async function findSession(
  database: Database,
  tokenHash: string,
): Promise<Session | null> {
  const [row] = await runQuery<SessionRow>(database, {
    ...FIND_SESSION_QUERY,
    values: [tokenHash],
  });
  if (!row) {
    return null;
  }
  const { encryptedCredential, ...session } = row;
  const credential = decryptJson(
    database.encryptionKey,
    tokenHash,
    encryptedCredential,
  ) as HousingCredential;
  return { ...session, tokenHash, credential };
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await runQuery(database, 'DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

/** Returns false when another request holds the lease or has finished the refresh. */
export async function acquireRefreshLease(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  const rows = await runQuery(
    database,
    `UPDATE sessions SET refresh_lease_expires_at = now() + $2::interval
     WHERE token_hash = $1
       AND refresh_due_at <= now() AND refresh_lease_expires_at <= now()
     RETURNING token_hash`,
    [tokenHash, REFRESH_LEASE_DURATION],
  );
  return rows.length > 0;
}

export async function releaseRefreshLease(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await runQuery(
    database,
    'UPDATE sessions SET refresh_lease_expires_at = DEFAULT WHERE token_hash = $1',
    [tokenHash],
  );
}

export async function postponeRefresh(
  database: Database,
  tokenHash: string,
  delayMs: number,
): Promise<void> {
  await runQuery(
    database,
    'UPDATE sessions SET refresh_due_at = $2 WHERE token_hash = $1',
    [tokenHash, new Date(Date.now() + delayMs)],
  );
}

export async function updateSessionCredential(
  database: Database,
  tokenHash: string,
  credential: HousingCredential,
): Promise<void> {
  await runQuery(
    database,
    `UPDATE sessions SET encrypted_credential = $2, refresh_due_at = $3
     WHERE token_hash = $1`,
    [
      tokenHash,
      encryptJson(database.encryptionKey, tokenHash, credential),
      getRefreshDueTime(credential),
    ],
  );
}
