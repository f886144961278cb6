import { expect, test } from 'vitest';
import { createCameraScenario } from '../../support/scenarios/cameraScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function getFaultCodes(scenario, camera) {
  const events = await scenario.getEvents('fault_started', 'fault_cleared');
  return events.filter(({ deviceId }) => deviceId === camera.deviceId).map(({ code }) => code);
}

test('shows a camera offline 90 s after its last heartbeat, and refuses its stream', async () => {
  const { bindCamera, postHeartbeat, getDevice, getStream } = await createCameraScenario(server);
  const camera = await bindCamera();
  await server.advanceClock(70);
  expect(await getDevice(camera.deviceId)).toMatchObject({ online: true });
  await server.advanceClock(20);
  expect(await getDevice(camera.deviceId)).toMatchObject({ online: false });
  expect((await getStream(camera.deviceId)).body.error.code).toBe('camera_offline');

  await postHeartbeat(camera, { signal: 3 });
  expect(await getDevice(camera.deviceId)).toMatchObject({ online: true, signal: 3 });
});

test('ignores a heartbeat with a wrong secret or an invalid signal', async () => {
  const { bindCamera, postHeartbeat, getDevice } = await createCameraScenario(server);
  const camera = await bindCamera();
  await server.advanceClock(90);
  expect((await postHeartbeat({ ...camera, secret: 'wrong' })).status).toBe(401);
  expect((await postHeartbeat({ ...camera, serial: '\0' })).status).toBe(401);
  expect((await postHeartbeat(camera, { signal: 6 })).status).toBe(400);
  expect(await getDevice(camera.deviceId)).toMatchObject({ online: false });
});

test('reports one fault per episode for a camera missing two supervision cycles', async () => {
  const scenario = await createCameraScenario(server);
  const camera = await scenario.bindCamera();
  await server.advanceClock(20 * 60);
  await scenario.postHeartbeat(camera);
  await server.advanceClock(29 * 60);
  expect(await getFaultCodes(scenario, camera)).toEqual([]);

  await server.advanceClock(35 * 60);
  expect((await scenario.getDevice(camera.deviceId)).faults).toEqual(['device_missing']);
  await scenario.postHeartbeat(camera);
  await server.advanceClock(30 * 60);
  expect(await getFaultCodes(scenario, camera)).toEqual([
    'fault_started',
    'fault_cleared',
    'fault_started',
  ]);
});

test('reports no fault for a camera that returns within 90 s of a backend outage', async () => {
  const scenario = await createCameraScenario(server);
  const camera = await scenario.bindCamera();
  server.clock.jumpByDuration(3_600_000);
  server.context.outageMonitor.recordOutage();
  await server.advanceClock(60);
  await scenario.postHeartbeat(camera);
  await server.advanceClock(60);
  expect(await getFaultCodes(scenario, camera)).toEqual([]);
});
