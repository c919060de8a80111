import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/foyer_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_CATALOG_NAME = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return pg.escapeIdentifier(name);
}

function createSetupError(error: unknown): SetupError {
  // A refused connection to a dual-stack host has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return new SetupError(
    `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
  );
}

async function runStatement(databaseUrl: string, statement: string) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** CREATE DATABASE and DROP DATABASE need a connection to another database. */
async function runMaintenanceStatement(databaseUrl: string, statement: string) {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw createSetupError(error);
  }
}

async function createDatabase(databaseUrl: string) {
  const name = getQuotedDatabaseName(databaseUrl);
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`);
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    // pg resolves a malformed URL against a placeholder host instead of rejecting it.
    await runStatement(new URL(databaseUrl).href, 'SELECT 1');
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME;
    if (!isMissing) {
      throw createSetupError(error);
    }
    await createDatabase(databaseUrl);
  }
}

/** Creates a uniquely named database on the server of `DATABASE_URL` and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `foyer_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string) {
  const name = getQuotedDatabaseName(databaseUrl);
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
