import {
  describeEvent,
  EVENT_TYPE_BY_CODE,
  formatEventNames,
  getEventSource,
  getEventSubtitle,
  getEventTitle,
  LANGUAGES,
} from '@vakta/core';
import { expect, test } from 'vitest';

const GUARD = { label: 'Guard', phone: '+46701740605', channels: ['sms'] };
const NEIGHBOUR = { label: 'Neighbour', phone: '+46701740606', channels: ['sms'] };

/** The union of every code's parameters. */
const PARAMS = {
  kind: 'smoke',
  room: 'Kitchen',
  mode: 'away',
  source: 'app',
  bypassedDeviceNames: [],
  action: 'arm',
  fault: 'low_battery',
  value: 14,
  changes: [],
  oldContacts: [],
  newContacts: [],
  label: 'Guard',
  memberName: 'Maja',
  role: 'arm',
  oldRole: 'viewer',
  expiresAt: '2027-06-30T22:00:00Z',
  scheduleName: null,
  time: '22:00',
  reason: 'timeout',
  deviceNames: [],
  respondedCount: 2,
  missingDeviceNames: [],
};

function createEvent(code, params = {}, fields = {}) {
  return {
    code,
    params: { ...PARAMS, ...params },
    actorUserId: null,
    actorName: null,
    deviceName: null,
    ...fields,
  };
}

const getDescription = (event, language = 'en') =>
  describeEvent(event, language, 'Europe/Stockholm');

test.each(Object.keys(EVENT_TYPE_BY_CODE))(
  'renders %s in three languages, without a key or placeholder',
  (code) => {
    for (const fields of [{}, { actorName: 'Erik', deviceName: 'Hall' }]) {
      const event = createEvent(code, {}, fields);
      const texts = LANGUAGES.map((language) =>
        [
          getEventTitle(event, language),
          getEventSource(event, language),
          getDescription(event, language),
        ].join(' '),
      );
      expect(new Set(texts).size).toBe(LANGUAGES.length);
      expect(texts.join(' ')).not.toMatch(/{{|_|[a-z]\.[a-z]|undefined|null/);
    }
  },
);

const ERIK = { actorName: 'Erik' };

test.each([
  ['Fire alarm: Unknown sensor.', createEvent('alarm_raised', { room: null })],
  [
    'Armed away by Erik. Bypassed: Patio door, Garage.',
    createEvent('armed', { bypassedDeviceNames: ['Patio door', 'Garage'] }, ERIK),
  ],
  [
    'Armed away by the schedule Closing.',
    createEvent('armed', { source: 'schedule' }, { actorName: 'Closing' }),
  ],
  ['Disarmed by Remote control.', createEvent('disarmed', { source: 'remote' })],
  ['Panel: the battery is low. Reading: 0%.', createEvent('fault_started', { value: 0 })],
  [
    'Erik gave Maja access until 1 Jul 2027, 00:00.',
    createEvent('member_expiry_changed', {}, ERIK),
  ],
  [
    'Erik changed the role of Maja from Viewer to Arm only.',
    createEvent('member_role_changed', {}, ERIK),
  ],
  [
    'The schedule Away arm at 22:00 did not arm the system. The panel did not respond.',
    createEvent('schedule_failed'),
  ],
  [
    'Erik changed Door. Entry delay: from Same as the panel to 0 s. Chime: from Off to On. Room: from None to low.',
    createEvent(
      'settings_changed',
      {
        changes: [
          { field: 'entryDelaySec', oldValue: null, newValue: 0 },
          { field: 'chime', oldValue: false, newValue: true },
          { field: 'room', oldValue: '', newValue: 'low' },
        ],
      },
      { ...ERIK, deviceName: 'Door' },
    ),
  ],
  [
    'Erik changed the alarm contacts. Changed Guard (+46701740605, SMS) to Guard (+46701740605, Call). Order: from Guard, Neighbour to Neighbour, Guard.',
    createEvent(
      'contacts_changed',
      {
        oldContacts: [GUARD, NEIGHBOUR],
        newContacts: [NEIGHBOUR, { ...GUARD, channels: ['voice'] }],
      },
      ERIK,
    ),
  ],
])('describes: %s', (expected, event) => {
  expect(getDescription(event)).toBe(expected);
});

test("formats a reading with the language's decimal separator", () => {
  const event = createEvent('fault_started', { fault: 'frost', value: 4.5 });
  expect(getDescription(event, 'sv')).toContain('4,5 °C');
});

test.each([
  ['Erik\nBypassed: Garage.', createEvent('armed', { bypassedDeviceNames: ['Garage'] }, ERIK)],
  ['Disarmed at the panel. It is not known by whom.', createEvent('disarmed', { source: 'panel' })],
  ['Erik removed Maja.', createEvent('member_removed', {}, ERIK)],
])('omits from a subtitle only what the title states: %j', (expected, event) => {
  expect(getEventSubtitle(event, 'en', 'Europe/Stockholm')).toBe(expected);
});

test.each([
  ['device_added', {}, { actorName: 'Anna', deviceName: 'Siren' }, 'Anna · Siren'],
  [
    'member_invited',
    { memberName: '+46701740605' },
    { actorName: 'Anna' },
    'Anna · +46 70 174 06 05',
  ],
  ['member_left', { memberName: 'Maja' }, { actorName: 'Maja' }, 'Maja'],
  ['alarm_raised', {}, { deviceName: 'Front door' }, 'Front door'],
])('names the source and the subject of %s once each', (code, params, fields, expectedNames) => {
  expect(formatEventNames({ ...createEvent(code, {}, fields), params }, 'en')).toBe(expectedNames);
});
