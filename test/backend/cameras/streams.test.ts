import { expect, test } from 'vitest';
import { createCameraScenario } from '../../support/scenarios/cameraScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function openViewerStream() {
  const scenario = await createCameraScenario(server);
  const camera = await scenario.bindCamera();
  const { body: stream } = await scenario.getStream(camera.deviceId, 'viewer');
  const query = new URL(stream.url).search.slice(1);
  const getReadStatus = (overrides = {}) =>
    scenario.getHookStatus({ action: 'read', path: camera.deviceId, query, ...overrides });
  return { ...scenario, camera, stream, query, getReadStatus };
}

test('scopes a stream token to reading one camera', async () => {
  const { getReadStatus, bindCamera, members, stream, query } = await openViewerStream();
  expect(stream.url).not.toContain(members.viewer.token);
  expect(await getReadStatus()).toBe(204);
  expect(await getReadStatus({ path: (await bindCamera()).deviceId })).toBe(401);
  expect(await getReadStatus({ action: 'publish' })).toBe(401);
  expect(await getReadStatus({ action: 'api' })).toBe(401);
  expect(await getReadStatus({ query: `${query}0` })).toBe(401);
  expect(await getReadStatus({ query: `token=${members.viewer.token}` })).toBe(401);
  expect(await getReadStatus({ query: '' })).toBe(401);
});

test.each([
  [
    'expiresAt',
    ({ stream }) => server.advanceClock((Date.parse(stream.expiresAt) - server.clock.now()) / 1000),
  ],
  ['sign-out', ({ members }) => server.createClient(members.viewer.token).post('/auth/sign-out')],
  [
    'member removal',
    ({ clients, members }) => clients.owner.delete(`/members/${members.viewer.membershipId}`),
  ],
  ['camera removal', ({ clients, camera }) => clients.owner.delete(`/devices/${camera.deviceId}`)],
])('revokes a stream token at %s', async (_name, revokeAccess) => {
  const scenario = await openViewerStream();
  await revokeAccess(scenario);
  expect(await scenario.getReadStatus()).toBe(401);
});

test('lets a camera publish to its own path only, and read nothing', async () => {
  const { bindCamera, getHookStatus } = await createCameraScenario(server);
  const [camera, otherCamera] = [await bindCamera(), await bindCamera()];
  const request = {
    action: 'publish',
    path: camera.deviceId,
    user: camera.serial,
    password: camera.secret,
  };
  expect(await getHookStatus(request)).toBe(204);
  expect(await getHookStatus({ ...request, path: otherCamera.deviceId })).toBe(401);
  expect(await getHookStatus({ ...request, password: otherCamera.secret })).toBe(401);
  expect(await getHookStatus({ ...request, action: 'read' })).toBe(401);
});

test("answers 404 for the stream of a sensor or of another system's camera", async () => {
  const foreignCamera = await (await createCameraScenario(server)).bindCamera();
  const { getStream, devices } = await createCameraScenario(server);
  expect((await getStream(devices.frontDoor.id)).status).toBe(404);
  expect((await getStream(foreignCamera.deviceId)).status).toBe(404);
});
