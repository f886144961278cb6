import type { RouterFactory } from '../routerFactory';
import { createCommandRouter } from './commands';
import { createDeviceRouter } from './devices';
import { createSensorTestRouter } from './sensorTest';
import { createStatusRouter } from './status';

export const alarmRouters: RouterFactory[] = [
  createStatusRouter,
  createCommandRouter,
  createDeviceRouter,
  createSensorTestRouter,
];
