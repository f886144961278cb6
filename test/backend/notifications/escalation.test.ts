import { recordSmsReport } from '@vakta/backend/services/incidents/recordSmsReport';
import { expect, test } from 'vitest';
import { blockGateway, createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const FULL_SEQUENCE = ['sms:0', 'sms:1', 'voice:0', 'voice:1'];

test("sends every SMS in order, then every call in order, in the system's language", async () => {
  const site = await createIncidentScenario(server, { language: 'sv' });
  const incidentId = await site.openIncident('smoke', 'smokeDetector');
  await server.waitUntilIdle();

  expect(site.getContactSequence()).toEqual(FULL_SEQUENCE);
  for (const { text } of server.getMessages(site.contacts[0].phone)) {
    expect(text).toMatch(
      /^Vakta\. Brandlarm: Villa Ekbacken\. Smoke detector \(Kitchen\) utlöstes klockan \d\d:\d\d\.$/,
    );
  }
  const { deliveries } = await site.getIncident(incidentId);
  expect(deliveries.filter(({ channel }) => channel !== 'push')).toMatchObject([
    { channel: 'sms', recipientName: 'Security company', status: 'sent' },
    { channel: 'sms', recipientName: 'Neighbour', status: 'sent' },
    { channel: 'voice', recipientName: 'Security company', status: 'answered' },
    { channel: 'voice', recipientName: 'Neighbour', status: 'answered' },
  ]);
});

test("uses only each contact's own channels", async () => {
  const site = await createIncidentScenario(server);
  const [first, second] = site.contacts;
  const items = [
    { ...first, channels: ['voice'] },
    { ...second, channels: ['sms'] },
  ];
  await site.clients.owner.put('/contacts', { items });
  const incidentId = await site.openIncident();
  await server.waitUntilIdle();
  expect(site.getContactSequence()).toEqual(['sms:1', 'voice:0']);

  await site.resolveIncident(incidentId);
  await server.waitUntilIdle();
  expect(site.getContactSequence().slice(2)).toEqual(['sms:1', 'voice:0']);
  expect(server.getMessages(first.phone).at(-1).text).toContain('Ended by Anna');
});

test('starts a call only when the previous one has ended, and shows it as pending', async () => {
  const site = await createIncidentScenario(server);
  const gateway = blockGateway(server, 'voice');
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();

  expect(await site.getStatuses(incidentId, 'voice', site.contacts[0].id)).toEqual(['pending']);
  expect(await site.getStatuses(incidentId, 'voice', site.contacts[1].id)).toEqual(['queued']);
});

test('retries a failed SMS with backoff without blocking the other steps', async () => {
  const site = await createIncidentScenario(server);
  const [contact] = site.contacts;
  server.fakeGateways.setBehavior('sms', contact.phone, 'fail');
  const incidentId = await site.openIncident();
  await server.waitUntilIdle();
  expect(site.getContactSequence()).toEqual(['sms:1', 'voice:0', 'voice:1']);

  // Attempts start at 0, 2, 6, 14, 30 and 62 s.
  await server.advanceClock(40);
  server.fakeGateways.setBehavior('sms', contact.phone, 'succeed');
  await server.advanceClock(40);
  expect(await site.getStatuses(incidentId, 'sms', contact.id)).toEqual([
    ...Array(5).fill('failed'),
    'sent',
  ]);
});

test('aborts a hanging SMS at its timeout, continues, and retries it with the same id', async () => {
  const site = await createIncidentScenario(server);
  const [contact] = site.contacts;
  const gateway = blockGateway(server, 'sms', ({ phone }) => phone === contact.phone);
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  server.clock.jumpByDuration(5000);
  await waitUntil(() => site.getContactSequence().length === 3);
  expect(gateway.calls[0].signal.aborted).toBe(true);

  gateway.releaseCalls();
  await server.advanceClock(10);
  expect(site.getContactSequence()).toEqual(['sms:1', 'voice:0', 'voice:1', 'sms:0']);
  expect(server.getMessages(contact.phone).at(-1).id).toBe(gateway.calls[0].message.id);
  expect(await site.getStatuses(incidentId, 'sms', contact.id)).toEqual(['failed', 'sent']);
});

test('reaches the contacts while the push gateway hangs', async () => {
  const site = await createIncidentScenario(server);
  blockGateway(server, 'push');
  await site.openIncident();
  await waitUntil(() => site.getContactSequence().length === 4);
  expect(site.getPushes('owner')).toEqual([]);
});

test("completes one system's sequence while another system's call hangs", async () => {
  const blockedSite = await createIncidentScenario(server);
  const site = await createIncidentScenario(server);
  const gateway = blockGateway(
    server,
    'voice',
    ({ phone }) => phone === blockedSite.contacts[0].phone,
  );
  await blockedSite.openIncident();
  await gateway.waitForCalls();
  await site.openIncident();

  await waitUntil(() => site.getContactSequence().length === 4);
  expect(blockedSite.getContactSequence()).toEqual(['sms:0', 'sms:1']);
});

test('repeats the push and the unanswered calls after 2, 10 and 30 minutes', async () => {
  const site = await createIncidentScenario(server);
  server.fakeGateways.setBehavior('voice', site.contacts[1].phone, 'no_answer');
  await site.openIncident();
  await server.advanceClock(2 * 3600);

  const sentTimesMs = site.getPushes('viewer').map(({ sentAt }) => Date.parse(sentAt));
  expect(sentTimesMs.map((timeMs) => Math.round((timeMs - sentTimesMs[0]) / 60_000))).toEqual([
    0, 2, 10, 30,
  ]);
  expect(site.getPushes('viewer')[1].text).toContain('Nobody has acknowledged it yet.');
  expect(site.getContactSequence()).toEqual([...FULL_SEQUENCE, 'voice:1', 'voice:1', 'voice:1']);
});

test('sends one repeat for those that became due during an outage', async () => {
  const site = await createIncidentScenario(server);
  await site.openIncident();
  await server.waitUntilIdle();
  server.clock.jumpByDuration(3600_000);
  await server.advanceClock(60);
  expect(site.getPushes('owner')).toHaveLength(2);
});

test('an acknowledgement stops the repeats but not the first calls', async () => {
  const site = await createIncidentScenario(server);
  server.fakeGateways.setBehavior('voice', site.contacts[1].phone, 'busy');
  const gateway = blockGateway(server, 'voice');
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  await site.clients.arm.post(`/events/${incidentId}/acknowledge`);
  gateway.releaseCalls();
  await server.advanceClock(3600);

  expect(site.getContactSequence()).toEqual(FULL_SEQUENCE);
  expect(site.getPushes('owner')).toHaveLength(1);
  expect(await site.getStatuses(incidentId, 'voice', site.contacts[1].id)).toEqual(['busy']);
});

test('an acknowledgement cancels a repeated call that has not started', async () => {
  const site = await createIncidentScenario(server);
  for (const { phone } of site.contacts) server.fakeGateways.setBehavior('voice', phone, 'busy');
  const incidentId = await site.openIncident();
  await server.waitUntilIdle();
  const gateway = blockGateway(server, 'voice');
  server.clock.jumpByDuration(120_000);
  await gateway.waitForCalls();
  await site.clients.arm.post(`/events/${incidentId}/acknowledge`);
  gateway.releaseCalls();
  await server.waitUntilIdle();

  expect(site.getContactSequence()).toEqual([...FULL_SEQUENCE, 'voice:0']);
});

test('marks an SMS as delivered only on its report, and retries one that the carrier rejected', async () => {
  const site = await createIncidentScenario(server);
  const incidentId = await site.openIncident();
  await server.waitUntilIdle();
  const [deliveredId, rejectedId] = site.contacts.map(
    ({ phone }) => server.getMessages(phone)[0].id,
  );
  await recordSmsReport(server.context, deliveredId, 'delivered');
  await recordSmsReport(server.context, deliveredId, 'failed');
  await recordSmsReport(server.context, rejectedId, 'failed');
  await recordSmsReport(server.context, 'unknown-id', 'delivered');
  await server.advanceClock(5);

  expect(await site.getStatuses(incidentId, 'sms', site.contacts[0].id)).toEqual(['delivered']);
  expect(await site.getStatuses(incidentId, 'sms', site.contacts[1].id)).toEqual([
    'failed',
    'sent',
  ]);
});

test("keeps a delivery report that precedes the gateway's response", async () => {
  const site = await createIncidentScenario(server);
  const gateway = blockGateway(server, 'sms');
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  await recordSmsReport(server.context, gateway.calls[0].message.id, 'delivered');
  gateway.releaseCalls();
  await server.advanceClock(10);

  expect(await site.getStatuses(incidentId, 'sms', site.contacts[0].id)).toEqual(['delivered']);
  expect(site.getContactSequence()).toEqual(FULL_SEQUENCE);
});

test('stops retrying after about an hour, with the last attempt logged as failed', async () => {
  const site = await createIncidentScenario(server);
  server.fakeGateways.setBehavior('sms', site.contacts[0].phone, 'fail');
  const incidentId = await site.openIncident();
  await server.advanceClock(2 * 3600);
  expect(await site.getStatuses(incidentId, 'sms', site.contacts[0].id)).toEqual(
    Array(36).fill('failed'),
  );
});
