import express, { type Express } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { DEFAULT_UPSTREAM_TIMEOUT_MS } from './app-context';
import { createSessionMiddleware } from './auth/sessions/session-middleware';
import { createSessionRouter } from './auth/sessions/session-routes';
import { createSignInRouter } from './auth/sign-in/sign-in-routes';
import type { ServerConfig } from './config';
import { runQuery } from './database/database';
import { ApiError } from './http/api-error';
import { sendJsonError } from './http/error-responses';
import {
  createRateLimiter,
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from './http/rate-limit';
import { createRequestLogger } from './http/request-logging';
import { securityHeaders } from './http/security-headers';
import { createInstitutionRouter } from './institutions/institution-routes';
import { STATIC_DIRECTORY } from './paths';
import { createResidentRouter } from './residents/resident-routes';
import { createRoomRouter } from './residents/room-routes';

export interface AppOptions {
  config: Pick<ServerConfig, 'publicUrl' | 'encryptionKey' | 'trustProxyHops'>;
  pool: Pool;
  logger: Logger;
  upstreamTimeoutMs?: number;
  rateLimits?: RateLimits;
}

export function createApp({
  config: { publicUrl, encryptionKey, trustProxyHops },
  pool,
  logger,
  upstreamTimeoutMs = DEFAULT_UPSTREAM_TIMEOUT_MS,
  rateLimits = DEFAULT_RATE_LIMITS,
}: AppOptions): Express {
  const database = { pool, encryptionKey };
  const context = { database, publicUrl, upstreamTimeoutMs };
  const limitByAddress = createRateLimiter({ limit: rateLimits.perAddress });
  const requireSession = createSessionMiddleware(
    context,
    rateLimits.perSession,
  );

  const app = express();
  app.set('trust proxy', trustProxyHops);
  app.disable('etag');
  app.use(createRequestLogger(logger), securityHeaders);
  app.use(createResidentRouter(context, requireSession));
  app.use(createRoomRouter(context, requireSession));
  app.use(createInstitutionRouter(context, limitByAddress));
  app.use(createSessionRouter(context, limitByAddress));
  app.use(createSignInRouter(context, limitByAddress));
  app.use('/static', express.static(STATIC_DIRECTORY));
  app.get('/health', async (_request, response) => {
    await runQuery(database, 'SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(sendJsonError);
  return app;
}
