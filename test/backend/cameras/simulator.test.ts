import { expect, test } from 'vitest';
import { resumeCameraSimulators } from '../../../dev/server/cameras/cameraSetup';
import { createApiClient } from '../../support/apiClient';
import { createCameraScenario } from '../../support/scenarios/cameraScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test("binds a simulated camera to the system's pending bind, once", async () => {
  const { systemId, requestBind, getDevice } = await createCameraScenario(server);
  const postCamera = () => createApiClient(server.url).post('/dev/cameras', { systemId });
  await requestBind();
  const { deviceId } = (await postCamera()).body;
  expect((await postCamera()).status).toBe(404);
  await server.advanceClock(120);
  expect(await getDevice(deviceId)).toMatchObject({ name: 'Porch camera', online: true });
});

test('resumes the stream of a stored camera after a dev server restart', async () => {
  const { camera, clients } = await server.createScenario({ hasCamera: true });
  const { url } = (await clients.owner.get(`/devices/${camera.id}/stream`)).body;
  await server.simulators.get(camera.serial).stop();
  server.simulators.delete(camera.serial);
  expect((await fetch(url)).status).toBe(404);

  await resumeCameraSimulators(server);
  expect(await (await fetch(url)).text()).toMatch(/^#EXTM3U/);
  expect((await fetch(url.split('?')[0])).status).toBe(401);
});
