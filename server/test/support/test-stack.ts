import assert from 'node:assert/strict';
import type { RequestListener } from 'node:http';
import { after, afterEach } from 'node:test';
import { createStarRezSimulator } from '../../../dev/housing/starrez-simulator';
import type { StarRezBehavior } from '../../../dev/housing/starrez/behavior';
import type { InstitutionId } from '../../../dev/institutions';
import { createCampus } from '../../../dev/seed/create-campus';
import { signIn, SignInClient } from '../../../dev/sign-in/sign-in-client';
import { startHttpServer } from '../../../dev/stack/http-server';
import { startStack, type Stack } from '../../../dev/stack/start-stack';
import { createApp, type AppOptions } from '../../src/create-app';
import { createPool } from '../../src/database/pool';
import { getToday } from '../../src/housing/today';
import { upsertInstitution } from '../../src/institutions/institution-repository';
import { createLogger } from '../../src/logger';
import { BackendClient } from './backend-client';
import { LeakDetector } from './leak-detector';

export const INSTITUTIONS_BY_ADAPTER = [
  { adapter: 'rest', institutionId: 'alder' },
  { adapter: 'starrez', institutionId: 'lakemont' },
];

async function resetDatabase(stack: Stack) {
  await stack.pool.query('DELETE FROM institutions');
  for (const { definition } of Object.values(stack.institutions)) {
    await upsertInstitution(stack, definition);
  }
}

/**
 * Starts the backend, identity providers and simulators for one test file.
 * Every test then also fails if it leaves resident data or a plaintext token in
 * the log or the database.
 */
export async function startTestStack() {
  const campus = createCampus({ residentCount: 200, today: getToday('UTC') });
  const leakDetector = new LeakDetector();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const housingOverrides = new Map<InstitutionId, RequestListener>();
  const housingRequests: string[] = [];
  const cleanups: (() => Promise<void>)[] = [];

  const stack = await startStack({
    campuses: { alder: campus, lakemont: campus, northgate: campus },
    backendOptions: { logger },
    wrapBackend: backend => leakDetector.watchRequests(backend),
    wrapSimulator: (simulator, institutionId) => (request, response) => {
      housingRequests.push(institutionId);
      (housingOverrides.get(institutionId) ?? simulator)(request, response);
    },
  });
  for (const { identityProvider } of Object.values(stack.institutions)) {
    leakDetector.watchProvider(identityProvider);
  }
  const { backendUrl, pool } = stack;

  afterEach(async () => {
    for (const cleanup of cleanups.splice(0)) {
      await cleanup();
    }
    housingOverrides.clear();
    const leaks = await leakDetector.findLeaks(logLines.splice(0), pool);
    await resetDatabase(stack);
    assert.deepEqual(leaks, []);
  });
  after(stack.stop);

  return {
    ...stack,
    anonymousClient: new BackendClient(backendUrl),

    createSignInClient: (institutionId = 'alder') =>
      new SignInClient({ backendUrl, institutionId }),

    async signIn(username = 'director', institutionId = 'alder') {
      const session = await signIn({ backendUrl, institutionId, username });
      return new BackendClient(backendUrl, session);
    },

    /** Starts another backend on the same database until the test ends, and returns its URL. */
    async startInstance({
      databaseUrl = stack.databaseUrl,
      ...options
    }: Partial<AppOptions> & { databaseUrl?: string } = {}) {
      const instancePool = createPool(databaseUrl, logger);
      const app = createApp({
        ...stack.appOptions,
        pool: instancePool,
        ...options,
      });
      const listener = leakDetector.watchRequests(app);
      const { url, stop } = await startHttpServer({ listener });
      cleanups.push(stop, () => instancePool.end());
      return url;
    },

    /** Replaces an institution's housing system until the test ends. */
    replaceHousing(institutionId: InstitutionId, listener: RequestListener) {
      housingOverrides.set(institutionId, listener);
    },

    /** Changes the behavior of Lakemont's StarRez until the test ends. */
    configureStarRez(behavior: Partial<StarRezBehavior>) {
      housingOverrides.set(
        'lakemont',
        createStarRezSimulator({ campus, ...behavior }),
      );
    },

    /** Returns a live list with the institution ID of each later housing request. */
    recordHousingRequests() {
      housingRequests.length = 0;
      return housingRequests;
    },

    getLogEntries: () => logLines.map(line => JSON.parse(line)),
  };
}
