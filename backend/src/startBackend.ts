import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import type { ServerDependencies } from './context';
import { createApiServer } from './createApiServer';
import { createServer } from './createServer';
import { runMigrations } from './db/migrations';
import type { Environment } from './environment';

// Every panel reconnects at once after a restart.
const LISTEN_BACKLOG = 4096;
const IDLE_SWEEP_INTERVAL_MS = 100;

async function listenOnPort(httpServer: Server, host: string, port: number): Promise<number> {
  await once(httpServer.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
  return (httpServer.address() as AddressInfo).port;
}

/** Refuses new connections and resolves once every started request has its response. */
async function drainHttpServer(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweepTimer);
}

function createMetricsServer(registry: Registry): Server {
  collectDefaultMetrics({ register: registry });
  return createHttpServer(
    express().get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  );
}

/** Migrates the database and serves the API and the metrics. */
export async function startBackend(environment: Environment, dependencies: ServerDependencies) {
  const { logger, pool } = dependencies;
  await runMigrations(environment.DATABASE_URL, logger);

  const server = createServer(dependencies);
  const apiServer = createApiServer(server.app);
  const metricsServer = createMetricsServer(server.context.metrics.registry);
  await server.start(apiServer);
  const [port, metricsPort] = await Promise.all([
    listenOnPort(apiServer, environment.HOST, environment.PORT),
    listenOnPort(metricsServer, environment.METRICS_HOST, environment.METRICS_PORT),
  ]);

  return {
    port,
    metricsPort,
    async stop(): Promise<void> {
      await Promise.all([
        drainHttpServer(apiServer),
        drainHttpServer(metricsServer),
        server.stop(),
      ]);
      await pool.end();
    },
  };
}
