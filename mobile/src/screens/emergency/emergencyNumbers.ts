import type { IncidentKind } from '@vakta/core';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import type { DeviceLocale } from '../../platform/platformServices';

/** Mobile phones treat 112 as an emergency call on every GSM-based network. */
const DEFAULT_NUMBER = '112';

/** By ISO 3166-1 region: the general or police number, then the fire number where it differs. */
const NUMBERS_BY_REGION: Record<string, [general: string, fire?: string]> = {
  AR: ['911'],
  AU: ['000'],
  BR: ['190', '193'],
  CA: ['911'],
  CN: ['110', '119'],
  GB: ['999'],
  HK: ['999'],
  JP: ['110', '119'],
  KR: ['112', '119'],
  MX: ['911'],
  MY: ['999'],
  NO: ['112', '110'],
  NZ: ['111'],
  PH: ['911'],
  SG: ['999', '995'],
  TW: ['110', '119'],
  US: ['911'],
};

/** The time zone follows the phone's location, whereas the region is only a formatting setting. */
function findCurrentRegion({ region, timeZone }: DeviceLocale): string | undefined {
  // The tz database also lists Scandinavia under this zone, but phones there report their own.
  if (timeZone === 'Europe/Berlin') return 'DE';
  const zoneRegions = moment.tz.zone(timeZone ?? '')?.countries() ?? [];
  if (zoneRegions.length === 0 || zoneRegions.includes(region ?? '')) return region;
  return zoneRegions.length === 1 ? zoneRegions[0] : undefined;
}

export function getEmergencyNumber(locale: DeviceLocale, kind: IncidentKind): string {
  const [generalNumber, fireNumber = generalNumber] = NUMBERS_BY_REGION[
    findCurrentRegion(locale) ?? ''
  ] ?? [DEFAULT_NUMBER];
  return kind === 'smoke' ? fireNumber : generalNumber;
}
