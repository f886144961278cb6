import { randomUUID } from 'node:crypto';
import { eraseUserFromEvents } from '@vakta/backend/models/notifications/events';
import { DAY_MS } from '@vakta/core';
import { expect, test } from 'vitest';
import { createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const SETTING = { code: 'system_created', params: {} };
const ARM = { code: 'mode_confirmed', params: { mode: 'home' } };
const FAULT = { code: 'command_failed', params: { action: 'arm', reason: null } };

const listIds = (events) => events.map(({ id }) => id);

test("returns an event with its actor and a description in the requester's language", async () => {
  const site = await createIncidentScenario(server);
  const { admin, viewer } = site.members;
  await server.createClient(viewer.token).patch('/me', { language: 'sv' });
  const params = { changes: [{ field: 'entryDelaySec', oldValue: 30, newValue: 45 }] };
  const [{ id, createdAt }] = await site.recordEvents({
    code: 'settings_changed',
    params,
    actor: admin,
  });

  expect((await site.clients.viewer.get('/events')).body.items[0]).toEqual({
    id,
    systemId: site.systemId,
    type: 'setting',
    code: 'settings_changed',
    params,
    deviceId: null,
    deviceName: null,
    actorUserId: admin.userId,
    actorName: 'Erik',
    detail: 'Erik ändrade inställningarna. Inpasseringstid: från 30 s till 45 s.',
    createdAt,
    acknowledgedBy: null,
    acknowledgedAt: null,
  });
});

test('pages newest first without gaps or duplicates while events arrive', async () => {
  const site = await createIncidentScenario(server);
  const events = await site.recordEvents(...Array(10).fill([SETTING, ARM, FAULT]).flat());
  const pages = [];
  let cursor = '';
  do {
    const { body } = await site.clients.arm.get(`/events?type=arm,fault&limit=5&cursor=${cursor}`);
    pages.push(listIds(body.items));
    cursor = body.nextCursor;
    await site.recordEvents(ARM);
  } while (cursor);

  expect(pages).toHaveLength(4);
  expect(pages.flat()).toEqual(listIds(events.filter(({ type }) => type !== 'setting')).reverse());
});

test.each([
  ['type=arm', ['arm']],
  ['type=%20ARM%20,fault,arm,', ['fault', 'arm']],
  ['type=arm&type=setting', ['arm', 'setting']],
  ['type=', ['fault', 'arm', 'setting']],
  ['type=emergency', []],
])('filters by %s', async (query, expectedTypes) => {
  const site = await createIncidentScenario(server);
  await site.recordEvents(SETTING, ARM, FAULT);
  const { body } = await site.clients.viewer.get(`/events?${query}`);
  expect(body.items.map(({ type }) => type)).toEqual(expectedTypes);
});

test.each([
  ['type=burglary', 'type[0]'],
  ['limit=101', 'limit'],
  ['cursor=17', 'cursor'],
  [`cursor=${randomUUID()}`, 'cursor'],
])('rejects invalid query %# with 400, naming the field', async (query, field) => {
  const { clients } = await createIncidentScenario(server);
  expect(await clients.viewer.get(`/events?${query}`)).toMatchObject({
    status: 400,
    body: { error: { details: { fields: [{ field }] } } },
  });
});

test("keeps a deleted user's events without the name or address", async () => {
  const site = await createIncidentScenario(server);
  const { owner, arm } = site.members;
  await site.recordEvents(
    { code: 'member_invited', params: { memberName: arm.phone, role: 'arm' }, actor: owner },
    { code: 'disarmed', params: { source: 'app' }, actor: arm },
    {
      code: 'member_removed',
      params: { memberName: 'Maja', role: 'arm' },
      actor: owner,
      memberUserId: arm.userId,
    },
  );
  await site.runService((transaction) => eraseUserFromEvents(transaction, arm.userId, [arm.phone]));

  const { items } = (await site.clients.owner.get('/events')).body;
  expect(items.map(({ detail }) => detail)).toEqual([
    'Anna removed Former member.',
    'Disarmed by Former member.',
    'Anna invited Former member with the role Arm only.',
  ]);
});

test("removes all of a deleted system's history after 90 days, and no other system's", async () => {
  const deletedSite = await createIncidentScenario(server);
  const otherSite = await createIncidentScenario(server);
  await deletedSite.recordEvents(...Array(4500).fill(SETTING));
  await otherSite.recordEvents(SETTING);
  expect((await deletedSite.clients.owner.delete('')).status).toBe(204);

  async function countEventsAfterDays(dayCount, { systemId }) {
    server.clock.jumpByDuration(dayCount * DAY_MS);
    await server.waitUntilIdle();
    return (await server.context.pool.query('SELECT FROM events WHERE system_id = $1', [systemId]))
      .rowCount;
  }
  expect(await countEventsAfterDays(89, deletedSite)).toBeGreaterThanOrEqual(4500);
  expect(await countEventsAfterDays(1, deletedSite)).toBe(0);
  expect(await countEventsAfterDays(0, otherSite)).toBeGreaterThan(0);
});
