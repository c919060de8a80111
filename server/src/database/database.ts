import type { Pool, QueryConfig, QueryResultRow } from 'pg';
import { describeError } from '../describe-error';

export interface Database {
  pool: Pool;
  /** The AES-256 key of the `encrypted_*` columns. */
  encryptionKey: Buffer;
}

export class QueryError extends Error {}

export async function runQuery<Row extends QueryResultRow>(
  { pool }: Database,
  query: string | QueryConfig,
  values?: unknown[],
): Promise<Row[]> {
  try {
    const { rows } = await pool.query<Row>(query, values);
    return rows;
  } catch (error) {
    throw new QueryError(`Database query failed: ${describeError(error)}`);
  }
}
