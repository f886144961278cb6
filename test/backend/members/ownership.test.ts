import { provisionPanel } from '@vakta/backend/services/panels/provisionPanel';
import { generateSerial } from '@vakta/backend/services/secrets';
import { expect, test } from 'vitest';
import { countStatuses, createErrorMatcher, runConcurrently } from '../../support/responses';
import {
  claimPanel,
  createVerifiedUser,
  listEvents,
} from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('claims an online panel by its serial as typed', async () => {
  const { client, userId } = await createVerifiedUser(server, 'Sara', 'sv');
  const { serial: panelSerial } = await server.addUnclaimedPanel();
  const { body } = await claimPanel(client, panelSerial.toLowerCase().replaceAll('-', ' '));
  expect(body).toMatchObject({
    ownerId: userId,
    panelSerial,
    armState: 'disarmed',
    online: true,
    language: 'sv',
  });
  expect((await client.get('/systems')).body.items).toMatchObject([
    { id: body.id, role: 'owner', openAlarmCount: 0 },
  ]);
});

test('refuses an unknown or offline panel and creates no system', async () => {
  const { client } = await createVerifiedUser(server);
  const { serial } = await provisionPanel(server.context);
  expect(await claimPanel(client, generateSerial())).toMatchObject(
    createErrorMatcher(404, 'panel_not_found'),
  );
  expect(await claimPanel(client, serial)).toMatchObject(createErrorMatcher(409, 'panel_offline'));
  expect((await client.get('/systems')).body.items).toEqual([]);
});

test('one of several concurrent claims succeeds', async () => {
  const { serial } = await server.addUnclaimedPanel();
  const users = await runConcurrently(4, () => createVerifiedUser(server));
  const responses = await Promise.all(users.map(({ client }) => claimPanel(client, serial)));
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
});

test('logs changed system details with their old and new values, but no coordinates', async () => {
  const { clients } = await server.createScenario();
  const changes = {
    name: 'Cabin',
    siteType: 'home',
    homeLat: 57.7,
    homeLng: 11.9,
    homeRadiusM: 500,
  };
  expect((await clients.admin.patch('', changes)).body).toMatchObject({
    ...changes,
    panelSerial: null,
  });
  await clients.admin.patch('', changes);
  const events = await listEvents(clients.owner, 'setting');
  expect(events.map(({ code, actorName, params }) => [code, actorName, params])).toEqual([
    [
      'settings_changed',
      'Erik',
      {
        changes: [
          { field: 'name', oldValue: 'Villa Ekbacken', newValue: 'Cabin' },
          { field: 'homeRadiusM', oldValue: 200, newValue: 500 },
        ],
      },
    ],
    ['home_location_changed', 'Erik', {}],
  ]);
});

test('a transfer moves the serial to the new owner and makes the previous one an admin', async () => {
  const { panel, members, clients } = await server.createScenario();
  const { membershipId, userId } = members.arm;
  await clients.owner.patch(`/members/${membershipId}`, {
    expiresAt: new Date(server.clock.now() + 600_000),
  });
  expect((await clients.owner.post('/transfer', { membershipId })).status).toBe(204);
  expect((await server.createClient(members.arm.token).get('/systems')).body.items).toMatchObject([
    { role: 'owner', ownerId: userId, panelSerial: panel.serial, accessExpiresAt: null },
  ]);
  expect((await clients.owner.get('/status')).body).toMatchObject({
    role: 'admin',
    system: { panelSerial: null },
  });
  expect((await listEvents(clients.owner, 'member')).at(-1).code).toBe('ownership_transferred');
});

test('ownership moves to no invitation, and once under concurrent transfers', async () => {
  const { members, clients } = await server.createScenario();
  const transferOwnership = ({ membershipId }) => clients.owner.post('/transfer', { membershipId });
  const { body } = await clients.owner.post('/members', {
    inviteTarget: 'sara@example.com',
    role: 'admin',
  });
  expect(await transferOwnership({ membershipId: body.id })).toMatchObject(
    createErrorMatcher(409, 'member_not_active'),
  );
  expect(
    countStatuses(await Promise.all([members.admin, members.arm].map(transferOwnership))),
  ).toEqual({ 204: 1, 403: 1 });
});

test('replacing the panel keeps members, contacts and history, and releases the previous panel', async () => {
  const { panel, clients } = await server.createScenario();
  await clients.owner.patch('', { name: 'Cabin' });
  const offlinePanel = await provisionPanel(server.context);
  expect((await clients.owner.put('/panel', { panelSerial: offlinePanel.serial })).status).toBe(
    409,
  );

  const { serial: panelSerial } = await server.addUnclaimedPanel();
  expect((await clients.owner.put('/panel', { panelSerial })).body).toMatchObject({
    panelSerial,
    online: true,
  });
  expect((await clients.owner.get('/members')).body.items).toHaveLength(4);
  expect((await clients.owner.get('/contacts')).body.items).toHaveLength(2);
  expect(await listEvents(clients.owner, 'setting')).toMatchObject([
    { code: 'settings_changed' },
    { code: 'panel_replaced' },
  ]);
  expect((await claimPanel((await createVerifiedUser(server)).client, panel.serial)).status).toBe(
    200,
  );
});

test("the next owner of a deleted system's panel gets nothing of the previous owner's", async () => {
  const { panel, clients } = await server.createScenario();
  await clients.owner.post('/commands', { action: 'arm', payload: { mode: 'home' } });
  await server.waitUntilIdle();
  expect((await clients.owner.delete('')).status).toBe(204);
  expect((await clients.admin.get('/status')).status).toBe(404);

  const { client } = await createVerifiedUser(server);
  const { body } = await claimPanel(client, panel.serial);
  await server.advanceClock(31);
  expect((await client.get(`/systems/${body.id}/status`)).body).toMatchObject({
    system: { armMode: 'disarmed' },
    devices: [],
    contactCount: 0,
    recentEvents: [{ code: 'system_created' }],
  });
  expect(server.simulators.get(panel.serial).getState().zones).toEqual([]);
});
