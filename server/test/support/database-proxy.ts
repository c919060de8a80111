import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy in front of PostgreSQL, to interrupt one pool's connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();

  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { address, port } = server.address();
  url.host = `${address}:${port}`;

  const rejectConnection = (socket: Socket) => socket.destroy();
  return {
    databaseUrl: url.href,
    startOutage() {
      sockets.forEach(rejectConnection);
      server.on('connection', rejectConnection);
    },
    endOutage() {
      server.off('connection', rejectConnection);
    },
    /** Keeps the open connections but stops forwarding their queries. */
    stallConnections() {
      sockets.forEach(socket => socket.unpipe().resume());
    },
  };
}
