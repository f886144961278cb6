import { expect, test } from 'vitest';
import {
  createRawPanelScenario,
  createSimulatorScenario,
} from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('stores panel and zone readings without changing the version', async () => {
  const { rawPanel, devices, getStatus, getDevice } = await createRawPanelScenario(server);
  const { version } = await getStatus();
  await rawPanel.sendStatus({
    battery: 80,
    tempC: 19.25,
    zones: [{ zone: 'd-3', battery: 64, signal: 2, tempC: 18.5 }, { zone: 'unpaired' }],
  });
  expect(await getStatus()).toMatchObject({
    version,
    system: { online: true, panelBattery: 80, signal: 4, temperatureC: 19.25, mainsPower: true },
  });
  expect(await getDevice(devices.frontDoor.id)).toMatchObject({
    battery: 64,
    signal: 2,
    temperatureC: 18.5,
    lastSeen: expect.any(String),
  });
});

test('stores a missing reading as null', async () => {
  const { rawPanel, getSystem } = await createRawPanelScenario(server);
  await rawPanel.sendFrames(rawPanel.createFrame('status', {}));
  expect(await getSystem()).toMatchObject({
    panelBattery: null,
    signal: null,
    temperatureC: null,
    mainsPower: null,
    faults: [],
  });
});

test('stores a batch that has a repeated zone and the largest lastSeenAgeSec', async () => {
  const { rawPanel, devices, getDevice } = await createRawPanelScenario(server);
  const report = {
    zone: devices.remote.zone,
    battery: 50,
    lastSeenAgeSec: Number.MAX_SAFE_INTEGER,
  };
  await rawPanel.sendStatus({ zones: [report, report] });
  expect((await getDevice(devices.remote.id)).battery).toBe(50);
});

test('reports low battery once per episode', async () => {
  const { rawPanel, getEvents } = await createRawPanelScenario(server);
  for (const battery of [20, 19, 22, 18, 24, 25, 21]) await rawPanel.sendStatus({ battery });
  expect(await getEvents('fault_started', 'fault_cleared')).toMatchObject([
    { code: 'fault_started', params: { fault: 'low_battery', value: 19 } },
    { code: 'fault_cleared', params: { fault: 'low_battery', value: 25 } },
  ]);
});

test('marks a panel offline once after 90 s, refuses commands and announces the recovery', async () => {
  const scenario = await createRawPanelScenario(server);
  const { getSystem, getEvents, getPushes } = scenario;
  await server.advanceClock(70);
  expect(await getSystem()).toMatchObject({ online: true, faults: [] });
  await server.advanceClock(20);
  expect(await getSystem()).toMatchObject({ online: false, faults: ['panel_offline'] });
  expect((await scenario.postCommand('arm', { mode: 'home' })).body.error.code).toBe(
    'panel_offline',
  );
  await server.advanceClock(300);
  expect(getPushes('fault')).toHaveLength(1);
  expect(server.getMessages(scenario.contacts[0].phone)).toEqual([]);

  await scenario.rawPanel.sendStatus();
  expect(await getSystem()).toMatchObject({ online: true, faults: [] });
  expect(await getEvents('fault_started', 'fault_cleared')).toHaveLength(2);
});

test('sends the contacts one SMS when an armed panel has been offline for 5 minutes', async () => {
  const { runCommand, contacts } = await createRawPanelScenario(server);
  await runCommand('arm', { mode: 'home' });
  await server.advanceClock(270);
  expect(server.getMessages(contacts[0].phone)).toEqual([]);
  await server.advanceClock(600);
  expect(server.getMessages(contacts[0].phone)).toMatchObject([{ channel: 'sms' }]);
});

test('marks a sensor offline once after two supervision cycles', async () => {
  const { simulator, devices, getDevice, getEvents } = await createSimulatorScenario(server);
  const { id, zone } = devices.waterDetector;
  simulator.setZoneMissing(zone, true);
  await server.advanceClock(28 * 60);
  expect((await getDevice(id)).online).toBe(true);
  await server.advanceClock(4 * 60);
  expect((await getDevice(id)).online).toBe(false);
  expect(await getEvents('fault_started')).toMatchObject([
    { deviceId: id, params: { fault: 'device_missing' } },
  ]);

  simulator.setZoneMissing(zone, false);
  await server.advanceClock(30);
  expect((await getDevice(id)).online).toBe(true);
});

test('measures the absence of an omitted zone from its last heartbeat', async () => {
  const { rawPanel, devices, getDevice } = await createRawPanelScenario(server);
  const { id, zone } = devices.frontDoor;
  await server.advanceClock(20 * 60);
  await rawPanel.sendStatus({ zones: [{ zone }] });
  await server.advanceClock(20 * 60);
  await rawPanel.sendStatus({ zones: [] });
  expect((await getDevice(id)).online).toBe(true);
  await server.advanceClock(10 * 60);
  await rawPanel.sendStatus({ zones: [] });
  expect((await getDevice(id)).online).toBe(false);
});
