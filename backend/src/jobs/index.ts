import { accountJobHandlers } from './accounts';
import { alarmJobHandlers } from './alarm';
import { cameraJobHandlers } from './cameras';
import type { JobHandler } from './jobHandler';
import { notificationJobHandlers } from './notifications';
import { readingJobHandlers } from './readings';
import { scheduleJobHandlers } from './schedules';

/** Jobs claimed together start in this order. */
export const jobHandlers: JobHandler[] = [
  ...notificationJobHandlers,
  ...alarmJobHandlers,
  ...scheduleJobHandlers,
  ...accountJobHandlers,
  ...cameraJobHandlers,
  ...readingJobHandlers,
];
