import { pino } from 'pino';
import { afterAll, beforeAll } from 'vitest';
import { dropDatabase } from '../../dev/server/database';
import { startDatabaseProxy } from './databaseProxy';
import { generateDatabaseUrl, startTestServer } from './testServer';
import { waitUntil } from './waitUntil';

/** One server for the calling test file, whose database connections pass through `proxy`. */
export function setUpOutageServer() {
  const databaseUrl = generateDatabaseUrl();
  const server = {
    async startOutage() {
      await server.waitUntilIdle();
      server.proxy.blockConnections();
      await waitUntil(() => !server.context.subscriptions.isListening());
    },
    async endOutage(durationSec = 0) {
      server.clock.jumpByDuration(durationSec * 1000);
      server.proxy.allowConnections();
      await waitUntil(() => server.context.subscriptions.isListening());
      await server.waitUntilIdle();
    },
  };

  beforeAll(async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const options = { databaseUrl: proxy.databaseUrl, logger: pino({ level: 'silent' }) };
    Object.assign(server, await startTestServer(options), { proxy, databaseUrl });
  });
  afterAll(async () => {
    await server.stop();
    await server.proxy.stop();
    await dropDatabase(databaseUrl);
  });
  return server;
}
