import type { Device } from '../schemas/devices';

export function listCameras(devices: Device[]): Device[] {
  return devices.filter((device) => device.kind === 'camera');
}

/**
 * Returns the camera `deviceId`, or the camera most likely to show the sensor `deviceId`:
 * a matching `room` ranks first, then `online`.
 */
export function selectCamera(devices: Device[], deviceId?: string | null): Device | undefined {
  const device = devices.find(({ id }) => id === deviceId);
  if (device?.kind === 'camera') return device;
  const cameras = listCameras(devices);
  const room = device?.room.toLowerCase();
  const roomCameras = cameras.filter((camera) => room && camera.room.toLowerCase() === room);
  const candidates = roomCameras.length > 0 ? roomCameras : cameras;
  return candidates.find((camera) => camera.online) ?? candidates[0];
}
