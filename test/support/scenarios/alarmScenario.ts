import { connectRawPanel } from '../rawPanel';
import { waitUntil } from '../waitUntil';

export function addSystemQueries(server, scenario) {
  const { owner } = scenario.clients;
  const getStatus = async () => (await owner.get('/status')).body;
  return {
    ...scenario,
    getStatus,
    getSystem: async () => (await getStatus()).system,
    getDevice: async (deviceId) => (await getStatus()).devices.find(({ id }) => id === deviceId),
    getCommand: async (commandId) => (await owner.get(`/commands/${commandId}`)).body,
    /** The events with one of `codes`, oldest first. */
    async getEvents(...codes) {
      const { body } = await owner.get('/events?limit=100');
      return body.items.filter((event) => codes.includes(event.code)).reverse();
    },
    getPushes: (type, role = 'owner') =>
      server.getMessages(scenario.members[role].pushToken).filter(({ data }) => data.type === type),
    postCommand: (action, payload = undefined, role = 'owner') =>
      scenario.clients[role].post('/commands', { action, payload }),
  };
}

/** A scenario with the panel simulator. `runCommand` returns the command after the ack. */
export async function createSimulatorScenario(server, options = {}) {
  const scenario = addSystemQueries(server, await server.createScenario(options));
  return {
    ...scenario,
    async runCommand(...request) {
      const { body } = await scenario.postCommand(...request);
      await server.waitUntilIdle();
      return scenario.getCommand(body.id);
    },
    async triggerSensor(key) {
      scenario.simulator.triggerZone(scenario.devices[key].zone);
      await server.waitUntilIdle();
    },
  };
}

/** A scenario with `rawPanel`, which has sent one status. `runCommand` makes it send the ack. */
export async function createRawPanelScenario(server, options = {}) {
  const scenario = addSystemQueries(
    server,
    await server.createScenario({ ...options, startSimulator: false }),
  );
  const rawPanel = await connectRawPanel(server, scenario.panel);
  await rawPanel.sendStatus();
  return {
    ...scenario,
    rawPanel,
    async runCommand(...request) {
      const { body } = await scenario.postCommand(...request);
      await rawPanel.waitForCommand(body.id);
      await rawPanel.sendAck(body.id);
      return scenario.getCommand(body.id);
    },
  };
}

/** Resolves at the alarm's push, without waiting for other panels' frames. */
export async function raiseSmokeAlarm({ rawPanel, getPushes }) {
  rawPanel.socket.send(rawPanel.createFrame('event', { zone: 'd-5', code: 'smoke' }));
  await waitUntil(() => getPushes('alarm').length > 0);
}
