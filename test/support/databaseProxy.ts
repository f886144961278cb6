import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { listenOnLoopback } from './listenOnLoopback';

/** A loopback TCP proxy in front of the test database, whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set();
  let isBlocked = false;
  let blockingText;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (isBlocked) return socket.destroy();
    sockets.add(socket);
    let isResponseDropped = false;
    const responseFilter = new Transform({
      transform: (chunk, _encoding, callback) =>
        isResponseDropped ? blockConnections() : callback(null, chunk),
    });
    pipeline(socket, connect(target), responseFilter, socket, () => sockets.delete(socket));
    socket.on('data', (chunk) => {
      isResponseDropped ||= blockingText !== undefined && chunk.includes(blockingText);
    });
  });
  url.host = await listenOnLoopback(proxy);

  function blockConnections() {
    isBlocked = true;
    blockingText = undefined;
    for (const socket of sockets) socket.destroy();
  }

  return {
    databaseUrl: url.href,
    blockConnections,
    /** Lets the next statement that contains `text` run, and blocks before its response. */
    blockAfterStatement(text) {
      blockingText = text;
    },
    isBlocked: () => isBlocked,
    allowConnections() {
      isBlocked = false;
    },
    async stop() {
      blockConnections();
      await once(proxy.close(), 'close');
    },
  };
}
