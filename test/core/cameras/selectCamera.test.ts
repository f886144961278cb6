import { selectCamera } from '@vakta/core';
import { expect, test } from 'vitest';

const devices = [
  ['garageCamera', 'camera', 'Garage', false],
  ['porchCamera', 'camera', 'Porch', true],
  ['unassignedCamera', 'camera', '', false],
  ['offlineHallCamera', 'camera', 'Hall', false],
  ['hallCamera', 'camera', 'HALL', true],
  ['hallDoor', 'door', 'hall', true],
  ['garageDoor', 'door', 'Garage', true],
  ['atticMotion', 'motion', 'Attic', true],
  ['unassignedDoor', 'door', '', true],
].map(([id, kind, room, online]) => ({ id, kind, room, online }));

test.each([
  ['hallDoor', 'hallCamera'],
  ['garageDoor', 'garageCamera'],
  ['atticMotion', 'porchCamera'],
  ['unassignedDoor', 'porchCamera'],
  ['removedSensor', 'porchCamera'],
  [undefined, 'porchCamera'],
  ['offlineHallCamera', 'offlineHallCamera'],
])('selects for device %s the camera %s', (deviceId, expectedId) => {
  expect(selectCamera(devices, deviceId).id).toBe(expectedId);
});

test('selects nothing in a system without cameras', () => {
  const sensors = devices.filter(({ kind }) => kind !== 'camera');
  expect(selectCamera(sensors, 'hallDoor')).toBeUndefined();
});
