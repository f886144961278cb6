import { createAuthRouter } from './accounts/auth';
import { createInvitationRouter } from './accounts/invitations';
import { createMemberRouter } from './accounts/members';
import { createProfileRouter } from './accounts/profile';
import { createCameraProtocolRouter } from './cameras/cameraProtocol';
import { createMediaAuthRouter } from './cameras/mediaAuth';
import { createStreamRouter } from './cameras/streams';
import { createContactRouter } from './notifications/contacts';
import { createEventRouter } from './notifications/events';
import { createIncidentRouter } from './notifications/incidents';
import { createHealthRouter } from './operations/health';
import { createSmsReportRouter } from './operations/smsReports';
import type { RouterFactory } from './routerFactory';
import { createCommandRouter } from './systems/commands';
import { createDeviceRouter } from './systems/devices';
import { createReadingRouter } from './systems/readings';
import { createScheduleRouter } from './systems/schedules';
import { createSensorTestRouter } from './systems/sensorTest';
import { createStatusRouter } from './systems/status';
import { createSystemRouter } from './systems/systems';

/** Express tries routers in this order, so the most frequent requests come first. */
export const routerFactories: RouterFactory[] = [
  createStatusRouter,
  createCommandRouter,
  createDeviceRouter,
  createSensorTestRouter,
  createIncidentRouter,
  createEventRouter,
  createContactRouter,
  createAuthRouter,
  createProfileRouter,
  createInvitationRouter,
  createSystemRouter,
  createMemberRouter,
  createCameraProtocolRouter,
  createMediaAuthRouter,
  createStreamRouter,
  createReadingRouter,
  createScheduleRouter,
  createHealthRouter,
  createSmsReportRouter,
];
