import { expect, test } from 'vitest';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

/** Sends `events` on a connection that has just been replaced, and returns their frames. */
async function sendOnReplacedConnection({ panel, rawPanel }, events) {
  const frames = events.map(([zone, code], id) =>
    rawPanel.createFrame('event', { zone, code }, { id }),
  );
  await server.context.pool.query(
    'UPDATE panels SET connection_epoch = connection_epoch + 1 WHERE serial = $1',
    [panel.serial],
  );
  for (const frame of frames) rawPanel.socket.send(frame);
  return frames;
}

/** Repeats `events` on a new connection once the replaced one has handled them. */
async function sendOnBothConnections(scenario, ...events) {
  const frames = await sendOnReplacedConnection(scenario, events);
  await scenario.rawPanel.flushFrames();
  await (await connectRawPanel(server, scenario.panel)).sendFrames(...frames);
}

test('starts the entry delay for a door that opened after a deferred arming', async () => {
  const scenario = await createRawPanelScenario(server);
  await sendOnBothConnections(scenario, ['d-8', 'arm_home'], ['d-3', 'intrusion']);
  expect((await scenario.getSystem()).entryDeadline).not.toBeNull();
});

test('raises no alarm for a sensor that was opened after a deferred disarm', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.sendStatus({ arm: 'away' });
  await sendOnBothConnections(scenario, ['d-8', 'disarm'], ['d-3', 'tamper']);
  expect(await scenario.getEvents('alarm_raised')).toEqual([]);
});

test('raises a new alarm for a detector that triggered again after a deferred restore', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.sendEvent({ zone: 'd-5', code: 'smoke' });
  const [alarm] = await scenario.getEvents('alarm_raised');
  await scenario.clients.owner.post(`/incidents/${alarm.id}/resolve`);
  await sendOnBothConnections(scenario, ['d-5', 'restore'], ['d-5', 'smoke']);
  expect((await scenario.getStatus()).activeIncidents).toMatchObject([{ kind: 'smoke' }]);
});

test('keeps an alarm active that followed a deferred disarm and arming', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.sendStatus({ arm: 'away' });
  await sendOnBothConnections(scenario, ['d-8', 'disarm'], ['d-8', 'arm_home'], ['d-3', 'alarm']);
  expect((await scenario.getStatus()).activeIncidents).toMatchObject([{ kind: 'intrusion' }]);
});

test('opens one incident for an alarm behind a deferred disarm that is repeated at once', async () => {
  const scenario = await createRawPanelScenario(server);
  await scenario.rawPanel.sendStatus({ arm: 'away' });
  const frames = await sendOnReplacedConnection(scenario, [
    ['d-8', 'disarm'],
    ['d-8', 'arm_home'],
    ['d-3', 'alarm'],
  ]);
  await (await connectRawPanel(server, scenario.panel)).sendFrames(...frames);
  expect(await scenario.getEvents('alarm_raised', 'incident_resolved')).toHaveLength(1);
});
