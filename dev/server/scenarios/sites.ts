import type { DeviceParams, SensorKind, SiteType } from '@vakta/core';
import type { ZoneReadings } from '../../controlApi';

export interface SensorFixture extends ZoneReadings {
  zone: string;
  kind: SensorKind;
  name: string;
  room: string;
  params?: DeviceParams;
}

interface SiteFixture {
  name: string;
  homeLat: number;
  homeLng: number;
  sensors: Record<string, SensorFixture>;
  camera: { name: string; room: string };
}

function defineSensor(
  zone: string,
  kind: SensorKind,
  name: string,
  room: string,
  overrides: Partial<SensorFixture> = {},
): SensorFixture {
  return { zone, kind, name, room, battery: 92, signal: 4, tempC: null, ...overrides };
}

export const SITE_FIXTURES: Record<SiteType, SiteFixture> = {
  home: {
    name: 'Villa Ekbacken',
    homeLat: 59.3366,
    homeLng: 18.0628,
    camera: { name: 'Hall camera', room: 'Hall' },
    sensors: {
      hallMotion: defineSensor('d-1', 'motion', 'Hall motion', 'Hall', {
        battery: 58,
        tempC: 21,
        params: { followsEntryDelay: true },
      }),
      patioDoor: defineSensor('d-2', 'door', 'Patio door', 'Kitchen', { signal: 3, tempC: 17.5 }),
      frontDoor: defineSensor('d-3', 'door', 'Front door', 'Hall', { signal: 5, tempC: 20.5 }),
      livingRoomMotion: defineSensor('d-4', 'motion', 'Living room motion', 'Living room'),
      smokeDetector: defineSensor('d-5', 'smoke', 'Smoke detector', 'Kitchen'),
      waterDetector: defineSensor('d-6', 'water', 'Basement leak', 'Basement', {
        battery: 41,
        signal: 2,
        tempC: 12,
      }),
      panicButton: defineSensor('d-7', 'panic', 'Bedside button', 'Bedroom'),
      remote: defineSensor('d-8', 'remote', 'Key fob', 'Hall', { battery: 76 }),
    },
  },
  business: {
    name: 'Café Linnéa',
    homeLat: 59.8586,
    homeLng: 17.6389,
    camera: { name: 'Counter camera', room: 'Shop floor' },
    sensors: {
      frontDoor: defineSensor('d-1', 'door', 'Entrance', 'Shop floor', { tempC: 19.5 }),
      backDoor: defineSensor('d-2', 'door', 'Delivery door', 'Storeroom', { signal: 3 }),
      shopMotion: defineSensor('d-3', 'motion', 'Shop motion', 'Shop floor', { battery: 67 }),
      smokeDetector: defineSensor('d-4', 'smoke', 'Kitchen smoke', 'Kitchen'),
      panicButton: defineSensor('d-5', 'panic', 'Counter button', 'Shop floor'),
    },
  },
};
