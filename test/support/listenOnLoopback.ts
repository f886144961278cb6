import { once } from 'node:events';

/** Makes `server` listen on a free loopback port, and returns `host:port`. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}
