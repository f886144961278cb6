import { accountRouters } from './accounts';
import { alarmRouters } from './alarm';
import { cameraRouters } from './cameras';
import { notificationRouters } from './notifications';
import { operationRouters } from './operations';
import { readingRouters } from './readings';
import { scheduleRouters } from './schedules';

export const routerFactories = [
  ...alarmRouters,
  ...notificationRouters,
  ...accountRouters,
  ...cameraRouters,
  ...readingRouters,
  ...scheduleRouters,
  ...operationRouters,
];
