import { expect, test } from 'vitest';
import { createVerifiedUser } from '../../support/scenarios/accountFixtures';
import { createSimulatorScenario } from '../../support/scenarios/alarmScenario';
import { createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test.each([
  { isDisarmed: false, expectedCount: 1 },
  { isDisarmed: true, expectedCount: 0 },
])(
  'retries a failed entry warning only while its delay runs (disarmed: $isDisarmed)',
  async ({ isDisarmed, expectedCount }) => {
    const { members, runCommand, triggerSensor, getPushes } = await createSimulatorScenario(server);
    await runCommand('parameter_save', { params: { entryDelaySec: 240 } });
    await runCommand('arm', { mode: 'home' });
    server.fakeGateways.setBehavior('push', members.owner.pushToken, 'fail');
    await triggerSensor('frontDoor');
    if (isDisarmed) await runCommand('disarm');
    server.fakeGateways.setBehavior('push', members.owner.pushToken, 'succeed');
    await server.advanceClock(60);
    expect(getPushes('entry_delay')).toHaveLength(expectedCount);
  },
);

test.each([
  { isCancelled: false, expectedChannels: ['push', 'sms'] },
  { isCancelled: true, expectedChannels: [] },
])(
  'retries a failed invitation only while it is pending (cancelled: $isCancelled)',
  async ({ isCancelled, expectedChannels }) => {
    const { clients } = await server.createScenario({ startSimulator: false });
    const { phone, pushToken } = await createVerifiedUser(server);
    const setBehavior = (behavior) => {
      server.fakeGateways.setBehavior('sms', phone, behavior);
      server.fakeGateways.setBehavior('push', pushToken, behavior);
    };
    setBehavior('fail');
    const { body } = await clients.owner.post('/members', { inviteTarget: phone, role: 'arm' });
    await server.waitUntilIdle();
    if (isCancelled) await clients.owner.delete(`/members/${body.id}`);
    await server.waitUntilIdle();
    setBehavior('succeed');
    await server.advanceClock(60);

    const channels = server.getMessages(phone, pushToken).map(({ channel }) => channel);
    expect(channels.sort()).toEqual(expectedChannels);
  },
);

test('stops retrying the outage SMS once the panel is online', async () => {
  const { contacts, simulator, runCommand } = await createSimulatorScenario(server);
  await runCommand('arm', { mode: 'home' });
  server.fakeGateways.setBehavior('sms', contacts[0].phone, 'fail');
  await simulator.disconnect();
  await server.advanceClock(320);
  await simulator.connect();
  await server.waitUntilIdle();
  server.fakeGateways.setBehavior('sms', contacts[0].phone, 'succeed');
  await server.advanceClock(120);

  const countOutageSms = ({ phone }) =>
    server.getMessages(phone).filter(({ text }) => text.includes('Panel offline')).length;
  expect(contacts.map(countOutageSms)).toEqual([0, 1]);
});

test.each([
  { outageSec: 200, expectedTexts: [] },
  { outageSec: 320, expectedTexts: ['cannot report alarms', 'online again'] },
])(
  'announces a recovery only to contacts who were told of the outage ($outageSec s)',
  async ({ outageSec, expectedTexts }) => {
    const { contacts, simulator, runCommand } = await createSimulatorScenario(server);
    await runCommand('arm', { mode: 'home' });
    await simulator.disconnect();
    await server.advanceClock(outageSec);
    await simulator.connect();
    await server.advanceClock(60);
    expect(server.getMessages(contacts[0].phone).map(({ text }) => text)).toEqual(
      expectedTexts.map((text) => expect.stringContaining(text)),
    );
  },
);

test('stops retrying alerts to a removed contact and on a removed channel', async () => {
  const site = await createIncidentScenario(server);
  const setBehavior = (behavior) => {
    for (const { phone } of site.contacts) {
      server.fakeGateways.setBehavior('sms', phone, behavior);
      server.fakeGateways.setBehavior('voice', phone, behavior);
    }
  };
  setBehavior('fail');
  const incidentId = await site.openIncident();
  await server.waitUntilIdle();
  const [removed, kept] = site.contacts;
  await site.clients.owner.put('/contacts', { items: [{ ...kept, channels: ['sms'] }] });
  await server.waitUntilIdle();
  setBehavior('succeed');
  await server.advanceClock(60);

  expect(site.getContactSequence()).toEqual(['sms:1']);
  expect((await site.getStatuses(incidentId, 'sms', removed.id)).at(-1)).toBe('cancelled');
});

test('does not report the replacement of an armed panel as a disarm by someone unknown', async () => {
  const { clients, runCommand, getPushes, getEvents } = await createSimulatorScenario(server);
  await runCommand('arm', { mode: 'home' });
  await clients.owner.put('/panel', { panelSerial: (await server.addUnclaimedPanel()).serial });
  await server.waitUntilIdle();

  expect(await getEvents('disarmed')).toMatchObject([{ detail: 'Disarmed by Vakta.' }]);
  const channels = getPushes('activity', 'viewer').map(({ pushChannel }) => pushChannel);
  expect(channels).toEqual(['activity', 'activity', 'activity']);
});
