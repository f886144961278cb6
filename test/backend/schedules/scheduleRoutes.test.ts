import { MAX_SCHEDULE_COUNT, toSiteTime } from '@vakta/core';
import { expect, test } from 'vitest';
import { createSimulatorScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const SCHEDULE = { weekdays: [3], time: '22:30', mode: 'home' };

test('creates, changes and deletes a schedule, and logs each change with its actor', async () => {
  const { clients, getEvents } = await createSimulatorScenario(server);
  const { body: created } = await clients.admin.post('/schedules', {
    name: ' ',
    weekdays: [5, 1, 5],
    time: '7.05',
    mode: 'Away',
  });
  expect(created).toMatchObject({
    name: null,
    weekdays: [1, 5],
    time: '07:05',
    mode: 'away',
    isEnabled: true,
  });

  const path = `/schedules/${created.id}`;
  const { body: changed } = await clients.owner.patch(path, { name: 'Work', isEnabled: false });
  expect(changed).toEqual({ ...created, name: 'Work', isEnabled: false, nextRunAt: null });
  await clients.owner.patch(path, { name: 'Work' });
  expect((await clients.viewer.get('/schedules')).body.items).toEqual([changed]);

  expect((await clients.admin.delete(path)).status).toBe(204);
  expect((await clients.admin.get('/schedules')).body.items).toEqual([]);
  expect(await getEvents('schedule_created', 'schedule_updated', 'schedule_deleted')).toMatchObject(
    [
      { code: 'schedule_created', actorName: 'Erik' },
      { code: 'schedule_updated', actorName: 'Anna' },
      { code: 'schedule_deleted', actorName: 'Erik' },
    ],
  );
});

test('keeps a skip through a rename, and drops it when the time changes', async () => {
  const { admin } = (await server.createScenario()).clients;
  const { body: schedule } = await admin.post('/schedules', SCHEDULE);
  const path = `/schedules/${schedule.id}`;
  await admin.put(`${path}/skip`, {});
  expect((await admin.patch(path, { ...SCHEDULE, name: 'Night' })).body.skippedRunAt).toBe(
    schedule.nextRunAt,
  );
  expect((await admin.patch(path, { time: '23:00' })).body.skippedRunAt).toBeNull();
});

test("follows a change of the site's time zone", async () => {
  const { admin } = (await server.createScenario()).clients;
  await admin.post('/schedules', SCHEDULE);
  await admin.patch('', { timeZone: 'America/New_York' });
  const [{ nextRunAt }] = (await admin.get('/schedules')).body.items;
  expect(toSiteTime(nextRunAt, 'America/New_York').format('E HH:mm')).toBe('3 22:30');
});

test('stores at most 10 schedules under concurrent requests', async () => {
  const { admin } = (await server.createScenario()).clients;
  const responses = await Promise.all(
    Array.from({ length: MAX_SCHEDULE_COUNT + 2 }, () => admin.post('/schedules', SCHEDULE)),
  );
  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(
    Array(2).fill('schedule_limit_reached'),
  );
  expect((await admin.get('/schedules')).body.items).toHaveLength(MAX_SCHEDULE_COUNT);
});

test("answers 404 for another system's schedule", async () => {
  const [first, second] = [await server.createScenario(), await server.createScenario()];
  const { body: schedule } = await first.clients.owner.post('/schedules', SCHEDULE);
  expect((await second.clients.owner.delete(`/schedules/${schedule.id}`)).status).toBe(404);
  expect((await first.clients.owner.get('/schedules')).body.items).toEqual([schedule]);
});
