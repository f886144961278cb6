import { formatSiteTime, ISO_WEEKDAYS } from '@vakta/core';
import { expect, onTestFinished, test } from 'vitest';
import { runSchedule } from '../../../backend/src/services/schedules/runSchedule';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createSimulatorScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

/** A scenario with a daily schedule that is due in one to two minutes. */
async function createScheduledScenario(fields = {}) {
  const scenario = await createSimulatorScenario(server);
  const { admin } = scenario.clients;
  // A zone without clock changes, so that the time below exists once on any date.
  await admin.patch('', { timeZone: 'Asia/Tokyo' });
  const { body: schedule } = await admin.post('/schedules', {
    name: 'Closing time',
    weekdays: ISO_WEEKDAYS,
    time: formatSiteTime(server.clock.now() + 120_000, 'Asia/Tokyo'),
    mode: 'away',
    ...fields,
  });
  const runMs = Date.parse(schedule.nextRunAt);
  return {
    ...scenario,
    schedule,
    runMs,
    schedulePath: `/schedules/${schedule.id}`,
    followingRunAt: new Date(runMs + 86_400_000).toISOString(),
    getSchedule: async () => (await admin.get('/schedules')).body.items[0],
    advancePastRun: () => server.advanceClock((runMs - server.clock.now()) / 1000 + 30),
  };
}

test('arms at its time, names the schedule and moves to the next day', async () => {
  const scenario = await createScheduledScenario();
  await server.advanceClock(30);
  expect((await scenario.getSystem()).armMode).toBe('disarmed');
  await scenario.advancePastRun();

  expect(scenario.simulator.getState().armMode).toBe('away');
  expect(await scenario.getEvents('armed')).toMatchObject([
    {
      actorUserId: null,
      params: { source: 'schedule' },
      detail: expect.stringContaining('Closing time'),
    },
  ]);
  expect((await scenario.getSchedule()).nextRunAt).toBe(scenario.followingRunAt);
});

test.each([
  ['away', 'home'],
  ['home', 'away'],
])('leaves a system in mode %s armed away after a schedule for %s', async (currentMode, mode) => {
  const scenario = await createScheduledScenario({ mode });
  await scenario.runCommand('arm', { mode: currentMode });
  await scenario.advancePastRun();
  expect((await scenario.getSystem()).armMode).toBe('away');
  expect(await scenario.getEvents('schedule_failed')).toEqual([]);
});

test.each([
  ['arm_blocked', 'Patio door', (scenario) => scenario.triggerSensor('patioDoor')],
  ['timeout', 'did not respond', ({ simulator }) => simulator.setIgnoringCommands(true)],
  ['panel_offline', 'was offline', ({ simulator }) => simulator.disconnect()],
])('tells the members who can arm about %s', async (reason, expectedText, causeFailure) => {
  const time = formatSiteTime(server.clock.now() + 180_000, 'Asia/Tokyo');
  const scenario = await createScheduledScenario({ time });
  await causeFailure(scenario);
  await scenario.advancePastRun();

  const hasExpectedPush = (role) =>
    server
      .getMessages(scenario.members[role].pushToken)
      .some(({ text }) => text.includes(expectedText));
  expect((await scenario.getSystem()).armMode).toBe('disarmed');
  expect(await scenario.getEvents('schedule_failed')).toMatchObject([{ params: { reason } }]);
  expect(['owner', 'admin', 'arm', 'viewer'].filter(hasExpectedPush)).toEqual([
    'owner',
    'admin',
    'arm',
  ]);
});

test('skips one run, however often that is requested', async () => {
  const scenario = await createScheduledScenario();
  const { clients, schedulePath, schedule, followingRunAt } = scenario;
  const skipRun = () => clients.admin.put(`${schedulePath}/skip`, { runAt: schedule.nextRunAt });
  await skipRun();
  expect((await skipRun()).body).toMatchObject({
    skippedRunAt: schedule.nextRunAt,
    nextRunAt: followingRunAt,
  });
  await scenario.advancePastRun();

  expect((await skipRun()).body.error.code).toBe('conflict');
  expect(await scenario.getEvents('armed', 'schedule_failed', 'schedule_skipped')).toMatchObject([
    { code: 'schedule_skipped', actorName: 'Erik' },
  ]);
  expect(await scenario.getSchedule()).toMatchObject({
    skippedRunAt: null,
    nextRunAt: followingRunAt,
  });
});

test.each([
  ['disabled', 'disarmed', (client, path) => client.patch(path, { isEnabled: false })],
  ['deleted', 'disarmed', (client, path) => client.delete(path)],
  ['moved to another time zone', 'disarmed', (client) => client.patch('', { timeZone: 'UTC' })],
  [
    'skipped and resumed',
    'away',
    (client, path) => client.put(`${path}/skip`, {}).then(() => client.delete(`${path}/skip`)),
  ],
])('a schedule that was %s leaves the system %s', async (_title, expectedMode, changeSchedule) => {
  const scenario = await createScheduledScenario();
  await changeSchedule(scenario.clients.admin, scenario.schedulePath);
  await scenario.advancePastRun();
  expect((await scenario.getSystem()).armMode).toBe(expectedMode);
});

test.each([
  [9, { code: 'armed' }],
  [11, { code: 'schedule_failed', params: { reason: 'missed' } }],
])('after an outage that ends %i minutes late, logs %j', async (delayMinutes, expectedEvent) => {
  const { simulator, runMs, getEvents } = await createScheduledScenario();
  await simulator.disconnect();
  await server.waitUntilIdle();
  server.clock.jumpToTime(runMs + delayMinutes * 60_000);
  server.context.outageMonitor.recordOutage();
  await server.waitUntilIdle();
  simulator.connect();
  await server.advanceClock(10);
  expect(await getEvents('armed', 'schedule_failed')).toMatchObject([expectedEvent]);
});

test('runs once on two backends, also if both execute the job', async () => {
  // Started first, because a dev server takes over the simulators that its database lists.
  const secondServer = await startDevServer({ databaseUrl: server.databaseUrl });
  onTestFinished(() => secondServer.stop());
  const { systemId, schedule, runMs, getEvents } = await createScheduledScenario();
  await server.advanceClock((runMs - server.clock.now()) / 1000 - 20);

  await Promise.all(
    [server, secondServer].map(({ clock, context }) => {
      clock.jumpToTime(runMs);
      return runSchedule(context, systemId, schedule.id);
    }),
  );
  await secondServer.waitUntilIdle();
  await server.waitUntilIdle();
  expect(await getEvents('armed', 'mode_confirmed', 'schedule_failed')).toMatchObject([
    { code: 'armed' },
  ]);
});
