import { randomUUID } from 'node:crypto';
import { recordEvents } from '@vakta/backend/services/events/recordEvents';
import { joinIncident } from '@vakta/backend/services/incidents/joinIncident';
import { openIncident } from '@vakta/backend/services/incidents/openIncident';
import { resolveIncident } from '@vakta/backend/services/incidents/resolveIncident';
import { runWithSystemLock } from '@vakta/backend/services/systems/runWithSystemLock';
import { onTestFinished, vi } from 'vitest';
import { waitUntil } from '../waitUntil';

const METHOD_BY_CHANNEL = {
  push: 'sendPush',
  sms: 'sendSms',
  voice: 'placeCall',
  email: 'sendEmail',
};

/** A scenario without a panel, whose events and incidents the test writes through the services. */
export async function createIncidentScenario(server, options = {}) {
  const scenario = await server.createScenario({ startSimulator: false, ...options });
  const { systemId, members, contacts, devices, clients } = scenario;
  const runService = (service, input) =>
    runWithSystemLock(server.context, systemId, ({ transaction, now }) =>
      service(transaction, systemId, input, now),
    );

  function createTrigger(deviceKey) {
    const { zone = null, id = null, name = null, room = null } = devices[deviceKey] ?? {};
    const triggeredAt = new Date(server.clock.now()).toISOString();
    return { zone, deviceId: id, deviceName: name, room, triggeredAt };
  }

  const getIncident = async (id) => (await clients.owner.get(`/incidents/${id}`)).body;

  return {
    ...scenario,
    runService,
    getIncident,
    recordEvents: (...drafts) => runService(recordEvents, drafts),
    async openIncident(kind = 'intrusion', deviceKey = 'frontDoor', sender = undefined) {
      const id = randomUUID();
      await runService(openIncident, { id, kind, trigger: createTrigger(deviceKey), sender });
      return id;
    },
    joinIncident: (id, deviceKey, shouldNotify, sender = undefined) =>
      runService(joinIncident, { id, trigger: createTrigger(deviceKey), shouldNotify, sender }),
    resolveIncident: (id) => runService(resolveIncident, { id, actor: members.owner }),
    getPushes: (role) => server.getMessages(members[role].pushToken),
    /** Entries such as `sms:0`, with the contact's index, in sending order. */
    getContactSequence: () =>
      server
        .getMessages(...contacts.map(({ phone }) => phone))
        .map(
          ({ channel, recipient }) =>
            `${channel}:${contacts.findIndex(({ phone }) => phone === recipient)}`,
        ),
    async getStatuses(incidentId, channel, recipientId) {
      const { deliveries } = await getIncident(incidentId);
      return deliveries
        .filter((delivery) => delivery.channel === channel && delivery.recipientId === recipientId)
        .map(({ status }) => status);
    },
  };
}

/** Suspends the gateway calls that match `isBlocked` until `releaseCalls`, ignoring their signal. */
export function blockGateway(server, channel, isBlocked = (_message) => true) {
  const gateway = server.context.gateways[channel];
  const sendMessage = gateway[METHOD_BY_CHANNEL[channel]];
  const calls = [];
  const spy = vi
    .spyOn(gateway, METHOD_BY_CHANNEL[channel])
    .mockImplementation(async (message, signal) => {
      if (isBlocked(message)) {
        await new Promise((resume) => calls.push({ message, signal, resume }));
      }
      signal.throwIfAborted();
      return sendMessage(message, signal);
    });
  function releaseCalls() {
    spy.mockRestore();
    for (const { resume } of calls) resume();
  }
  onTestFinished(releaseCalls);
  return {
    calls,
    releaseCalls,
    waitForCalls: (callCount = 1) => waitUntil(() => calls.length >= callCount),
  };
}
