import DataLoader from 'dataloader';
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

export type SessionFinder = (tokenHash: string) => Promise<Session | null>;

type SessionRow = Omit<Session, 'credential'> & {
  encryptedCredential: Buffer;
};

// Runs on every authenticated request; `name` makes it a prepared statement.
const FIND_SESSIONS_QUERY = {
  name: 'find_sessions',
  text: `SELECT token_hash AS "tokenHash", settings AS institution, username, groups,
           encrypted_credential AS "encryptedCredential",
           (refresh_due_at <= now()) IS TRUE AS "isRefreshDue"
         FROM sessions
         JOIN users ON users.id = sessions.user_id
         JOIN institutions ON institutions.id = users.institution_id
         WHERE token_hash = ANY($1) AND sessions.expires_at > now() AND is_enabled`,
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

/** Returns one element for each of `tokenHashes`, in their order. */
async function findSessionRows(
  database: Database,
  tokenHashes: readonly string[],
) {
  const rows = await runQuery<SessionRow>(database, {
    ...FIND_SESSIONS_QUERY,
    values: [tokenHashes],
  });
  const rowsByTokenHash = new Map(rows.map(row => [row.tokenHash, row]));
  return tokenHashes.map(tokenHash => rowsByTokenHash.get(tokenHash));
}

/**
 * The requests of one event loop iteration share one query. Nothing is cached,
 * so a revocation applies to the next request on every instance.
 */
export function createSessionFinder(database: Database): SessionFinder {
  const loader = new DataLoader(
    (tokenHashes: readonly string[]) => findSessionRows(database, tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return async tokenHash => {
    const row = await loader.load(tokenHash);
    if (!row) {
      return null;
    }
    const { encryptedCredential, ...session } = row;
    const credential = decryptJson(
      database.encryptionKey,
      tokenHash,
      encryptedCredential,
    ) as HousingCredential;
    return { ...session, credential };
  };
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
