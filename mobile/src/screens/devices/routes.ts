import type { ScreenRegistry } from '../routeTypes';
import { AddSensorScreen } from './addSensor/AddSensorScreen';
import { DeviceDetailScreen } from './detail/DeviceDetailScreen';
import { SensorTestScreen } from './sensorTest/SensorTestScreen';

export type DeviceRoutes = {
  AddSensor: { systemId: string };
  DeviceDetail: { systemId: string; deviceId: string };
  SensorTest: { systemId: string };
};

export const DEVICE_SCREENS: ScreenRegistry<DeviceRoutes> = {
  AddSensor: AddSensorScreen,
  DeviceDetail: DeviceDetailScreen,
  SensorTest: SensorTestScreen,
};
