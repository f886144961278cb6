import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy in front of the test database, whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set();
  let isBlocked = false;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isBlocked) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  function blockConnections() {
    isBlocked = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    databaseUrl: url.href,
    blockConnections,
    allowConnections() {
      isBlocked = false;
    },
    async stop() {
      blockConnections();
      await once(proxy.close(), 'close');
    },
  };
}
