import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Instances that start together wait for each other on an advisory lock. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
