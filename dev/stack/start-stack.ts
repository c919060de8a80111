import { createHash } from 'node:crypto';
import { createApp, type AppOptions } from '@foyer/server/create-app';
import { createPool } from '@foyer/server/database/pool';
import { runMigrations } from '@foyer/server/database/run-migrations';
import { upsertInstitution } from '@foyer/server/institutions/institution-repository';
import { createLogger } from '@foyer/server/logger';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  dropDatabase,
} from './database';
import { startHttpServer } from './http-server';
import {
  getPublicBinding,
  type Cleanup,
  type StackContext,
  type StackOptions,
} from './stack-options';
import { startInstitution } from './start-institution';

/** Constant, so that the rows of an earlier run still decrypt. */
const encryptionKey = createHash('sha256').update('foyer-dev').digest();

async function prepareDatabase({ databaseUrl, cleanups }: StackContext) {
  if (databaseUrl) {
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
  }
  const temporaryUrl = await createTemporaryDatabase();
  cleanups.push(() => dropDatabase(temporaryUrl));
  return temporaryUrl;
}

async function startBackend(context: StackContext) {
  const { backendOptions, cleanups, devHost = 'localhost' } = context;
  const databaseUrl = await prepareDatabase(context);
  await runMigrations(databaseUrl);

  const logger = backendOptions?.logger ?? createLogger('silent');
  const pool = createPool(databaseUrl, logger);
  cleanups.push(() => pool.end());

  const binding = getPublicBinding(context);
  const { server, port, stop } = await startHttpServer(binding);
  cleanups.push(stop);

  const backendUrl = `http://${devHost}:${port}`;
  const config = { publicUrl: backendUrl, encryptionKey, trustProxyHops: 0 };
  const appOptions: AppOptions = { config, pool, logger, ...backendOptions };
  const app = createApp(appOptions);
  server.on('request', context.wrapBackend?.(app) ?? app);
  return { backendUrl, databaseUrl, pool, encryptionKey, appOptions };
}

async function startServices(context: StackContext) {
  const backend = await startBackend(context);
  const { backendUrl, pool } = backend;
  const institutions = {
    alder: await startInstitution(context, 'alder', backendUrl),
    lakemont: await startInstitution(context, 'lakemont', backendUrl),
    northgate: await startInstitution(context, 'northgate', backendUrl),
  };
  for (const { definition } of Object.values(institutions)) {
    await upsertInstitution({ pool, encryptionKey }, definition);
  }
  return { ...backend, institutions };
}

/**
 * Starts the backend on a migrated database, with an identity provider and a
 * housing simulator for each development institution.
 */
export async function startStack(options: StackOptions = {}) {
  const cleanups: Cleanup[] = [];
  async function stop() {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  try {
    return { ...(await startServices({ ...options, cleanups })), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
