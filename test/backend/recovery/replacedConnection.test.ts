import { expect, test } from 'vitest';
import { createRawPanelScenario } from '../../support/alarmScenario';
import { connectRawPanel } from '../../support/rawPanel';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

/** Sends `events` on a connection that has just been replaced, then again on a new one. */
async function sendOnBothConnections({ panel, rawPanel }, ...events) {
  const frames = events.map(([zone, code], id) =>
    rawPanel.createFrame('event', { zone, code }, { id }),
  );
  await server.context.pool.query(
    'UPDATE panels SET connection_epoch = connection_epoch + 1 WHERE serial = $1',
    [panel.serial],
  );
  await rawPanel.sendFrames(...frames);
  await (await connectRawPanel(server, panel)).sendFrames(...frames);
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
