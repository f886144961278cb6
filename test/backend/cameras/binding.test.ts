import { expect, test } from 'vitest';
import { createCameraScenario } from '../../support/scenarios/cameraScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

const getErrorCode = ({ body }) => body.error?.code;

test('binds a camera as an online device and logs the member who asked', async () => {
  const scenario = await createCameraScenario(server);
  const command = await scenario.requestBind('admin');
  const { body } = await scenario.postBind(command.bindToken);

  expect(body.publishUrl).toBe(`${server.url}/dev/media/${body.deviceId}`);
  expect(await scenario.getCommand(command.id)).toMatchObject({ deviceId: body.deviceId });
  expect(await scenario.getDevice(body.deviceId)).toMatchObject({
    kind: 'camera',
    name: 'Porch camera',
    room: 'Porch',
    online: true,
    signal: null,
  });
  expect(await scenario.getEvents('device_added')).toMatchObject([
    { actorName: 'Erik', deviceName: 'Porch camera' },
  ]);
});

test('accepts a bind token once, also under concurrent requests', async () => {
  const { requestBind, postBind } = await createCameraScenario(server);
  const { bindToken } = await requestBind();
  const responses = await Promise.all([1, 2, 3].map(() => postBind(bindToken)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('expires a bind token after 120 s', async () => {
  const { requestBind, postBind } = await createCameraScenario(server);
  const [first, second] = [await requestBind(), await requestBind()];
  await server.advanceClock(100);
  expect((await postBind(first.bindToken)).status).toBe(200);
  await server.advanceClock(20);
  expect(getErrorCode(await postBind(second.bindToken))).toBe('invalid_bind_token');
});

test('voids the bind token of an admin who was demoted', async () => {
  const { requestBind, postBind, clients, members } = await createCameraScenario(server);
  const { bindToken } = await requestBind('admin');
  await clients.owner.patch(`/members/${members.admin.membershipId}`, { role: 'arm' });
  expect(getErrorCode(await postBind(bindToken))).toBe('invalid_bind_token');
});

test('refuses a camera bound to another system in any case, and keeps the token usable', async () => {
  const camera = await (await createCameraScenario(server)).bindCamera();
  const { requestBind, postBind, postHeartbeat } = await createCameraScenario(server);
  const { bindToken } = await requestBind();

  const refusal = await postBind(bindToken, ` ${camera.serial.toUpperCase()} `);
  expect([refusal.status, getErrorCode(refusal)]).toEqual([409, 'camera_bound']);
  expect((await postHeartbeat(camera)).status).toBe(204);
  expect((await postBind(bindToken)).status).toBe(200);
});

test('replaces the device when a camera binds to its own system again', async () => {
  const { bindCamera, postHeartbeat, getDevice } = await createCameraScenario(server);
  const oldBinding = await bindCamera();
  const newBinding = await bindCamera(oldBinding.serial);
  expect(await getDevice(oldBinding.deviceId)).toBeUndefined();
  expect((await postHeartbeat(oldBinding)).status).toBe(401);
  expect((await postHeartbeat(newBinding)).status).toBe(204);
});

test.each([
  ['device', ({ deviceId }) => `/devices/${deviceId}`],
  ['system', () => ''],
])('deleting the %s revokes the credentials and releases the serial', async (_name, getPath) => {
  const { bindCamera, postHeartbeat, clients } = await createCameraScenario(server);
  const camera = await bindCamera();
  await clients.owner.delete(getPath(camera));
  expect((await postHeartbeat(camera)).status).toBe(401);

  const newBinding = await (await createCameraScenario(server)).bindCamera(camera.serial);
  expect((await postHeartbeat(newBinding)).status).toBe(204);
});

test('stops at 64 devices under concurrent binds', async () => {
  const { requestBind, postBind, getStatus, systemId } = await createCameraScenario(server);
  await server.context.pool.query(
    `INSERT INTO devices (system_id, kind, zone, name, room, params, added_at)
     SELECT $1, 'remote', 'r-' || index, 'Remote', '', '{}', now()
     FROM generate_series($2::int + 1, 63) AS index`,
    [systemId, (await getStatus()).devices.length],
  );
  const commands = await Promise.all([1, 2, 3].map(() => requestBind()));
  const responses = await Promise.all(commands.map(({ bindToken }) => postBind(bindToken)));

  expect(responses.map(getErrorCode).sort()).toEqual([
    'device_limit_reached',
    'device_limit_reached',
    undefined,
  ]);
  expect((await getStatus()).devices).toHaveLength(64);
  expect((await requestBind()).error.code).toBe('device_limit_reached');
});

test.each(['', 'a:b', 'a\0b', 'a'.repeat(65), 7])(
  'names the field for serial %j',
  async (serial) => {
    const { requestBind, postBind } = await createCameraScenario(server);
    const { body } = await postBind((await requestBind()).bindToken, serial);
    expect(body.error).toMatchObject({
      code: 'validation_failed',
      details: { fields: [{ field: 'serial' }] },
    });
  },
);
