import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createApiClient } from '../../support/apiClient';
import { setUpOutageServer } from '../../support/outageServer';
import { connectRawPanel } from '../../support/rawPanel';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';

const server = setUpOutageServer();
const { startOutage, endOutage } = server;

/** A second backend on the same database, which the proxy does not affect. */
async function startSecondServer() {
  const { databaseUrl, context } = server;
  const secondServer = await startDevServer({ databaseUrl, logger: context.logger });
  secondServer.clock.jumpToTime(server.clock.now());
  return secondServer;
}

function sendEvents(rawPanel, events) {
  events.forEach(([zone, code], id) =>
    rawPanel.socket.send(rawPanel.createFrame('event', { zone, code }, { id, ts: 1 })),
  );
}

test('stores the events sent during a database outage once, after it ends', async () => {
  const { rawPanel, clients, getEvents, getPushes } = await createRawPanelScenario(server);
  await startOutage();
  sendEvents(rawPanel, [
    ['d-5', 'smoke'],
    ['d-6', 'water'],
  ]);
  expect((await clients.owner.get('/status')).status).toBe(503);
  await endOutage(10);
  await rawPanel.flushFrames();
  expect(rawPanel.getFrames('event_ack')).toMatchObject([{ id: 0 }, { id: 1 }]);
  expect(await getEvents('alarm_raised')).toMatchObject([
    { params: { kind: 'smoke' } },
    { params: { kind: 'water' } },
  ]);
  expect(getPushes('alarm')).toHaveLength(2);
});

test('reports only the panels that stay silent for 90 s after an outage', async () => {
  const reporting = await createRawPanelScenario(server);
  const silentScenario = await createRawPanelScenario(server);
  await startOutage();
  await endOutage(3600);
  await server.advanceClock(70);
  const zones = Object.values(reporting.devices).map(({ zone }) => ({ zone }));
  await reporting.rawPanel.sendStatus({ zones });
  await server.advanceClock(25);
  expect(await reporting.getEvents('fault_started')).toEqual([]);
  expect(await silentScenario.getEvents('fault_started')).toMatchObject([
    { params: { fault: 'panel_offline' } },
  ]);
});

test('lets a buffered disarm cancel an overdue entry deadline, and fires one without it', async () => {
  const disarmScenario = await createRawPanelScenario(server);
  const intrusionScenario = await createRawPanelScenario(server);
  for (const { rawPanel } of [disarmScenario, intrusionScenario]) {
    await rawPanel.sendStatus({ arm: 'away' });
    await rawPanel.sendEvent({ zone: 'd-3', code: 'intrusion' });
  }
  await startOutage();
  sendEvents(disarmScenario.rawPanel, [
    ['d-1', 'intrusion'],
    ['d-8', 'disarm'],
  ]);
  await endOutage(120);
  await server.advanceClock(2);
  expect(await disarmScenario.getEvents('alarm_raised')).toEqual([]);
  expect(await intrusionScenario.getEvents('alarm_raised')).toHaveLength(1);
});

test('delivers a command that was issued while LISTEN was disconnected', async () => {
  const { systemId, members, rawPanel } = await createRawPanelScenario(server);
  const secondServer = await startSecondServer();
  onTestFinished(() => secondServer.stop());
  await startOutage();
  const client = createApiClient(
    `${secondServer.url}/api/v1/systems/${systemId}`,
    members.owner.token,
  );
  const { body } = await client.post('/commands', { action: 'disarm' });
  await endOutage();
  expect((await rawPanel.waitForCommand(body.id)).action).toBe('disarm');
});

test('raises no alarm for motion queued behind a disarm on a replaced connection', async () => {
  const { panel, rawPanel, getSystem, getEvents } = await createRawPanelScenario(server);
  await rawPanel.sendStatus({ arm: 'away' });
  const secondServer = await startSecondServer();
  onTestFinished(() => secondServer.stop());
  const events = [
    ['d-8', 'disarm'],
    ['d-4', 'intrusion'],
  ];
  await startOutage();
  sendEvents(rawPanel, events);
  const reconnected = await connectRawPanel(secondServer, panel);
  await endOutage();
  sendEvents(reconnected, events);
  await reconnected.flushFrames();
  expect(await getSystem()).toMatchObject({ armState: 'disarmed' });
  expect(await getEvents('alarm_raised')).toEqual([]);
});

test('routes a command to the process that holds the socket, which closes it with 1001 on stop', async () => {
  const { panel, postCommand, getSystem } = await createRawPanelScenario(server);
  const secondServer = await startSecondServer();
  const rawPanel = await connectRawPanel(secondServer, panel);
  const { body } = await postCommand('arm', { mode: 'home' });
  await rawPanel.waitForCommand(body.id);
  rawPanel.socket.send(rawPanel.createFrame('ack', { commandId: body.id, ok: true }));
  await secondServer.stop();
  expect(await rawPanel.closeCode).toBe(1001);
  expect((await getSystem()).armMode).toBe('home');
});
