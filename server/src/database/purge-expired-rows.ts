import { runQuery, type Database } from './database';

export async function purgeExpiredRows(database: Database): Promise<void> {
  await runQuery(
    database,
    `DELETE FROM sign_in_transactions WHERE expires_at <= now();
     DELETE FROM authorization_codes WHERE expires_at <= now();
     DELETE FROM sessions WHERE expires_at <= now();
     DELETE FROM users WHERE expires_at <= now()`,
  );
}
