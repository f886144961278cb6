import { formatPhone } from '@vakta/core';
import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/server/scenarios/members';
import { countStatuses, createErrorMatcher, runConcurrently } from '../../support/responses';
import {
  createVerifiedUser,
  jumpClock,
  listEvents,
  signUpUser,
  verifyAddress,
} from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const inviteMember = (client, inviteTarget, role = 'arm') =>
  client.post('/members', { inviteTarget, role, region: 'SE' });
const listInvitations = async ({ client }) => (await client.get('/invitations')).body.items;
const acceptInvitation = ({ client }, id) => client.post(`/invitations/${id}/accept`);

test('an invitee is told by SMS and push, accepts and can then arm', async () => {
  const { systemId, clients } = await server.createScenario();
  const invitee = await createVerifiedUser(server);
  const { body } = await inviteMember(clients.owner, invitee.phone.replace('+4670', '070-'));
  expect(body).toMatchObject({
    status: 'invited',
    inviteTarget: invitee.phone,
    userId: null,
    userName: null,
  });
  await server.waitUntilIdle();
  expect(server.getMessages(invitee.phone)).toMatchObject([
    { text: expect.stringContaining('Villa Ekbacken') },
  ]);
  expect(server.getMessages(invitee.pushToken)).toMatchObject([{ data: { type: 'invitation' } }]);
  expect(await listInvitations(invitee)).toMatchObject([
    { id: body.id, systemName: 'Villa Ekbacken', inviterName: 'Anna', role: 'arm' },
  ]);

  expect(countStatuses(await runConcurrently(2, () => acceptInvitation(invitee, body.id)))).toEqual(
    { 204: 1, 404: 1 },
  );
  const command = { action: 'arm', payload: { mode: 'home' } };
  expect((await invitee.client.post(`/systems/${systemId}/commands`, command)).status).toBe(202);
  expect(await listEvents(clients.owner, 'member')).toMatchObject([
    { code: 'member_invited', actorName: 'Anna' },
    { code: 'invitation_accepted', params: { memberName: 'Sara', role: 'arm' } },
  ]);
});

test('an invitation appears only once its address is verified', async () => {
  const { clients } = await server.createScenario();
  const invitee = await signUpUser(server);
  const { body } = await inviteMember(clients.admin, ` ${invitee.email.toUpperCase()}`);
  await server.waitUntilIdle();
  expect(server.getMessages(invitee.email)).toMatchObject([{ channel: 'email' }]);
  expect(await listInvitations(invitee)).toEqual([]);
  expect((await acceptInvitation(invitee, body.id)).status).toBe(404);
  await verifyAddress(server, invitee.client, { email: invitee.email });
  expect((await acceptInvitation(invitee, body.id)).status).toBe(204);
});

test("declining deletes the invitation without revealing the invitee's name", async () => {
  const { clients } = await server.createScenario();
  const invitee = await createVerifiedUser(server);
  const { body } = await inviteMember(clients.owner, invitee.phone);
  expect((await invitee.client.post(`/invitations/${body.id}/decline`)).status).toBe(204);
  expect((await acceptInvitation(invitee, body.id)).status).toBe(404);
  const event = (await listEvents(clients.owner, 'member')).at(-1);
  expect(event).toMatchObject({
    code: 'invitation_declined',
    actorName: null,
    detail: expect.stringContaining(formatPhone(invitee.phone)),
  });
});

test('refuses an address that is already invited or belongs to a member', async () => {
  const { members, clients } = await server.createScenario();
  const phone = generatePhone();
  await inviteMember(clients.owner, phone);
  for (const address of [phone, members.owner.phone, members.viewer.email]) {
    expect(await inviteMember(clients.admin, address)).toMatchObject(
      createErrorMatcher(409, 'already_member'),
    );
  }
});

test("accepting discards the invitation to the user's other address", async () => {
  const { clients } = await server.createScenario();
  const invitee = await createVerifiedUser(server);
  await inviteMember(clients.owner, invitee.email);
  await acceptInvitation(invitee, (await inviteMember(clients.owner, invitee.phone)).body.id);
  expect((await clients.owner.get('/members')).body.items).toHaveLength(5);
});

test('a removed member cannot rejoin through an invitation to an address verified since', async () => {
  const { members, clients } = await server.createScenario();
  const member = { client: server.createClient(members.arm.token) };
  const phone = generatePhone();
  const { body } = await inviteMember(clients.owner, phone);
  await server.waitUntilIdle();
  await verifyAddress(server, member.client, { phone });
  expect(await listInvitations(member)).toEqual([]);
  await clients.owner.delete(`/members/${members.arm.membershipId}`);
  expect((await acceptInvitation(member, body.id)).status).toBe(404);
});

test('allows 20 members including invitations, also concurrently', async () => {
  const { clients } = await server.createScenario();
  const responses = await runConcurrently(20, (index) =>
    inviteMember(index % 2 ? clients.owner : clients.admin, generatePhone()),
  );
  expect(countStatuses(responses)).toEqual({ 200: 16, 409: 4 });
  expect(await inviteMember(clients.owner, generatePhone())).toMatchObject(
    createErrorMatcher(409, 'member_limit_reached'),
  );
});

test.each([
  ['removal', (clients, path) => clients.owner.delete(path)],
  ['leaving', (clients, path) => clients.admin.delete(path)],
  ['demotion', (clients, path) => clients.owner.patch(path, { role: 'arm' })],
])('%s voids the invitations that the member sent', async (_title, revokePermission) => {
  const { members, clients } = await server.createScenario();
  await inviteMember(clients.admin, generatePhone(), 'admin');
  const ownerInvitation = await inviteMember(clients.owner, generatePhone());
  await revokePermission(clients, `/members/${members.admin.membershipId}`);
  const { items } = (await clients.owner.get('/members')).body;
  expect(items.filter(({ status }) => status === 'invited')).toEqual([ownerInvitation.body]);
});

test('an invitation expires after 14 days, but an accepted one does not', async () => {
  const { clients } = await server.createScenario({ startSimulator: false });
  const [invitee, member] = [await createVerifiedUser(server), await createVerifiedUser(server)];
  const { body } = await inviteMember(clients.owner, invitee.phone);
  await acceptInvitation(member, (await inviteMember(clients.owner, member.phone)).body.id);
  await jumpClock(server, 14 * 86_400 - 600);
  expect(await listInvitations(invitee)).toHaveLength(1);
  await jumpClock(server, 600);
  expect((await acceptInvitation(invitee, body.id)).status).toBe(404);
  expect((await member.client.get('/systems')).body.items).toHaveLength(1);
  expect((await inviteMember(clients.owner, invitee.phone)).status).toBe(200);
});
