import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { lockSystemRow } from '../../support/lockSystemRow';
import { createErrorMatcher } from '../../support/responses';
import {
  createVerifiedUser,
  dumpDatabase,
  listEvents,
  verifyAddress,
} from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('an owner must transfer or delete each system before deleting the account', async () => {
  const { members, clients } = await server.createScenario();
  const client = server.createClient(members.owner.token);
  expect(await client.delete('/me')).toMatchObject(createErrorMatcher(409, 'owns_systems'));
  await clients.owner.post('/transfer', { membershipId: members.admin.membershipId });
  expect((await client.delete('/me')).status).toBe(204);
  expect((await client.get('/me')).status).toBe(401);
});

test('a concurrent transfer and account deletion leave exactly one owner', async () => {
  const { members, clients } = await server.createScenario();
  const responses = await Promise.all([
    clients.owner.post('/transfer', { membershipId: members.arm.membershipId }),
    server.createClient(members.arm.token).delete('/me'),
  ]);
  expect([
    [204, 409],
    [404, 204],
  ]).toContainEqual(responses.map(({ status }) => status));
  const { items } = (await clients.admin.get('/members')).body;
  expect(items.filter(({ role }) => role === 'owner')).toHaveLength(1);
});

test.each([
  ['POST /commands', { action: 'arm', payload: { mode: 'home' } }, 401],
  ['POST /commands', { action: 'emergency' }, 401],
  ['POST /commands', { action: 'camera_bind', payload: { name: 'Porch' } }, 401],
  ['POST /events/:eventId/acknowledge', {}, 401],
  ['POST /incidents/:eventId/resolve', {}, 404],
  ['POST /sensor-test', {}, 404],
  ['PATCH /devices/:deviceId', { name: 'Attic' }, 404],
  ['PUT /contacts', { items: [] }, 404],
  ['POST /schedules', { weekdays: [1], time: '22:00', mode: 'home' }, 404],
])(
  'refuses %s %j of a concurrently deleted account with %i',
  async (route, body, expectedStatus) => {
    const { systemId, members, clients, devices } = await server.createScenario();
    const { incidentId } = (await clients.owner.post('/commands', { action: 'emergency' })).body;
    await server.waitUntilIdle();
    const [method, path] = route
      .replace(':eventId', incidentId)
      .replace(':deviceId', devices.frontDoor.id)
      .split(' ');

    const { waitForWriters, releaseLock } = await lockSystemRow(server, systemId);
    const deletion = server.createClient(members.admin.token).delete('/me');
    await waitForWriters(1);
    const write = clients.admin.sendRequest(method, path, body);
    await waitForWriters(2);
    await releaseLock();

    expect((await deletion).status).toBe(204);
    expect((await write).status).toBe(expectedStatus);
    await server.waitUntilIdle();
    expect(JSON.stringify((await clients.owner.get('/events')).body)).not.toContain(
      members.admin.name,
    );
  },
);

test("history keeps a deleted user's events, and no table keeps the name or addresses", async () => {
  const { systemId, clients } = await server.createScenario();
  const user = await createVerifiedUser(server, 'Zacharias');
  const invitation = await clients.owner.post('/members', {
    inviteTarget: user.phone,
    role: 'admin',
  });
  await user.client.post(`/invitations/${invitation.body.id}/accept`);
  const postAsUser = (path, body) => user.client.post(`/systems/${systemId}${path}`, body);
  await postAsUser('/members', { inviteTarget: generatePhone(), role: 'arm' });
  await postAsUser('/commands', { action: 'arm', payload: { mode: 'home' } });
  await postAsUser('/commands', { action: 'emergency' });
  await clients.arm.post('/commands', { action: 'emergency' });
  await server.waitUntilIdle();
  for (const { id } of await listEvents(clients.owner, 'emergency')) {
    await postAsUser(`/events/${id}/acknowledge`, {});
    await postAsUser(`/incidents/${id}/resolve`, {});
  }
  await server.waitUntilIdle();

  expect((await user.client.delete('/me')).status).toBe(204);
  await server.waitUntilIdle();
  expect(await listEvents(clients.owner, 'arm')).toMatchObject([
    { code: 'armed', actorName: null },
  ]);
  expect((await clients.owner.get('/members')).body.items).toHaveLength(4);
  const rows = (await dumpDatabase(server)).split('\n');
  expect(
    rows.filter((row) => [user.name, user.phone, user.email].some((text) => row.includes(text))),
  ).toEqual([]);
});

test.each(['accept', 'decline'])(
  'erases an invited address that the user replaced after answering with %s',
  async (answer) => {
    const { clients } = await server.createScenario();
    const { client, phone } = await createVerifiedUser(server);
    const { body } = await clients.owner.post('/members', { inviteTarget: phone, role: 'arm' });
    await client.post(`/invitations/${body.id}/${answer}`);
    await clients.owner.delete(`/members/${body.id}`);
    await server.waitUntilIdle();
    await verifyAddress(server, client, { phone: generatePhone() });

    expect((await client.delete('/me')).status).toBe(204);
    await server.waitUntilIdle();
    expect((await dumpDatabase(server)).includes(phone)).toBe(false);
  },
);

test("deletes two accounts concurrently that are named in each other's events", async () => {
  const users = [await createVerifiedUser(server), await createVerifiedUser(server)];
  for (const [actor, member] of [users, users.toReversed()]) {
    await server.context.pool.query(
      `INSERT INTO events (system_id, type, code, params, actor_user_id, member_user_id, created_at)
       SELECT $1, 'member', 'member_removed', '{}', $2, $3, now() FROM generate_series(1, 2000)`,
      [randomUUID(), actor.userId, member.userId],
    );
  }
  const responses = await Promise.all(users.map(({ client }) => client.delete('/me')));
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});
