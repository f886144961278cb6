import { systemClock } from '@vakta/backend/clock';
import { PanelSimulator } from '../../../dev/server/panels/panelSimulator';
import { createScenario } from '../../../dev/server/scenarios/createScenario';
import { createApiClient } from '../../support/apiClient';
import { addSystemQueries } from '../../support/scenarios/alarmScenario';
import { waitUntil } from '../../support/waitUntil';

/** Long enough for a test to inject its fault first, also on a loaded machine. */
const ENTRY_DELAY_SEC = 6;

/** A system with four members, two contacts and a connected panel simulator, in real time. */
export async function createSite({ pool, gateways, simulators, panelUrl, fetchPath }) {
  const scenario = await createScenario(
    { context: { pool, clock: systemClock } },
    { startSimulator: false, entryDelaySec: ENTRY_DELAY_SEC, exitDelaySec: 0 },
  );
  const { systemId, members, devices, panel } = scenario;
  const clients = Object.entries(members).map(([role, { token }]) => [
    role,
    createApiClient(`/api/v1/systems/${systemId}`, token, fetchPath),
  ]);
  const getMessages = (pushToken) =>
    gateways.push.notifications
      .filter(({ tokens }) => tokens.includes(pushToken))
      .map(({ notif_id: id, data }) => ({ id, data: data.body }));
  const site = addSystemQueries(
    { getMessages },
    { ...scenario, clients: Object.fromEntries(clients) },
  );

  const simulator = new PanelSimulator({ ...panel, url: panelUrl, clock: systemClock });
  simulators.push(simulator);
  await waitUntil(async () => (await site.getSystem()).online);

  const triggerSensor = (key) => simulator.triggerZone(devices[key].zone);

  async function runCommand(...request) {
    const { body } = await site.postCommand(...request);
    await waitUntil(async () => (await site.getCommand(body.id)).status === 'done');
  }

  return {
    ...site,
    simulator,
    triggerSensor,
    runCommand,
    /** Arms, opens the front door and resolves once the backend has stored the deadline. */
    async startEntryDelay() {
      await runCommand('arm', { mode: 'away' });
      triggerSensor('frontDoor');
      await waitUntil(async () => (await site.getSystem()).entryDeadline);
    },
    /** The delivery log of the first incident. */
    async getDeliveries() {
      const [event] = await site.getEvents('alarm_raised', 'emergency_raised');
      return event ? (await site.clients.owner.get(`/incidents/${event.id}`)).body.deliveries : [];
    },
  };
}
