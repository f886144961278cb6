import type { RouterFactory } from '../routerFactory';
import { createAuthRouter } from './auth';
import { createInvitationRouter } from './invitations';
import { createMemberRouter } from './members';
import { createProfileRouter } from './profile';
import { createSystemRouter } from './systems';

export const accountRouters: RouterFactory[] = [
  createAuthRouter,
  createProfileRouter,
  createInvitationRouter,
  createSystemRouter,
  createMemberRouter,
];
