import { expect, test } from 'vitest';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function listStoredZones({ serial }) {
  const { rows } = await server.context.pool.query(
    'SELECT zone_readings FROM panel_status WHERE serial = $1',
    [serial],
  );
  return Object.keys(rows[0].zone_readings);
}

test('keeps the readings of an omitted zone, and none of an unknown or removed one', async () => {
  const { rawPanel, panel, devices, getDevice, runCommand } = await createRawPanelScenario(server);
  const { frontDoor, remote } = devices;
  await rawPanel.sendStatus({ zones: [{ zone: frontDoor.zone, battery: 64 }] });
  await rawPanel.sendStatus({ zones: [{ zone: remote.zone }, { zone: 'unpaired' }] });
  await runCommand('device_remove', { deviceId: remote.id });
  expect(await getDevice(frontDoor.id)).toMatchObject({ battery: 64, signal: null });
  expect(await listStoredZones(panel)).toEqual([frontDoor.zone]);
});

test('clears the readings of a replaced panel, and keeps when each sensor was last seen', async () => {
  const { rawPanel, panel, devices, clients, getDevice } = await createRawPanelScenario(server);
  const { id, zone } = devices.frontDoor;
  await rawPanel.sendStatus({ zones: [{ zone, battery: 64, lastSeenAgeSec: 10 }] });
  const { lastSeen } = await getDevice(id);
  await clients.owner.put('/panel', { panelSerial: (await server.addUnclaimedPanel()).serial });
  expect(lastSeen).not.toBeNull();
  expect(await getDevice(id)).toMatchObject({ battery: null, lastSeen });
  expect(await listStoredZones(panel)).toEqual([]);
});
