import { once } from 'node:events';

/** Makes `server` listen on a free loopback port, and returns `host:port`. */
export async function listenOnLoopback(server, address = '127.0.0.1') {
  await once(server.listen(0, address), 'listening');
  return `${address}:${server.address().port}`;
}
