import { expect, test } from 'vitest';
import { createSimulatorScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('lists the sensors that responded and ends after 15 minutes with the missing ones', async () => {
  const { clients, devices, triggerSensor, getStatus, getEvents } =
    await createSimulatorScenario(server);
  expect((await clients.admin.post('/sensor-test')).status).toBe(204);
  await triggerSensor('frontDoor');
  await triggerSensor('hallMotion');
  expect((await getStatus()).sensorTest.responses).toMatchObject([
    { deviceId: devices.frontDoor.id, signal: 5 },
    { deviceId: devices.hallMotion.id, signal: 4 },
  ]);

  await server.advanceClock(15 * 60);
  expect((await getStatus()).sensorTest).toBeNull();
  expect(await getEvents('sensor_test_finished')).toMatchObject([
    {
      actorName: 'Erik',
      params: { respondedCount: 2, missingDeviceNames: ['Patio door', 'Living room motion'] },
    },
  ]);
});

test('logs the selected detector as a test and keeps the other detectors live', async () => {
  const scenario = await createSimulatorScenario(server);
  const { clients, devices, triggerSensor } = scenario;
  await clients.owner.post('/sensor-test');
  await clients.owner.put('/sensor-test/detector', { deviceId: devices.smokeDetector.id });
  await triggerSensor('smokeDetector');
  await server.advanceClock(90);
  expect(await scenario.getEvents('detector_tested')).toMatchObject([
    { deviceName: 'Smoke detector' },
  ]);
  expect(scenario.getPushes('alarm')).toEqual([]);

  await triggerSensor('waterDetector');
  expect((await scenario.getStatus()).activeIncidents).toMatchObject([{ kind: 'water' }]);
});

test('alarms for the selected detector after its 60 s', async () => {
  const { clients, devices, triggerSensor, getPushes } = await createSimulatorScenario(server);
  await clients.owner.post('/sensor-test');
  await clients.owner.put('/sensor-test/detector', { deviceId: devices.smokeDetector.id });
  await server.advanceClock(60);
  await triggerSensor('smokeDetector');
  expect(getPushes('alarm')).toHaveLength(1);
});

test('refuses a test for role arm or an armed system, and a detector after the test ended', async () => {
  const { clients, devices, runCommand } = await createSimulatorScenario(server);
  expect((await clients.arm.post('/sensor-test')).status).toBe(403);
  await clients.owner.post('/sensor-test');
  expect((await clients.owner.delete('/sensor-test')).status).toBe(204);
  const response = await clients.owner.put('/sensor-test/detector', {
    deviceId: devices.smokeDetector.id,
  });
  expect(response.body.error.code).toBe('sensor_test_inactive');
  await runCommand('arm', { mode: 'home' });
  expect((await clients.owner.post('/sensor-test')).body.error.code).toBe('disarm_required');
});
