import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { ServerConfig } from '@vakta/backend/config';
import { createServer } from '@vakta/backend/createServer';
import { runMigrations } from '@vakta/backend/db/migrations';
import { createPool } from '@vakta/backend/db/pool';
import type { Gateways } from '@vakta/backend/gateways/interfaces';
import express, { type RequestHandler } from 'express';
import { pino, type Logger } from 'pino';
import { resumeCameraSimulators } from './cameras/cameraSetup';
import { createControlRouter } from './control';
import { createDatabaseIfAbsent } from './database';
import { createDevClock } from './devClock';
import { createDevConfig } from './devConfig';
import type { DevContext } from './devContext';
import { createFakeGateways } from './fakeGateways';
import { resumePanelSimulators } from './panels/panelSetup';
import { stopSimulators } from './simulator';

const POOL_SIZE = 8;

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port?: number;
  /** This machine's LAN address. Without it the server listens on loopback only. */
  lanAddress?: string;
  /** Serves web pages on the backend's origin. */
  pageHandler?: RequestHandler;
  config?: Partial<ServerConfig>;
  gateways?: Partial<Gateways>;
  logger?: Logger;
}

/** Starts the real backend with the dev clock, fake gateways and the dev control API. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, lanAddress, logger = pino({ level: 'warn' }) } = options;
  await createDatabaseIfAbsent(databaseUrl);
  await runMigrations(databaseUrl, logger);

  const app = express();
  const httpServer = app.listen(options.port ?? 0, lanAddress ? '0.0.0.0' : '127.0.0.1');
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;

  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  const clock = createDevClock();
  // An earlier run may have advanced the clock, and stored times must never lie in the future.
  const { rows } = await pool.query<{ lastSeen: Date | null }>(
    'SELECT max(received_at) AS "lastSeen" FROM panel_status',
  );
  clock.jumpToTime(rows[0]?.lastSeen?.getTime() ?? 0);
  const fakeGateways = createFakeGateways(clock);
  const server = createServer({
    pool,
    clock,
    logger,
    gateways: { ...fakeGateways.gateways, ...options.gateways },
    config: {
      ...createDevConfig(`http://${lanAddress ?? '127.0.0.1'}:${port}`),
      ...options.config,
    },
  });
  const simulators: DevContext['simulators'] = new Map();

  async function waitUntilIdle(): Promise<void> {
    // Two idle rounds: the first may have delivered a command that a simulator has yet to answer.
    for (let idleRoundCount = 0; idleRoundCount < 2;) {
      const sentFlags = await Promise.all(
        [...simulators.values()].map((simulator) => simulator.flushMessages()),
      );
      const hadWork = await server.drainWork();
      idleRoundCount = hadWork || sentFlags.includes(true) ? 0 : idleRoundCount + 1;
    }
  }

  const devContext: DevContext = {
    url: `http://127.0.0.1:${port}`,
    context: server.context,
    clock,
    fakeGateways,
    simulators,
    waitUntilIdle,
    advanceClock: (durationSec) => clock.advanceTime(durationSec * 1000, waitUntilIdle),
  };
  await server.start(httpServer);
  app.use('/dev', createControlRouter(devContext));
  if (options.pageHandler) app.use(options.pageHandler);
  app.use(server.app);
  await resumePanelSimulators(devContext);
  await resumeCameraSimulators(devContext);

  return {
    ...devContext,
    async stop(): Promise<void> {
      await stopSimulators(simulators);
      httpServer.close();
      await server.stop();
      httpServer.closeAllConnections();
      await pool.end();
    },
  };
}
