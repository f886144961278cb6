import { expect, test } from 'vitest';
import {
  createRawPanelScenario,
  createSimulatorScenario,
} from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('changes the mode on the ack and not on the request', async () => {
  const { rawPanel, postCommand, getSystem, getCommand } = await createRawPanelScenario(server);
  const { status, body: command } = await postCommand('arm', { mode: 'home' }, 'arm');
  expect([status, command.status]).toEqual([202, 'pending']);
  expect(await rawPanel.waitForCommand(command.id)).toEqual({
    type: 'command',
    commandId: command.id,
    action: 'arm',
    payload: { mode: 'home' },
  });
  expect((await getSystem()).armState).toBe('disarmed');

  await rawPanel.sendAck(command.id);
  expect(await getSystem()).toMatchObject({
    armState: 'home',
    lastModeChange: { source: 'app', actorName: 'Maja' },
  });
  expect(await getCommand(command.id)).toMatchObject({
    status: 'done',
    completedAt: expect.any(String),
  });
});

test('reports arming during the exit delay and away after it', async () => {
  const { runCommand, getSystem } = await createSimulatorScenario(server);
  await runCommand('arm', { mode: 'away' });
  expect(await getSystem()).toMatchObject({ armState: 'arming', armMode: 'away' });
  await server.advanceClock(60);
  expect(await getSystem()).toMatchObject({ armState: 'away', exitDeadline: null });
});

test('blocks arming on an open door and bypasses it for one arm cycle', async () => {
  const scenario = await createSimulatorScenario(server);
  const deviceId = scenario.devices.patioDoor.id;
  await scenario.triggerSensor('patioDoor');
  expect(await scenario.postCommand('arm', { mode: 'home' })).toMatchObject({
    status: 409,
    body: { error: { code: 'arm_blocked', details: { faults: [{ deviceId, reason: 'open' }] } } },
  });

  await scenario.runCommand('bypass', { mode: 'home', deviceIds: [deviceId] });
  expect(await scenario.getDevice(deviceId)).toMatchObject({ open: true, bypassed: true });
  await scenario.runCommand('disarm');
  expect((await scenario.getDevice(deviceId)).bypassed).toBe(false);
});

test('counts a status with the target mode as the ack', async () => {
  const { rawPanel, postCommand, getCommand, getEvents } = await createRawPanelScenario(server);
  const { body: command } = await postCommand('arm', { mode: 'away' }, 'admin');
  await rawPanel.sendStatus({ arm: 'away' });
  expect((await getCommand(command.id)).status).toBe('done');
  expect(await getEvents('armed')).toMatchObject([{ actorName: 'Erik' }]);
});

test('applies an unchanged status that contradicts a mode acked in between', async () => {
  const { rawPanel, runCommand, getSystem, getEvents } = await createRawPanelScenario(server);
  await runCommand('arm', { mode: 'home' });
  await rawPanel.sendStatus();
  expect((await getSystem()).armMode).toBe('disarmed');
  expect(await getEvents('disarmed')).toMatchObject([{ params: { source: 'panel' } }]);
});

test('names the remote that changed the mode', async () => {
  const { simulator, devices, getEvents } = await createSimulatorScenario(server);
  simulator.pressRemote(devices.remote.zone, 'home');
  await server.waitUntilIdle();
  expect(await getEvents('armed')).toMatchObject([
    { actorName: 'Key fob', actorUserId: null, params: { source: 'remote' } },
  ]);
});
