import { decryptJson, encryptJson } from '../../crypto/encryption';
import { hashSha256 } from '../../crypto/tokens';
import { runQuery, type Database } from '../../database/database';
import type { User } from '../identity';
import type { AuthorizationChecks } from '../identity-provider-client';

/** Leaves time to create a token in StarRez. */
const TRANSACTION_LIFETIME = '30 minutes';

export interface SignInTransaction {
  /** The value of the transaction cookie. */
  token: string;
  institutionId: string;
  appState: string;
  appCodeChallenge: string;
  checks: AuthorizationChecks;
  csrfToken: string;
  /** Set when the identity provider has authenticated the user. */
  user?: User;
}

export async function saveTransaction(
  database: Database,
  { token, ...state }: SignInTransaction,
): Promise<void> {
  const tokenHash = hashSha256(token);
  await runQuery(
    database,
    `INSERT INTO sign_in_transactions
       (token_hash, institution_id, user_id, encrypted_state, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)
     ON CONFLICT (token_hash) DO UPDATE
     SET user_id = $3, encrypted_state = $4, expires_at = EXCLUDED.expires_at`,
    [
      tokenHash,
      state.institutionId,
      state.user?.id,
      encryptJson(database.encryptionKey, tokenHash, state),
      TRANSACTION_LIFETIME,
    ],
  );
}

export async function findTransaction(
  database: Database,
  token: string,
): Promise<SignInTransaction | null> {
  const tokenHash = hashSha256(token);
  const [row] = await runQuery<{ encrypted_state: Buffer }>(
    database,
    `SELECT encrypted_state FROM sign_in_transactions
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
  if (!row) {
    return null;
  }
  const state = decryptJson(
    database.encryptionKey,
    tokenHash,
    row.encrypted_state,
  ) as Omit<SignInTransaction, 'token'>;
  return { ...state, token };
}

export async function deleteTransaction(
  database: Database,
  token: string,
): Promise<void> {
  await runQuery(
    database,
    'DELETE FROM sign_in_transactions WHERE token_hash = $1',
    [hashSha256(token)],
  );
}
