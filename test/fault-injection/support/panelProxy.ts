import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../support/listenOnLoopback';

/** Gives panels one address, as a load balancer does. Each connection goes to `getBackend()`. */
export async function startPanelProxy(getBackend) {
  const proxy = createServer({ noDelay: true }, (socket) => {
    const backend = getBackend();
    if (!backend) return socket.destroy();
    const { hostname: host, port } = new URL(backend.url);
    pipeline(socket, connect({ host, port, noDelay: true }), socket, () => {});
  });
  return { url: `http://${await listenOnLoopback(proxy)}`, stop: () => proxy.close() };
}
