import { expect, test } from 'vitest';
import { countStatuses, createErrorMatcher } from '../../support/responses';
import { createVerifiedUser, jumpClock, listEvents } from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const getMemberPath = ({ membershipId }) => `/members/${membershipId}`;
const getTimeAfter = (delaySec) => new Date(server.clock.now() + delaySec * 1000).toISOString();

async function isEmergencyPushReceived(clients, member) {
  await clients.owner.post('/commands', { action: 'emergency' });
  await server.waitUntilIdle();
  return server.getMessages(member.pushToken).some(({ data }) => data.type === 'emergency');
}

test('a role change applies at once and is logged with both roles', async () => {
  const { members, clients } = await server.createScenario();
  const path = getMemberPath(members.arm);
  expect((await clients.admin.patch(path, { role: 'viewer' })).body).toMatchObject({
    role: 'viewer',
    userName: 'Maja',
  });
  await clients.admin.patch(path, { role: 'viewer' });
  expect((await clients.arm.post('/commands', { action: 'disarm' })).status).toBe(403);
  expect(await listEvents(clients.owner, 'member')).toMatchObject([
    { code: 'member_role_changed', actorName: 'Erik', params: { oldRole: 'arm', role: 'viewer' } },
  ]);
});

test('the owner cannot be removed, demoted, duplicated or leave', async () => {
  const { members, clients } = await server.createScenario();
  const path = getMemberPath(members.owner);
  const expected = createErrorMatcher(403, 'owner_protected');
  expect(await clients.admin.delete(path)).toMatchObject(expected);
  expect(await clients.admin.patch(path, { role: 'viewer' })).toMatchObject(expected);
  expect(await clients.owner.patch(path, { role: 'admin' })).toMatchObject(expected);
  expect((await clients.owner.delete(path)).status).toBe(403);
  expect((await clients.admin.patch(getMemberPath(members.admin), { role: 'owner' })).status).toBe(
    400,
  );
});

test('removal ends API access, a pending poll and push', async () => {
  const { members, clients } = await server.createScenario();
  const { version } = (await clients.arm.get('/status')).body;
  const pendingPoll = clients.arm.get(`/status?afterVersion=${version}`);
  expect((await clients.admin.delete(getMemberPath(members.arm))).status).toBe(204);
  expect((await pendingPoll).status).toBe(404);
  expect(await isEmergencyPushReceived(clients, members.arm)).toBe(false);
  expect(await listEvents(clients.owner, 'member')).toMatchObject([
    { code: 'member_removed', actorName: 'Erik', params: { memberName: 'Maja' } },
  ]);
});

test('a viewer can leave', async () => {
  const { members, clients } = await server.createScenario();
  expect((await clients.viewer.delete(getMemberPath(members.viewer))).status).toBe(204);
  expect((await clients.viewer.get('/status')).status).toBe(404);
  expect(await listEvents(clients.owner, 'member')).toMatchObject([{ code: 'member_left' }]);
});

test('of two admins who remove each other concurrently, one remains', async () => {
  const { members, clients } = await server.createScenario();
  await clients.owner.patch(getMemberPath(members.arm), { role: 'admin' });
  const responses = await Promise.all([
    clients.admin.delete(getMemberPath(members.arm)),
    clients.arm.delete(getMemberPath(members.admin)),
  ]);
  expect(countStatuses(responses)).toEqual({ 204: 1, 404: 1 });
});

test('time-limited access ends API access and push at its end date, with a member event', async () => {
  const { systemId, clients } = await server.createScenario();
  const guest = await createVerifiedUser(server);
  const expiresAt = getTimeAfter(3600);
  const { body } = await clients.owner.post('/members', {
    inviteTarget: guest.phone,
    role: 'arm',
    expiresAt,
  });
  await guest.client.post(`/invitations/${body.id}/accept`);
  await jumpClock(server, 3000);
  expect((await guest.client.get('/systems')).body.items).toMatchObject([
    { accessExpiresAt: expiresAt },
  ]);

  await jumpClock(server, 600);
  expect((await listEvents(clients.owner, 'member')).at(-1)).toMatchObject({
    code: 'member_expired',
    params: { memberName: 'Sara' },
  });
  expect((await guest.client.get(`/systems/${systemId}/status`)).status).toBe(404);
  expect(await isEmergencyPushReceived(clients, guest)).toBe(false);
});

test('time-limited access ends on time when the expiry job is late', async () => {
  const { members, clients } = await server.createScenario();
  await clients.owner.patch(getMemberPath(members.arm), { expiresAt: getTimeAfter(600) });
  await server.context.pool.query(`DELETE FROM jobs WHERE type = 'membership_expiry'`);
  await jumpClock(server, 600);
  expect((await clients.arm.get('/status')).status).toBe(404);
  expect(await isEmergencyPushReceived(clients, members.arm)).toBe(false);
});

test('each end date applies in turn, and a removed one never does', async () => {
  const { members, clients } = await server.createScenario();
  await clients.owner.patch(getMemberPath(members.admin), {
    role: 'arm',
    expiresAt: getTimeAfter(600),
  });
  await clients.owner.patch(getMemberPath(members.arm), { expiresAt: getTimeAfter(600) });
  await clients.owner.patch(getMemberPath(members.viewer), { expiresAt: getTimeAfter(1200) });
  await clients.owner.patch(getMemberPath(members.admin), { expiresAt: null });
  await jumpClock(server, 600);
  await jumpClock(server, 600);
  const events = (await listEvents(clients.owner, 'member')).filter(
    ({ code }) => code === 'member_expired',
  );
  expect(events.map(({ params }) => params.memberName)).toEqual(['Maja', 'Nils']);
  expect(await isEmergencyPushReceived(clients, members.admin)).toBe(true);
});

test('an end date must be in the future, and an admin has none', async () => {
  const { members, clients } = await server.createScenario();
  const updateMember = (body) => clients.owner.patch(getMemberPath(members.arm), body);
  const expiresAt = getTimeAfter(600);
  expect(
    (await updateMember({ expiresAt: getTimeAfter(-1) })).body.error.details.fields,
  ).toMatchObject([{ field: 'expiresAt', rule: 'futureDate' }]);
  expect((await updateMember({ role: 'admin', expiresAt })).status).toBe(400);
  await updateMember({ expiresAt });
  expect((await updateMember({ role: 'viewer' })).body.expiresAt).toBe(expiresAt);
  expect((await updateMember({ role: 'admin' })).body.expiresAt).toBeNull();
});
