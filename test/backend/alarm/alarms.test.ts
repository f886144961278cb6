import { ROLES } from '@vakta/core';
import { expect, test } from 'vitest';
import {
  createRawPanelScenario,
  createSimulatorScenario,
} from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function startEntryDelay() {
  const scenario = await createSimulatorScenario(server);
  await scenario.runCommand('arm', { mode: 'home' });
  await scenario.triggerSensor('frontDoor');
  return scenario;
}

test('alerts members and contacts after the entry delay for a panel that sends no optional field', async () => {
  const scenario = await createRawPanelScenario(server);
  const { rawPanel, contacts, getPushes } = scenario;
  await scenario.runCommand('arm', { mode: 'away' });
  await server.advanceClock(60);
  await rawPanel.sendStatus({ arm: 'away' });
  await rawPanel.sendEvent({ zone: 'd-3', code: 'intrusion' });
  expect(await scenario.getSystem()).toMatchObject({
    armState: 'away',
    entryTrigger: { deviceName: 'Front door' },
  });
  expect([getPushes('entry_delay').length, getPushes('alarm').length]).toEqual([1, 0]);

  await server.advanceClock(30);
  expect(await scenario.getSystem()).toMatchObject({ armState: 'alarm', armMode: 'away' });
  expect(ROLES.map((role) => getPushes('alarm', role).length)).toEqual([1, 1, 1, 1]);
  const phones = contacts.map(({ phone }) => phone);
  expect(server.getMessages(...phones)).toMatchObject(
    ['sms', 'voice'].flatMap((channel) => phones.map((recipient) => ({ channel, recipient }))),
  );
  expect(await scenario.getEvents('alarm_raised')).toMatchObject([{ deviceName: 'Front door' }]);
});

test('raises one incident when the panel disconnects during the entry delay and reports later', async () => {
  const { simulator, getSystem, getEvents } = await startEntryDelay();
  await simulator.disconnect();
  await server.advanceClock(30);
  expect((await getSystem()).armState).toBe('alarm');
  simulator.connect();
  await server.waitUntilIdle();
  expect(await getEvents('alarm_raised')).toHaveLength(1);
});

test('cancels the entry deadline on a disarm request that gets no ack', async () => {
  const { simulator, postCommand, getSystem } = await startEntryDelay();
  await simulator.disconnect();
  await postCommand('disarm');
  await server.advanceClock(40);
  expect(await getSystem()).toMatchObject({ armState: 'home', entryDeadline: null });
});

test('ignores the entry deadline of an earlier arm cycle', async () => {
  const { simulator, devices, runCommand, getSystem } = await startEntryDelay();
  simulator.restoreZone(devices.frontDoor.zone);
  await runCommand('disarm');
  await runCommand('arm', { mode: 'home' });
  await server.advanceClock(40);
  expect((await getSystem()).armState).toBe('home');
});

test('resolves intrusion on disarm, and smoke on End alarm, which stops the siren', async () => {
  const scenario = await startEntryDelay();
  const { simulator, getStatus } = scenario;
  await server.advanceClock(30);
  await scenario.triggerSensor('smokeDetector');
  expect((await getStatus()).activeIncidents).toHaveLength(2);

  await scenario.runCommand('disarm');
  const { activeIncidents } = await getStatus();
  expect(activeIncidents).toMatchObject([{ kind: 'smoke' }]);
  expect(simulator.getState().isSirenOn).toBe(true);

  await scenario.clients.arm.post(`/incidents/${activeIncidents[0].id}/resolve`);
  await server.waitUntilIdle();
  expect((await scenario.getSystem()).armState).toBe('disarmed');
  expect(simulator.getState().isSirenOn).toBe(false);
});

test('completes an emergency at once while the panel is offline', async () => {
  const { rawPanel, postCommand, getStatus } = await createRawPanelScenario(server);
  await rawPanel.close();
  await server.advanceClock(90);
  const { body: command } = await postCommand('emergency', undefined, 'arm');
  expect(command.status).toBe('done');
  expect((await getStatus()).activeIncidents).toMatchObject([
    { id: command.incidentId, kind: 'emergency', senderName: 'Maja' },
  ]);
});

test('drops the deadline job of a deleted system', async () => {
  const { systemId, clients } = await startEntryDelay();
  expect((await clients.owner.delete('')).status).toBe(204);
  await server.advanceClock(40);
  const { rows } = await server.context.pool.query(
    `SELECT FROM jobs WHERE type = 'alarm_deadline' AND key = $1`,
    [systemId],
  );
  expect(rows).toEqual([]);
});
