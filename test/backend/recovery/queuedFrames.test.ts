import { expect, test } from 'vitest';
import { setUpOutageServer } from '../../support/outageServer';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { waitUntil } from '../../support/waitUntil';

const server = setUpOutageServer();

/** `sendTimeline` takes `[delaySec, zone, code]` rows, and does not wait for their commit. */
async function createOutageScenario() {
  const scenario = await createRawPanelScenario(server);
  const rawPanel = await connectRawPanel({ url: server.url }, scenario.panel);
  async function sendTimeline(...rows) {
    for (const [delaySec, zone, code] of rows) {
      server.clock.jumpByDuration(delaySec * 1000);
      await rawPanel.sendEvent({ zone, code });
    }
  }
  return { ...scenario, sendTimeline };
}

test('raises no alarm for an exit that was queued until after the exit deadline', async () => {
  const { sendTimeline, getSystem } = await createOutageScenario();
  await sendTimeline([0, 'd-8', 'arm_away']);
  await server.startOutage();
  await sendTimeline([50, 'd-4', 'intrusion'], [1, 'd-3', 'intrusion'], [1, 'd-3', 'restore']);
  await server.endOutage(10);
  expect(await getSystem()).toMatchObject({ armState: 'away', entryDeadline: null });
});

test('raises the alarm for an intrusion that was queued behind the arming', async () => {
  const { sendTimeline, getStatus } = await createOutageScenario();
  await server.startOutage();
  await sendTimeline([0, 'd-8', 'arm_away'], [120, 'd-3', 'intrusion'], [2, 'd-3', 'restore']);
  await server.endOutage(60);
  await server.advanceClock(2);
  expect((await getStatus()).activeIncidents).toMatchObject([{ kind: 'intrusion' }]);
});

test('holds an entry deadline that is overdue when it is stored, for the disarm behind it', async () => {
  const { systemId, sendTimeline, getEvents } = await createOutageScenario();
  await sendTimeline([0, 'd-8', 'arm_home']);
  await server.waitUntilIdle();
  const lockHolder = await server.context.pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM systems WHERE id = $1 FOR UPDATE', [systemId]);
  await sendTimeline([0, 'd-3', 'intrusion']);
  server.clock.jumpByDuration(40_000);
  const releasedAtMs = server.clock.now();
  lockHolder.release(true);
  await server.advanceClock(2);
  const [alarm] = await getEvents('alarm_raised');
  expect(Date.parse(alarm.createdAt)).toBeGreaterThanOrEqual(releasedAtMs + 2000);
});

test('applies an event without an id once if the response to its COMMIT is lost', async () => {
  const { sendTimeline, getEvents } = await createOutageScenario();
  await server.waitUntilIdle();
  server.proxy.blockAfterStatement('COMMIT');
  await sendTimeline([0, 'd-8', 'disarm']);
  await waitUntil(() => !server.context.subscriptions.isListening());
  await server.endOutage(10);
  expect(await getEvents('disarmed')).toHaveLength(1);
});

test('sends the configuration again if the response that held it is lost', async () => {
  const { rawPanel, clients } = await createRawPanelScenario(server);
  server.proxy.blockAfterStatement('takeOutboxEntries');
  await clients.owner.delete('');
  await waitUntil(() => !server.context.subscriptions.isListening());
  await server.endOutage();
  await rawPanel.flushFrames();
  expect(rawPanel.getFrames('config').at(-1).claimed).toBe(false);
});
