import { afterAll, afterEach, beforeAll } from 'vitest';
import { stopSimulators } from '../../dev/server/simulator';
import { startTestServer } from './testServer';

/** One server for the calling test file. Its fields are set before the first test runs. */
export function setUpTestServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => stopSimulators(server.simulators));
  afterAll(() => server.stop());
  return server;
}
