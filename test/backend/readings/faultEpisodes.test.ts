import { SUPERVISION_CYCLE_SEC } from '@vakta/core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const FRONT_DOOR_ZONE = 'd-3';

const server = setUpTestServer();
let scenario;

beforeEach(async () => {
  scenario = await createRawPanelScenario(server);
});
afterEach(() => scenario.rawPanel.close());

const sendPanelValue = (field) => (value) => scenario.rawPanel.sendStatus({ [field]: value });
const sendZoneValue = (field) => (value) =>
  scenario.rawPanel.sendStatus({ zones: [{ zone: FRONT_DOOR_ZONE, [field]: value }] });
const sendZoneEvent = (code) => scenario.rawPanel.sendEvent({ zone: FRONT_DOOR_ZONE, code });
const MISSING_AGE_SEC = 2 * SUPERVISION_CYCLE_SEC;

test.each([
  ['low_battery', 'panel', [19, 20, 19, 21, 18], [25, 24, 20], sendPanelValue('battery')],
  ['low_battery', 'sensor', [19, 20, 19, 21, 18], [25, 24, 20], sendZoneValue('battery')],
  ['frost', 'panel', [4.9, 5, 4.8, null, 6.9, -2], [7, 5], sendPanelValue('tempC')],
  ['frost', 'sensor', [4.9, 5, 4.8, 6.9], [7, 5], sendZoneValue('tempC')],
  ['mains_loss', 'panel', [false, null, false], [true, true], sendPanelValue('mains')],
  [
    'device_missing',
    'sensor',
    [MISSING_AGE_SEC + 1, MISSING_AGE_SEC + 31],
    [0, 30],
    sendZoneValue('lastSeenAgeSec'),
  ],
  ['tamper', 'sensor', ['tamper', 'tamper'], ['restore', 'restore'], sendZoneEvent],
])(
  'reports %s of a %s once for %j, and one recovery for %j',
  async (fault, source, faultValues, recoveryValues, sendValue) => {
    const deviceId = source === 'sensor' ? scenario.devices.frontDoor.id : null;
    const expectedEvents = [];

    for (const [values, code, expectedFaults] of [
      [faultValues, 'fault_started', [fault]],
      [recoveryValues, 'fault_cleared', []],
      [faultValues, 'fault_started', [fault]],
    ]) {
      const previousPushCount = scenario.getPushes('fault', 'viewer').length;
      for (const value of values) await sendValue(value);

      expectedEvents.push({ code, deviceId, type: 'fault', params: { fault } });
      expect(await scenario.getEvents('fault_started', 'fault_cleared')).toMatchObject(
        expectedEvents,
      );
      const { faults } = await (deviceId ? scenario.getDevice(deviceId) : scenario.getSystem());
      expect(faults).toEqual(expectedFaults);
      if (code === 'fault_started') {
        expect(scenario.getPushes('fault', 'viewer')).toHaveLength(previousPushCount + 1);
      }
    }
  },
);
