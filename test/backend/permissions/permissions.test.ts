import { readFile } from 'node:fs/promises';
import { routerFactories } from '@vakta/backend/routes/index';
import { API_PATH } from '@vakta/backend/routes/routerFactory';
import { HTTP_STATUS_BY_CODE, PERMISSION_BY_ACTION, ROLES } from '@vakta/core';
import { describe, expect, test } from 'vitest';
import { runConcurrently } from '../../support/responses';
import { createVerifiedUser } from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { PUBLIC_ROUTES, SCHEDULE_BODY, SESSION_ROUTES, SYSTEM_ROUTES } from './permissionTable';

const server = setUpTestServer();

async function raiseEmergency({ clients }, role) {
  const sender = role === 'viewer' ? clients.owner : clients[role];
  return (await sender.post('/commands', { action: 'emergency' })).body;
}

const ID_RESOLVERS = {
  deviceId: ({ devices }) => devices.smokeDetector.id,
  doorId: ({ devices }) => devices.frontDoor.id,
  cameraId: ({ camera }) => camera.id,
  contactId: ({ contacts }) => contacts[0].id,
  membershipId: ({ members }, role) => members[role === 'viewer' ? 'arm' : 'viewer'].membershipId,
  ownMembershipId: ({ members }, role) => members[role].membershipId,
  commandId: async (scenario, role) => (await raiseEmergency(scenario, role)).id,
  eventId: async (scenario, role) => (await raiseEmergency(scenario, role)).incidentId,
  scheduleId: async ({ clients }) =>
    (await clients.owner.post('/schedules', SCHEDULE_BODY)).body.id,
  panelSerial: async ({ panel, isForeign }) =>
    (isForeign ? panel : await server.addUnclaimedPanel()).serial,
};

describe.each(SYSTEM_ROUTES)('$title', (row) => {
  const [method, routePath] = row.route.split(' ');
  const template = JSON.stringify({ path: row.path ?? routePath, body: row.body });
  const idName = Object.keys(ID_RESOLVERS).find((name) => template.includes(`:${name}`));

  async function createScenario() {
    const scenario = await server.createScenario({ hasCamera: row.hasCamera });
    if (row.hasSensorTest) await scenario.clients.owner.post('/sensor-test');
    return scenario;
  }

  /** Sends the row's request to `scenario` with an id from `idScenario`, whose change it reports. */
  async function sendRequest(scenario, { token, role = 'owner' }, idScenario = scenario) {
    const id = await ID_RESOLVERS[idName]?.(idScenario, role);
    const { path, body } = JSON.parse(template.replace(`:${idName}`, id));
    const getVersion = async () => (await idScenario.clients.owner.get('/status')).body.version;
    await server.waitUntilIdle();
    const previousVersion = await getVersion();
    const { status } = await server
      .createClient(token)
      .sendRequest(method, `/systems/${scenario.systemId}${path}`, body);
    return { status, isChanged: (await getVersion()) !== previousVersion };
  }

  test.each(row.roles)(`answers %s with ${row.status}`, async (role) => {
    const scenario = await createScenario();
    expect((await sendRequest(scenario, scenario.members[role])).status).toBe(row.status);
  });

  test('refuses every other requester and changes nothing', async () => {
    const scenario = await createScenario();
    const { members, clients } = scenario;
    const [invited, removed, nonMember] = await runConcurrently(3, () =>
      createVerifiedUser(server),
    );
    await clients.owner.post('/members', { inviteTarget: invited.phone, role: 'admin' });
    const { body } = await clients.owner.post('/members', {
      inviteTarget: removed.phone,
      role: 'admin',
    });
    await removed.client.post(`/invitations/${body.id}/accept`);
    await clients.owner.delete(`/members/${body.id}`);

    const refusals = [
      ...ROLES.filter((role) => !row.roles.includes(role)).map((role) => [
        role,
        members[role],
        403,
      ]),
      ['invited', invited, 404],
      ['removed', removed, 404],
      ['non-member', nonMember, 404],
      ['signed-out', {}, 401],
    ];
    for (const [name, requester, status] of refusals) {
      expect(await sendRequest(scenario, requester), name).toEqual({ status, isChanged: false });
    }
  });

  if (idName) {
    test(`does not reach another system through ${idName}`, async () => {
      const scenario = await createScenario();
      const foreignScenario = { ...(await createScenario()), isForeign: true };
      expect(await sendRequest(scenario, scenario.members.owner, foreignScenario)).toEqual({
        status: row.foreignIdStatus ?? 404,
        isChanged: false,
      });
    });
  }
});

test.each(SESSION_ROUTES)('%s needs a session', async (route) => {
  const [method, path] = route.split(' ');
  for (const token of [undefined, 'unknown-token']) {
    expect((await server.createClient(token).sendRequest(method, path)).status).toBe(401);
  }
});

function listApiRoutes() {
  return routerFactories
    .flatMap((createRouter) => createRouter(server.context).stack)
    .filter(({ route }) => route.path.startsWith(API_PATH))
    .map(
      ({ route }) =>
        `${Object.keys(route.methods).join().toUpperCase()} ${route.path.slice(API_PATH.length)}`,
    );
}

test('the table has a row for every route and command action', () => {
  const systemRoutes = SYSTEM_ROUTES.map(({ route }) =>
    route.replace(' ', ' /systems/:systemId').replace(/\/$/, ''),
  );
  expect(new Set([...systemRoutes, ...SESSION_ROUTES, ...PUBLIC_ROUTES])).toEqual(
    new Set(listApiRoutes()),
  );
  const actions = SYSTEM_ROUTES.flatMap(({ body }) => body?.action ?? []);
  expect(new Set(actions)).toEqual(new Set(Object.keys(PERMISSION_BY_ACTION)));
});

test('docs/http-api.md has every route and error code', async () => {
  const text = await readFile('docs/http-api.md', 'utf8');
  const routes = listApiRoutes().map((route) => route.replace('/systems/:systemId/', '…/'));
  expect(
    [...routes, ...Object.keys(HTTP_STATUS_BY_CODE)].filter(
      (name) => !text.includes(`\`${name}\``),
    ),
  ).toEqual([]);
});
