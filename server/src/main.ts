import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { describeError } from './describe-error';
import { createLogger } from './logger';
import { startServer } from './start-server';

/** Longer than the upstream deadline, so that requests in flight finish. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

try {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  closeWithGrace(
    {
      delay: SHUTDOWN_TIMEOUT_MS,
      logger: {
        error: err => logger.error({ err }, 'Shutdown was not graceful'),
      },
    },
    async ({ err, signal }) => {
      logger[err ? 'error' : 'info']({ err, signal }, 'Server is stopping');
      await server.stop();
    },
  );
  logger.info({ host: config.host, port: server.port }, 'Server is listening');
} catch (error) {
  console.error(`Server failed to start. ${describeError(error)}`);
  process.exit(1);
}
