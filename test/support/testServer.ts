import { randomUUID } from 'node:crypto';
import express from 'express';
import { pino } from 'pino';
import { dropDatabase, getDatabaseUrl } from '../../dev/server/database';
import { addUnclaimedPanel } from '../../dev/server/panels/panelSetup';
import { createScenario } from '../../dev/server/scenarios/createScenario';
import { startDevServer } from '../../dev/server/startDevServer';
import { createApiClient } from './apiClient';

export function generateDatabaseUrl() {
  return getDatabaseUrl(`vakta_test_${randomUUID().slice(0, 8)}`);
}

/** Starts the backend in this process, on a new database. `options` go to `startDevServer`. */
export async function startTestServer({ webDirectory = undefined, ...options } = {}) {
  const databaseUrl = generateDatabaseUrl();
  const server = await startDevServer({
    logger: pino({ level: 'error' }),
    databaseUrl,
    pageHandler: webDirectory && express.static(webDirectory),
    ...options,
  });
  const createClient = (token = undefined) => createApiClient(`${server.url}/api/v1`, token);

  return {
    ...server,
    databaseUrl,
    createClient,
    addUnclaimedPanel: (startSimulator = true) => addUnclaimedPanel(server, startSimulator),
    /** Adds `simulator`, and `clients[role]`, whose paths are relative to the system. */
    async createScenario(scenarioOptions = {}) {
      const scenario = await createScenario(server, scenarioOptions);
      const systemUrl = `${server.url}/api/v1/systems/${scenario.systemId}`;
      const clients = Object.entries(scenario.members).map(([role, member]) => [
        role,
        createApiClient(systemUrl, member.token),
      ]);
      return {
        ...scenario,
        simulator: server.simulators.get(scenario.panel.serial),
        clients: Object.fromEntries(clients),
      };
    },
    getMessages: (...recipients) =>
      server.fakeGateways.messages.filter((message) => recipients.includes(message.recipient)),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
