import { availabilityCheckHandler, availabilitySweepHandler } from './alarm/availability';
import { cameraSupervisionHandler } from './alarm/cameraSupervision';
import { deadlineHandler } from './alarm/deadline';
import { scheduleRunHandler } from './alarm/scheduleRun';
import { accountCleanupHandler } from './cleanup/accountCleanup';
import { commandRetentionHandler } from './cleanup/commandRetention';
import { historyRemovalHandler } from './cleanup/historyRemoval';
import { membershipExpiryHandler } from './cleanup/membershipExpiry';
import { readingRetentionHandler } from './cleanup/readingRetention';
import type { JobHandler } from './jobHandler';
import { contactHandlers, contactRetryHandlers } from './notifications/contactDelivery';
import { escalationHandler } from './notifications/escalation';
import { messageHandlers } from './notifications/messageDelivery';
import {
  activityPushHandler,
  alarmPushHandler,
  warningPushHandler,
} from './notifications/pushDelivery';

/** Jobs claimed together start in this order. */
export const jobHandlers: JobHandler[] = [
  alarmPushHandler,
  warningPushHandler,
  escalationHandler,
  ...contactHandlers,
  activityPushHandler,
  ...contactRetryHandlers,
  ...messageHandlers,
  deadlineHandler,
  availabilitySweepHandler,
  availabilityCheckHandler,
  scheduleRunHandler,
  cameraSupervisionHandler,
  membershipExpiryHandler,
  historyRemovalHandler,
  commandRetentionHandler,
  accountCleanupHandler,
  readingRetentionHandler,
];
