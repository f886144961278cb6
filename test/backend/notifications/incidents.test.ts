import { ROLES } from '@vakta/core';
import { expect, test } from 'vitest';
import { blockGateway, createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function getOpenAlarmCount(site) {
  const { body } = await server.createClient(site.members.owner.token).get('/systems');
  return body.items[0].openAlarmCount;
}

test('lists each sensor once, in order of triggering, without notifying again', async () => {
  const site = await createIncidentScenario(server);
  const incidentId = await site.openIncident();
  for (const deviceKey of ['hallMotion', 'frontDoor', 'patioDoor']) {
    await site.joinIncident(incidentId, deviceKey, false);
  }
  await server.waitUntilIdle();

  const { triggers } = await site.getIncident(incidentId);
  expect(triggers.map(({ deviceName }) => deviceName)).toEqual([
    'Front door',
    'Hall motion',
    'Patio door',
  ]);
  expect(site.getPushes('owner')).toHaveLength(1);
});

test('a new notification names its sensor, reaches everyone and clears the acknowledgement', async () => {
  const site = await createIncidentScenario(server);
  const incidentId = await site.openIncident();
  await site.clients.admin.post(`/events/${incidentId}/acknowledge`);
  await server.advanceClock(200);
  expect(await getOpenAlarmCount(site)).toBe(0);

  await site.joinIncident(incidentId, 'patioDoor', true);
  await server.advanceClock(130);
  expect(await getOpenAlarmCount(site)).toBe(1);
  expect(site.getContactSequence()).toHaveLength(8);
  expect(site.getPushes('owner').map(({ text }) => text)).toEqual([
    expect.stringContaining('Front door'),
    expect.stringContaining('Patio door'),
    expect.stringMatching(/Patio door.*Nobody has acknowledged/),
  ]);
});

test('records who acknowledged first and who is on the way, and tells the others once', async () => {
  const site = await createIncidentScenario(server);
  const { clients, members } = site;
  const incidentId = await site.openIncident('emergency', null, members.arm);
  const path = `/events/${incidentId}/acknowledge`;
  await clients.owner.post(path);
  await clients.admin.post(path, { isResponding: true });
  await clients.admin.post(path, { isResponding: true });
  const { body: event } = await clients.admin.post(path);
  await server.waitUntilIdle();

  expect(event).toMatchObject({
    id: incidentId,
    acknowledgedBy: members.owner.userId,
    detail: 'Maja needs help.',
  });
  expect(await site.getIncident(incidentId)).toMatchObject({
    isAcknowledged: true,
    acknowledgements: [
      { userName: 'Anna', isResponding: false },
      { userName: 'Erik', isResponding: true },
    ],
  });
  const countResponses = (role) =>
    site.getPushes(role).filter(({ text }) => text.includes('Erik is on the way')).length;
  expect(ROLES.map(countResponses)).toEqual([1, 0, 1, 1]);

  await clients.admin.post(path, { isResponding: false });
  expect((await site.getIncident(incidentId)).acknowledgements[1].isResponding).toBe(false);
});

test("answers 404 for another system's incident and for an event that is no alarm", async () => {
  const site = await createIncidentScenario(server);
  const foreignId = await (await createIncidentScenario(server)).openIncident();
  const [event] = await site.recordEvents({ code: 'system_created', params: {} });
  for (const id of [foreignId, event.id]) {
    expect((await site.clients.owner.get(`/incidents/${id}`)).status).toBe(404);
    expect((await site.clients.owner.post(`/incidents/${id}/resolve`)).status).toBe(404);
    expect((await site.clients.owner.post(`/events/${id}/acknowledge`)).status).toBe(404);
  }
});

test('increases the status version when a delivery or an acknowledgement changes', async () => {
  const site = await createIncidentScenario(server);
  const getVersion = async () => (await site.clients.viewer.get('/status')).body.version;
  const gateway = blockGateway(server, 'voice', ({ phone }) => phone === site.contacts[1].phone);
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  const callingVersion = await getVersion();
  gateway.releaseCalls();
  await server.waitUntilIdle();
  const answeredVersion = await getVersion();
  await site.clients.arm.post(`/events/${incidentId}/acknowledge`);

  expect(answeredVersion).toBeGreaterThan(callingVersion);
  expect(await getVersion()).toBeGreaterThan(answeredVersion);
});

test('resolving cancels the unstarted calls and tells those already notified who ended it', async () => {
  const site = await createIncidentScenario(server);
  const [first, second] = site.contacts;
  server.fakeGateways.setBehavior('voice', first.phone, 'no_answer');
  server.fakeGateways.setBehavior('push', site.members.viewer.pushToken, 'fail');
  const gateway = blockGateway(server, 'voice', ({ phone }) => phone === first.phone);
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  await site.resolveIncident(incidentId);
  gateway.releaseCalls();
  await server.advanceClock(130);

  expect(await site.getStatuses(incidentId, 'voice', first.id)).toEqual(['no_answer']);
  expect(await site.getStatuses(incidentId, 'voice', second.id)).toEqual(['cancelled']);
  expect(server.getMessages(second.phone)).toMatchObject([
    { channel: 'sms' },
    {
      channel: 'sms',
      text: expect.stringMatching(/Burglar alarm ended: Villa Ekbacken\. Ended by Anna at/),
    },
  ]);
  expect(site.getPushes('arm')).toMatchObject([
    { data: { type: 'alarm' } },
    { data: { type: 'resolved', eventId: incidentId }, text: expect.stringContaining('Anna') },
  ]);
  const { deliveries } = await site.getIncident(incidentId);
  expect(deliveries).not.toContainEqual(
    expect.objectContaining({ recipientName: 'Nils', purpose: 'resolved' }),
  );
});

test('still sends the first push and SMS after resolution, each followed by who ended it', async () => {
  const site = await createIncidentScenario(server);
  const [{ phone, id: contactId }] = site.contacts;
  function setBehavior(behavior) {
    server.fakeGateways.setBehavior('push', site.members.arm.pushToken, behavior);
    server.fakeGateways.setBehavior('sms', phone, behavior);
    server.fakeGateways.setBehavior('voice', phone, behavior);
  }
  setBehavior('fail');
  const incidentId = await site.openIncident();
  await server.waitUntilIdle();
  await site.resolveIncident(incidentId);
  await server.waitUntilIdle();
  setBehavior('succeed');
  await server.advanceClock(60);

  expect(site.getPushes('arm').map(({ data }) => data.type)).toEqual(['alarm', 'resolved']);
  expect(server.getMessages(phone).map(({ text }) => text)).toEqual([
    expect.stringContaining('triggered'),
    expect.stringContaining('Ended by Anna'),
  ]);
  expect((await site.getStatuses(incidentId, 'voice', contactId)).at(-1)).toBe('cancelled');
});

test('End alarm resolves an emergency once, which stays listed until it is acknowledged', async () => {
  const { clients } = await createIncidentScenario(server);
  const { incidentId } = (await clients.arm.post('/commands', { action: 'emergency' })).body;
  const response = await clients.admin.post(`/incidents/${incidentId}/resolve`);
  expect(response).toMatchObject({
    status: 200,
    body: { senderName: 'Maja', resolvedByName: 'Erik' },
  });
  expect((await clients.owner.post(`/incidents/${incidentId}/resolve`)).body.resolvedByName).toBe(
    'Erik',
  );

  expect((await clients.viewer.get('/status')).body).toMatchObject({
    activeIncidents: [],
    unacknowledgedIncidents: [{ id: incidentId, resolvedAt: response.body.resolvedAt }],
  });
  await clients.arm.post(`/events/${incidentId}/acknowledge`);
  expect((await clients.viewer.get('/status')).body.unacknowledgedIncidents).toEqual([]);
});

test("shows the sender's position to members, and deletes it on resolution", async () => {
  const site = await createIncidentScenario(server);
  const { clients } = site;
  const incidentId = await site.openIncident('emergency', null, site.members.arm);
  const path = `/incidents/${incidentId}/position`;
  const position = { lat: 59.33, lng: 18.06, accuracyM: 12 };

  expect((await clients.owner.put(path, position)).status).toBe(403);
  expect((await clients.arm.put(path, { ...position, lat: 91 })).status).toBe(400);
  expect((await clients.arm.put(path, position)).status).toBe(204);
  expect((await site.getIncident(incidentId)).position).toMatchObject(position);

  await site.resolveIncident(incidentId);
  expect((await clients.arm.put(path, position)).status).toBe(409);
  expect((await site.getIncident(incidentId)).position).toBeNull();
});
