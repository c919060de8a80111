import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import { createApp } from './create-app';
import { createPool } from './database/pool';
import { purgeExpiredRows } from './database/purge-expired-rows';
import { runMigrations } from './database/run-migrations';
import { describeError } from './describe-error';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;
const DRAIN_INTERVAL_MS = 100;

/** Above the usual 60 s of a load balancer, which must close an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function drainServer(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const timer = setInterval(
    () => server.closeIdleConnections(),
    DRAIN_INTERVAL_MS,
  );
  await once(server.close(), 'close');
  clearInterval(timer);
}

export async function startServer(config: ServerConfig, logger: Logger) {
  await runMigrations(config.databaseUrl);
  const pool = createPool(config.databaseUrl, logger);
  const database = { pool, encryptionKey: config.encryptionKey };

  await purgeExpiredRows(database);
  const purgeTimer = setInterval(() => {
    purgeExpiredRows(database).catch(error => {
      logger.warn({ reason: describeError(error) }, 'Purge failed');
    });
  }, PURGE_INTERVAL_MS);

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ config, pool, logger }),
  );
  await once(server.listen(config.port, config.host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(purgeTimer);
      await drainServer(server);
      await pool.end();
    },
  };
}
