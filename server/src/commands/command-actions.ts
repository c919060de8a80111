import { deleteUser } from '../auth/user-repository';
import { loadConfig } from '../config';
import type { Database } from '../database/database';
import { createPool } from '../database/pool';
import { runMigrations } from '../database/run-migrations';
import {
  findInstitution,
  listInstitutions,
  setInstitutionEnabled,
  upsertInstitution,
} from '../institutions/institution-repository';
import { createLogger } from '../logger';
import { checkConnections } from './check-connections';
import { readInstitutionFile } from './read-institution-file';

async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, encryptionKey, logLevel } = loadConfig(process.env);
  await runMigrations(databaseUrl);
  const pool = createPool(databaseUrl, createLogger(logLevel));
  try {
    return await operation({ pool, encryptionKey });
  } finally {
    await pool.end();
  }
}

function createUnknownInstitutionError(id: string): Error {
  return new Error(`No institution has the ID "${id}"`);
}

export async function applyInstitutionFile(path: string): Promise<void> {
  const institution = await readInstitutionFile(path);
  await runWithDatabase(database => upsertInstitution(database, institution));
  console.log(`Saved ${institution.id} (${institution.name})`);
}

export async function printInstitutions(): Promise<void> {
  const institutions = await runWithDatabase(listInstitutions);
  for (const { settings, isEnabled } of institutions) {
    const { id, housing, name } = settings;
    const state = isEnabled ? 'enabled' : 'disabled';
    console.log([id, state, housing.adapter, name].join('\t'));
  }
  if (institutions.length === 0) {
    console.error('No institutions. Add one with "apply <file>".');
  }
}

export async function printConnectionChecks(id: string): Promise<void> {
  const institution = await runWithDatabase(database =>
    findInstitution(database, id),
  );
  if (!institution) {
    throw createUnknownInstitutionError(id);
  }
  const results = await checkConnections(institution);
  for (const { field, failure } of results) {
    console.log(`${field}: ${failure ?? 'OK'}`);
  }
  process.exitCode = results.some(({ failure }) => failure) ? 1 : 0;
}

export async function changeAvailability(
  id: string,
  { isEnabled }: { isEnabled: boolean },
): Promise<void> {
  const isFound = await runWithDatabase(database =>
    setInstitutionEnabled(database, id, isEnabled),
  );
  if (!isFound) {
    throw createUnknownInstitutionError(id);
  }
  console.log(`${isEnabled ? 'Enabled' : 'Disabled'} ${id}`);
}

export async function revokeUser(
  institutionId: string,
  usernameOrSubject: string,
): Promise<void> {
  const isFound = await runWithDatabase(database =>
    deleteUser(database, institutionId, usernameOrSubject),
  );
  if (!isFound) {
    throw new Error(
      `No user "${usernameOrSubject}" is stored for institution "${institutionId}"`,
    );
  }
  console.log(`Revoked ${usernameOrSubject} at ${institutionId}`);
}
