import { randomUUID } from 'node:crypto';
import { queueEntryWarning } from '@vakta/backend/services/notifications/warnings';
import { ROLES } from '@vakta/core';
import { expect, test } from 'vitest';
import { blockGateway, createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

async function signInSecondPhone({ email, password }) {
  const { body } = await server.createClient().post('/auth/sign-in', { email, password });
  const token = `push-${randomUUID()}`;
  await server.createClient(body.token).put('/me/push-token', { token, platform: 'ios' });
  return token;
}

test("pushes an alarm to every phone of every member, in the member's language and one gateway call", async () => {
  const site = await createIncidentScenario(server);
  const secondToken = await signInSecondPhone(site.members.owner);
  await server.createClient(site.members.admin.token).patch('/me', { language: 'sv' });
  const gateway = blockGateway(server, 'push');
  const incidentId = await site.openIncident();
  await gateway.waitForCalls();
  gateway.releaseCalls();
  await server.waitUntilIdle();

  expect(gateway.calls[0].message).toHaveLength(5);
  const { triggers } = await site.getIncident(incidentId);
  const siteTime = new Date(triggers[0].triggeredAt).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Stockholm',
    timeStyle: 'short',
  });
  expect(server.getMessages(secondToken)).toMatchObject([
    {
      text: `Burglar alarm: Villa Ekbacken\nFront door (Hall) triggered at ${siteTime}.`,
      pushChannel: 'alarm',
      data: {
        type: 'alarm',
        systemId: site.systemId,
        deviceId: site.devices.frontDoor.id,
        eventId: incidentId,
      },
    },
  ]);
  expect(site.getPushes('admin')[0].text).toContain('Inbrottslarm: Villa Ekbacken');
  for (const role of ROLES) {
    expect(await site.getStatuses(incidentId, 'push', site.members[role].userId)).toEqual(['sent']);
  }
});

test("names the sender of an emergency to everyone, without sound on the sender's phone", async () => {
  const site = await createIncidentScenario(server);
  const incidentId = await site.openIncident('emergency', null, site.members.arm);
  await server.waitUntilIdle();

  expect(site.getPushes('viewer')).toMatchObject([
    {
      text: expect.stringContaining('Maja needs help'),
      pushChannel: 'alarm',
      data: { type: 'emergency' },
    },
  ]);
  expect(site.getPushes('arm')).toMatchObject([{ pushChannel: 'activity' }]);
  expect(server.getMessages(site.contacts[0].phone)[0].text).toContain('Maja needs help');

  await site.resolveIncident(incidentId);
  await server.waitUntilIdle();
  expect(site.getPushes('viewer')[1].pushChannel).toBe('warning');
  expect(site.getPushes('arm')[1].pushChannel).toBe('activity');
});

test('retries a failed push for that phone only, and logs each attempt', async () => {
  const site = await createIncidentScenario(server);
  const { pushToken, userId } = site.members.admin;
  server.fakeGateways.setBehavior('push', pushToken, 'fail');
  const incidentId = await site.openIncident();
  await server.advanceClock(15);
  server.fakeGateways.setBehavior('push', pushToken, 'succeed');
  await server.advanceClock(30);

  expect(ROLES.map((role) => site.getPushes(role).length)).toEqual([1, 1, 1, 1]);
  expect((await site.getStatuses(incidentId, 'push', userId)).join()).toMatch(
    /^(failed,){3,4}sent$/,
  );
});

test('logs a member as reached when one of two phones keeps failing', async () => {
  const site = await createIncidentScenario(server);
  server.fakeGateways.setBehavior('push', await signInSecondPhone(site.members.owner), 'fail');
  const incidentId = await site.openIncident();
  await server.advanceClock(15);
  expect(await site.getStatuses(incidentId, 'push', site.members.owner.userId)).toEqual(['sent']);
});

