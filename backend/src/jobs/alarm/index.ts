import type { JobHandler } from '../jobHandler';
import { availabilityCheckHandler, availabilitySweepHandler } from './availability';
import { commandRetentionHandler } from './commandRetention';
import { deadlineHandler } from './deadline';

export const alarmJobHandlers: JobHandler[] = [
  deadlineHandler,
  availabilitySweepHandler,
  availabilityCheckHandler,
  commandRetentionHandler,
];
