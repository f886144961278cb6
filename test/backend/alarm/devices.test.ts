import { insertDevice } from '@vakta/backend/models/systems/devices';
import { expect, test } from 'vitest';
import { createApiClient } from '../../support/apiClient';
import {
  createRawPanelScenario,
  createSimulatorScenario,
} from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('adds the sensor that pairs in learn mode, with a default name and no alarm', async () => {
  const scenario = await createSimulatorScenario(server);
  const command = await scenario.runCommand('sensor_learn', { kind: 'smoke' }, 'admin');
  expect((await scenario.getStatus()).learnMode).toMatchObject({
    commandId: command.id,
    kind: 'smoke',
  });
  const zone = scenario.simulator.pairSensor();
  await server.waitUntilIdle();

  const { deviceId } = await scenario.getCommand(command.id);
  expect(await scenario.getDevice(deviceId)).toMatchObject({
    kind: 'smoke',
    zone,
    name: 'Smoke detector 2',
    room: '',
    online: true,
  });
  expect(await scenario.getStatus()).toMatchObject({ learnMode: null, activeIncidents: [] });
  expect(await scenario.getEvents('device_added')).toMatchObject([{ actorName: 'Erik' }]);
});

test('adds nothing for a paired event before learn mode or after its 60 s', async () => {
  const { rawPanel, runCommand, getStatus } = await createRawPanelScenario(server);
  await rawPanel.sendEvent({ zone: 'd-20', code: 'paired', kind: 'door' });
  await runCommand('sensor_learn', { kind: 'door' });
  await server.advanceClock(60);
  expect((await getStatus()).learnMode).toBeNull();
  await rawPanel.sendEvent({ zone: 'd-21', code: 'paired', kind: 'door' });
  expect((await getStatus()).devices).toHaveLength(8);
});

test('keeps 64 devices when a sensor and cameras join concurrently', async () => {
  const { systemId, rawPanel, runCommand, postCommand, getStatus } =
    await createRawPanelScenario(server);
  for (let index = 8; index < 63; index += 1) {
    const device = { systemId, kind: 'door', zone: `z-${index}`, name: 'Window', room: '' };
    await insertDevice(server.context.pool, device, new Date(server.clock.now()));
  }
  await runCommand('sensor_learn', { kind: 'door' });
  const binds = await Promise.all(
    [1, 2, 3].map(() => postCommand('camera_bind', { name: 'Camera' })),
  );
  await Promise.all([
    ...binds.map(({ body: { bindToken } }, index) =>
      createApiClient(server.url).post('/camera/v1/bind', { bindToken, serial: `CAMERA-${index}` }),
    ),
    rawPanel.sendEvent({ zone: 'd-20', code: 'paired' }),
  ]);
  expect((await getStatus()).devices).toHaveLength(64);
  expect((await postCommand('sensor_learn', { kind: 'door' })).body.error.code).toBe(
    'device_limit_reached',
  );
});

test('renames a device as typed and records only real changes', async () => {
  const { clients, devices, getEvents } = await createRawPanelScenario(server);
  const path = `/devices/${devices.frontDoor.id}`;
  const name = "O'Neil's $t(door); --";
  expect((await clients.admin.patch(path, { name: `  ${name} ` })).body).toMatchObject({
    name,
    room: 'Hall',
  });
  await clients.admin.patch(path, { name, room: ' Hall' });
  expect(await getEvents('settings_changed')).toMatchObject([
    {
      actorName: 'Erik',
      params: { changes: [{ field: 'name', oldValue: 'Front door', newValue: name }] },
    },
  ]);
  expect((await clients.admin.patch(path, { name: ' ' })).status).toBe(400);
  expect((await clients.admin.patch(path, { room: '' })).body.room).toBe('');
});

test('sends device parameters by zone and stores them on the ack', async () => {
  const { rawPanel, devices, runCommand, getDevice } = await createRawPanelScenario(server);
  const params = { entryDelaySec: 10, chime: true };
  await runCommand('parameter_save', { deviceId: devices.frontDoor.id, params });
  expect(rawPanel.getFrames('command')[0].payload).toEqual({ zone: 'd-3', params });
  expect((await getDevice(devices.frontDoor.id)).params).toMatchObject({
    ...params,
    supervised: true,
  });
});

test('removes a sensor on the ack and keeps its name in history', async () => {
  const { rawPanel, clients, devices, getDevice, getEvents } = await createRawPanelScenario(server);
  const { id } = devices.patioDoor;
  const { status, body: command } = await clients.admin.delete(`/devices/${id}`);
  expect(status).toBe(202);
  expect(await rawPanel.waitForCommand(command.id)).toMatchObject({
    action: 'device_remove',
    payload: { zone: 'd-2' },
  });
  expect(await getDevice(id)).toBeDefined();
  await rawPanel.sendAck(command.id);
  expect(await getDevice(id)).toBeUndefined();
  expect(await getEvents('device_removed')).toMatchObject([
    { deviceName: 'Patio door', actorName: 'Erik' },
  ]);
});

test('removes only a remote while armed', async () => {
  const { clients, devices, runCommand } = await createSimulatorScenario(server);
  await runCommand('arm', { mode: 'home' });
  expect((await clients.owner.delete(`/devices/${devices.patioDoor.id}`)).body.error.code).toBe(
    'disarm_required',
  );
  expect((await clients.owner.delete(`/devices/${devices.remote.id}`)).status).toBe(202);
});

test('rejects device changes with 403 for role arm and 404 for a device of another system', async () => {
  const { clients, devices } = await createRawPanelScenario(server);
  const other = await createRawPanelScenario(server);
  const path = `/devices/${devices.frontDoor.id}`;
  for (const [client, expectedStatus] of [
    [clients.arm, 403],
    [other.clients.owner, 404],
  ]) {
    expect((await client.delete(path)).status).toBe(expectedStatus);
    expect((await client.patch(path, { name: 'Gate' })).status).toBe(expectedStatus);
  }
});
