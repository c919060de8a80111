import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from './setup-error';

interface HttpServer {
  server: Server;
  port: number;
  /** The loopback origin. */
  url: string;
  stop(): Promise<void>;
}

interface HttpServerOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Defaults to the IPv4 loopback address. */
  address?: string;
  listener?: RequestListener;
}

export async function startHttpServer({
  port = 0,
  address = '127.0.0.1',
  listener,
}: HttpServerOptions = {}): Promise<HttpServer> {
  const server = createServer(listener).listen(port, address);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(
          `Port ${port} is in use. Stop the process that listens on it, such as another "npm run dev".`,
        )
      : error;
  });

  const { port: boundPort } = server.address() as AddressInfo;
  return {
    server,
    port: boundPort,
    url: `http://localhost:${boundPort}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const { port, stop } = await startHttpServer();
  await stop();
  return port;
}
