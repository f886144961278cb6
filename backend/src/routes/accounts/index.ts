import type { RouterFactory } from '../routerFactory';
import { createAuthRouter } from './auth';
import { createInvitationRouter } from './invitations';
import { createProfileRouter } from './profile';

export const accountRouters: RouterFactory[] = [
  createAuthRouter,
  createProfileRouter,
  createInvitationRouter,
];
