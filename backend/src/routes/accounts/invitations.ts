import { Router } from 'express';
import { requireSession } from '../../middleware/authorization';
import { listInvitations } from '../../models/accounts/invitations';
import { API_PATH, type RouterFactory } from '../routerFactory';

const INVITATIONS_PATH = `${API_PATH}/invitations`;

export const createInvitationRouter: RouterFactory = (context) =>
  Router().get(INVITATIONS_PATH, async (request, response) => {
    const { userId } = await requireSession(context, request);
    const now = new Date(context.clock.now());
    response.json({ items: await listInvitations(context.pool, userId, now) });
  });
