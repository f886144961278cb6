import { queueOutageSms } from '@vakta/backend/services/notifications/warnings';
import { runWithSystemLock } from '@vakta/backend/services/systems/runWithSystemLock';
import { expect, test } from 'vitest';
import { createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const CONTACT = { label: 'Mormor', phone: '+46701740605', channels: ['sms'] };

test('stores contacts in order, accepts input as typed, and keeps the id of a kept number', async () => {
  const { clients, contacts } = await createIncidentScenario(server);
  const typedContact = {
    label: '  Mormor ',
    phone: '070-174 06 05',
    channels: ['Voice', 'sms', 'sms'],
  };
  const response = await clients.admin.put('/contacts', {
    items: [typedContact, contacts[1]],
    region: 'se',
  });

  expect(response.body.items).toMatchObject([
    { ...CONTACT, channels: ['sms', 'voice'], order: 0 },
    { id: contacts[1].id, label: 'Neighbour', order: 1 },
  ]);
  expect((await clients.owner.get('/contacts')).body).toEqual(response.body);
});

test('records a change with its actor and values, and nothing for an identical list', async () => {
  const { clients, contacts } = await createIncidentScenario(server);
  await clients.admin.put('/contacts', { items: contacts });
  await clients.admin.put('/contacts', { items: [contacts[0], CONTACT] });

  expect((await clients.owner.get('/events?type=setting')).body.items).toMatchObject([
    {
      actorName: 'Erik',
      detail: `Erik changed the alarm contacts. Removed Neighbour (${contacts[1].phone}, SMS, Call). Added Mormor (+46701740605, SMS).`,
    },
  ]);
});

test.each([
  ['six contacts', Array(6).fill(CONTACT), { field: 'items', rule: 'maxItems', max: 5 }],
  [
    'one number twice',
    [CONTACT, { ...CONTACT, phone: '0046 70 174 06 05' }],
    { field: 'items', rule: 'duplicate' },
  ],
  ['an invalid number', [{ ...CONTACT, phone: '12' }], { field: 'items[0].phone', rule: 'phone' }],
  ['no channel', [{ ...CONTACT, channels: [] }], { field: 'items[0].channels', rule: 'minItems' }],
  ['a blank label', [{ ...CONTACT, label: ' ' }], { field: 'items[0].label', rule: 'required' }],
  ['a null item', [null], { field: 'items[0].phone', rule: 'required' }],
  ['a missing list', undefined, { field: 'items', rule: 'required' }],
])('rejects %s and changes nothing', async (_title, items, expectedIssue) => {
  const { clients, contacts } = await createIncidentScenario(server);
  const { status, body } = await clients.owner.put('/contacts', { items });

  expect(status).toBe(400);
  expect(body.error.details.fields).toContainEqual(expect.objectContaining(expectedIssue));
  expect((await clients.owner.get('/contacts')).body.items).toMatchObject(contacts);
});

test('concurrent saves leave one complete list', async () => {
  const { clients, contacts } = await createIncidentScenario(server);
  const lists = [[CONTACT], contacts.toReversed(), [...contacts, CONTACT]];
  await Promise.all(lists.map((items) => clients.owner.put('/contacts', { items })));

  const listPhones = (items) => items.map(({ phone }) => phone);
  expect(lists.map(listPhones)).toContainEqual(
    listPhones((await clients.owner.get('/contacts')).body.items),
  );
});

test("sends a test message on each of a contact's channels, at most five an hour", async () => {
  const site = await createIncidentScenario(server);
  const sendTest = () => site.clients.admin.post(`/contacts/${site.contacts[1].id}/test`);
  expect((await sendTest()).status).toBe(202);
  await server.waitUntilIdle();
  expect(site.getContactSequence().sort()).toEqual(['sms:1', 'voice:1']);
  expect(server.getMessages(site.contacts[1].phone)[0].text).toMatch(
    /Villa Ekbacken.*only a test.*Erik/,
  );

  const responses = await Promise.all(Array.from({ length: 5 }, sendTest));
  expect(responses.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 429]);
});

test('sends the outage SMS to the contacts with that channel, and retries a failure', async () => {
  const site = await createIncidentScenario(server);
  const [first, second] = site.contacts;
  await site.clients.owner.put('/contacts', { items: [first, { ...second, channels: ['voice'] }] });
  server.fakeGateways.setBehavior('sms', first.phone, 'fail');
  await runWithSystemLock(server.context, site.systemId, ({ transaction, system, now }) =>
    queueOutageSms(transaction, system, new Date('2027-01-07T01:14:00Z'), now),
  );
  await server.waitUntilIdle();
  server.fakeGateways.setBehavior('sms', first.phone, 'succeed');
  await server.advanceClock(60);

  expect(site.getContactSequence()).toEqual(['sms:0']);
  expect(server.getMessages(first.phone)[0].text).toMatch(/Villa Ekbacken.*since 02:14/);
});
