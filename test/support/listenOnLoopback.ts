import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Makes `server` listen on a free loopback port, and returns `host:port`. */
export async function listenOnLoopback(server: Server, address = '127.0.0.1') {
  await once(server.listen(0, address), 'listening');
  return `${address}:${(server.address() as AddressInfo).port}`;
}
