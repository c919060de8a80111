import { Pool } from 'pg';
import type { Logger } from 'pino';

/** A connection attempt plus a query must fail within the app's 10 s timeout. */
const TIMEOUT_MS = 3000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // Without a listener, the loss of an idle connection ends the process.
  pool.on('error', ({ message }) => {
    logger.warn({ reason: message }, 'Idle database connection failed');
  });
  return pool;
}
