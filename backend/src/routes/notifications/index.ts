import type { RouterFactory } from '../routerFactory';
import { createContactRouter } from './contacts';
import { createEventRouter } from './events';
import { createIncidentRouter } from './incidents';

export const notificationRouters: RouterFactory[] = [
  createIncidentRouter,
  createEventRouter,
  createContactRouter,
];
