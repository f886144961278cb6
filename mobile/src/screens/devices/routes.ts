import type { ScreenRegistry } from '../routeTypes';

export type DeviceRoutes = {
  AddSensor: { systemId: string };
  DeviceDetail: { systemId: string; deviceId: string };
  SensorTest: { systemId: string };
};

export const DEVICE_SCREENS: ScreenRegistry<DeviceRoutes> = {};
