import { getEmergencyNumber } from '../../../mobile/src/screens/emergency/emergencyNumbers';

test.each([
  ['SE', 'Europe/Stockholm', 'emergency', '112'],
  ['US', 'America/New_York', 'emergency', '911'],
  ['GB', 'Europe/London', 'smoke', '999'],
  ['AU', 'Australia/Sydney', 'intrusion', '000'],
  ['NO', 'Europe/Oslo', 'smoke', '110'],
  ['NO', 'Europe/Oslo', 'intrusion', '112'],
  ['NO', 'Europe/Berlin', 'smoke', '112'],
  ['US', 'Europe/Stockholm', 'emergency', '112'],
  ['SE', 'America/Chicago', 'emergency', '911'],
  ['US', 'UTC', 'emergency', '911'],
  [undefined, undefined, 'emergency', '112'],
])(
  'returns for region %s, time zone %s and kind %s the number %s',
  (region, timeZone, kind, expected) => {
    expect(getEmergencyNumber({ region, timeZone }, kind)).toBe(expected);
  },
);