test('checks membership, its end date and the session when a retry is sent', async () => {
  const site = await createIncidentScenario(server);
  const { admin, arm, viewer } = site.members;
  const setBehavior = (behavior) =>
    ROLES.forEach((role) =>
      server.fakeGateways.setBehavior('push', site.members[role].pushToken, behavior),
    );
  setBehavior('fail');
  await site.openIncident();
  await server.waitUntilIdle();

  const { pool, clock } = server.context;
  await pool.query('DELETE FROM memberships WHERE id = $1', [arm.membershipId]);
  await pool.query('UPDATE memberships SET expires_at = $2 WHERE id = $1', [
    viewer.membershipId,
    new Date(clock.now()),
  ]);
  await server.createClient(admin.token).post('/auth/sign-out');
  await server.waitUntilIdle();
  setBehavior('succeed');
  await server.advanceClock(30);
  expect(ROLES.map((role) => site.getPushes(role).length)).toEqual([1, 0, 0, 0]);
});

test('removes a token that the gateway reports as invalid', async () => {
  const site = await createIncidentScenario(server);
  const { pushToken, token, userId } = site.members.viewer;
  server.fakeGateways.setBehavior('push', pushToken, 'invalid_token');
  const incidentId = await site.openIncident();
  await server.advanceClock(10);

  expect((await server.createClient(token).get('/me')).body.pushToken).toBeNull();
  expect(await site.getStatuses(incidentId, 'push', userId)).toEqual(['failed']);
  expect((await site.getIncident(incidentId)).members).toContainEqual({
    userId,
    name: 'Nils',
    hasPushToken: false,
  });
});

test('sends an alarm while hanging activity pushes fill their concurrency limit', async () => {
  const site = await createIncidentScenario(server);
  const gateway = blockGateway(server, 'push', ([message]) => message.data.type === 'activity');
  await site.recordEvents(...Array(100).fill({ code: 'home_location_changed', params: {} }));
  await gateway.waitForCalls();
  await site.openIncident();

  await waitUntil(() => site.getPushes('owner').length > 0);
  expect(site.getPushes('owner')).toMatchObject([{ data: { type: 'alarm' } }]);
  expect(gateway.calls.length).toBeLessThan(100);
});

test('warns only the members who can disarm of an entry delay, and never after its deadline', async () => {
  const site = await createIncidentScenario(server);
  server.fakeGateways.setBehavior('push', site.members.admin.pushToken, 'fail');
  const deadline = new Date(server.clock.now() + 30_000);
  await site.runService(queueEntryWarning, { device: site.devices.frontDoor, deadline });
  await server.advanceClock(31);
  server.fakeGateways.setBehavior('push', site.members.admin.pushToken, 'succeed');
  await server.advanceClock(120);

  expect(ROLES.map((role) => site.getPushes(role).length)).toEqual([1, 0, 1, 0]);
  expect(site.getPushes('arm')[0]).toMatchObject({
    text: expect.stringContaining('Front door opened'),
    pushChannel: 'warning',
    data: { type: 'entry_delay' },
  });
});

test('sends a test alarm to the requester alone, marked as a test, without an incident', async () => {
  const site = await createIncidentScenario(server);
  expect((await site.clients.viewer.post('/test-alarm')).status).toBe(202);
  await server.waitUntilIdle();

  expect(ROLES.map((role) => site.getPushes(role).length)).toEqual([0, 0, 0, 1]);
  expect(site.getPushes('viewer')[0]).toMatchObject({
    text: expect.stringMatching(/^Test alarm/),
    pushChannel: 'alarm',
    data: { type: 'test' },
  });
  expect(site.getContactSequence()).toEqual([]);
  expect((await site.clients.owner.get('/events?type=alarm')).body.items).toEqual([]);
});

test('refuses a test alarm without a push token, and past its rate limit', async () => {
  const { clients, members } = await createIncidentScenario(server);
  await server.createClient(members.arm.token).delete('/me/push-token');
  expect((await clients.arm.post('/test-alarm')).body.error.code).toBe('push_not_registered');

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => clients.owner.post('/test-alarm')),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
