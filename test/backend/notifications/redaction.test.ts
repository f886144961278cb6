import { ROLES } from '@vakta/core';
import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { createVerifiedUser } from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

/** Returns the roles whose status, history or pushes contain `text`. */
async function listInformedRoles({ clients, members }, text) {
  await server.waitUntilIdle();
  const informedRoles = [];
  for (const role of ROLES) {
    const content = [
      (await clients[role].get('/status')).body,
      (await clients[role].get('/events')).body,
      server.getMessages(members[role].pushToken),
    ];
    if (JSON.stringify(content).includes(text)) informedRoles.push(role);
  }
  return informedRoles;
}

test('shows the numbers of alarm contacts only to the roles that manage them', async () => {
  const scenario = await server.createScenario();
  const { clients, contacts } = scenario;
  const phone = generatePhone();
  await clients.admin.put('/contacts', { items: [{ label: 'Mormor', phone, channels: ['sms'] }] });

  expect(await listInformedRoles(scenario, phone)).toEqual(['owner', 'admin']);
  expect(await listInformedRoles(scenario, contacts[0].phone)).toEqual(['owner', 'admin']);
  expect((await clients.viewer.get('/events')).body.items[0].detail).toBe(
    'Erik changed the alarm contacts.',
  );
});

test.each(['email', 'phone'])(
  'shows an invited %s only to the roles that manage members, also after acceptance',
  async (field) => {
    const scenario = await server.createScenario();
    const { owner } = scenario.clients;
    const user = await createVerifiedUser(server);
    const { body } = await owner.post('/members', { inviteTarget: user[field], role: 'arm' });
    await owner.patch(`/members/${body.id}`, { role: 'viewer' });
    expect(await listInformedRoles(scenario, user[field])).toEqual(['owner', 'admin']);

    await user.client.post(`/invitations/${body.id}/accept`);
    expect(await listInformedRoles(scenario, user[field])).toEqual(['owner', 'admin']);
    expect(await listInformedRoles(scenario, 'Sara joined')).toEqual(ROLES);
  },
);

test('shows the serial of a replacement panel only to the owner', async () => {
  const scenario = await server.createScenario();
  const { serial: panelSerial } = await server.addUnclaimedPanel();
  await scenario.clients.owner.put('/panel', { panelSerial });
  expect(await listInformedRoles(scenario, panelSerial)).toEqual(['owner']);
});
