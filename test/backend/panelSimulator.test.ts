import { expect, test } from 'vitest';
import { createSimulatorScenario } from '../support/scenarios/alarmScenario';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function createArmedScenario() {
  const scenario = await createSimulatorScenario(server, { exitDelaySec: 0 });
  await scenario.runCommand('arm', { mode: 'away' });
  return scenario;
}

async function reconnectPanel({ simulator }) {
  simulator.connect();
  await server.waitUntilIdle();
}

async function endIncident({ clients, getStatus }, kind) {
  const incident = (await getStatus()).activeIncidents.find((item) => item.kind === kind);
  await clients.owner.post(`/incidents/${incident.id}/resolve`);
  await server.waitUntilIdle();
}

test('sounds its siren after the entry delay, with one incident, until disarm', async () => {
  const { simulator, triggerSensor, runCommand, getEvents } = await createArmedScenario();
  await triggerSensor('frontDoor');
  await triggerSensor('hallMotion');
  expect(simulator.getState().isSirenOn).toBe(false);
  await server.advanceClock(31);
  expect(simulator.getState().isSirenOn).toBe(true);
  await runCommand('disarm');
  expect(simulator.getState()).toMatchObject({ isSirenOn: false, armMode: 'disarmed' });
  expect(await getEvents('alarm_raised')).toMatchObject([{ deviceName: 'Front door' }]);
});

test('alarms while disconnected, and reports the alarm after the siren period', async () => {
  const scenario = await createArmedScenario();
  await scenario.simulator.disconnect();
  await scenario.triggerSensor('livingRoomMotion');
  expect(scenario.simulator.getState().isSirenOn).toBe(true);
  await server.advanceClock(180);
  expect(scenario.simulator.getState()).toMatchObject({ isSirenOn: false, armMode: 'away' });
  await reconnectPanel(scenario);
  expect(await scenario.getEvents('alarm_raised')).toMatchObject([
    { deviceName: 'Living room motion' },
  ]);
});

test('raises no alarm for an entry that a remote disarmed while disconnected', async () => {
  const scenario = await createArmedScenario();
  await scenario.simulator.disconnect();
  await scenario.triggerSensor('frontDoor');
  scenario.simulator.pressRemote(scenario.devices.remote.zone, 'disarmed');
  await reconnectPanel(scenario);
  await server.advanceClock(31);
  expect(await scenario.getEvents('alarm_raised', 'disarmed')).toMatchObject([
    { actorName: 'Key fob' },
  ]);
  expect(scenario.getPushes('entry_delay')).toEqual([]);
});

test('reports an entry delay that is still running when it reconnects', async () => {
  const scenario = await createArmedScenario();
  await scenario.simulator.disconnect();
  await scenario.triggerSensor('frontDoor');
  await reconnectPanel(scenario);
  expect((await scenario.getSystem()).entryTrigger.deviceName).toBe('Front door');
});

test('stops its siren on reconnecting if the alarm was ended meanwhile', async () => {
  const scenario = await createArmedScenario();
  await scenario.triggerSensor('frontDoor');
  await scenario.simulator.disconnect();
  await server.advanceClock(31);
  await endIncident(scenario, 'intrusion');
  await server.advanceClock(20);
  expect(scenario.simulator.getState().isSirenOn).toBe(true);
  await reconnectPanel(scenario);
  expect(scenario.simulator.getState().isSirenOn).toBe(false);
  expect((await scenario.getSystem()).armState).toBe('away');
});

test('arms after the intrusion is ended while another incident keeps the siren on', async () => {
  const scenario = await createArmedScenario();
  await scenario.triggerSensor('livingRoomMotion');
  await scenario.triggerSensor('waterDetector');
  await endIncident(scenario, 'intrusion');
  await scenario.runCommand('arm', { mode: 'home' });
  expect(scenario.simulator.getState()).toMatchObject({ isSirenOn: true, armMode: 'home' });
});

test('keeps a bypass across a reconnect', async () => {
  const scenario = await createSimulatorScenario(server, { entryDelaySec: 0 });
  await scenario.runCommand('bypass', { mode: 'home', deviceIds: [scenario.devices.patioDoor.id] });
  await scenario.simulator.disconnect();
  await reconnectPanel(scenario);
  await scenario.triggerSensor('patioDoor');
  expect(scenario.simulator.getState().isSirenOn).toBe(false);
  expect((await scenario.getSystem()).armState).toBe('home');
});

test('pairs a sensor, and reports its readings and its absence', async () => {
  const { simulator, runCommand, getCommand, getDevice } = await createSimulatorScenario(server);
  const command = await runCommand('sensor_learn', { kind: 'smoke' });
  const zone = simulator.pairSensor();
  await server.waitUntilIdle();
  simulator.setZoneReadings(zone, { battery: 12 });
  simulator.setZoneMissing(zone, true);
  server.clock.jumpByDuration(1800_000);
  await server.waitUntilIdle();
  expect(await getDevice((await getCommand(command.id)).deviceId)).toMatchObject({
    zone,
    kind: 'smoke',
    battery: 12,
    online: false,
    faults: ['low_battery', 'device_missing'],
  });
});
