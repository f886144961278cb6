import { Router } from 'express';
import { requireSession } from '../../middleware/authorization';
import { listInvitations } from '../../models/accounts/invitations';
import { acceptInvitation, declineInvitation } from '../../services/members/answerInvitation';
import { getIdParameter } from '../pathParameters';
import { API_PATH, type RouterFactory } from '../routerFactory';

const INVITATIONS_PATH = `${API_PATH}/invitations`;

export const createInvitationRouter: RouterFactory = (context) =>
  Router()
    .get(INVITATIONS_PATH, async (request, response) => {
      const { userId } = await requireSession(context, request);
      const now = new Date(context.clock.now());
      response.json({ items: await listInvitations(context.pool, userId, now) });
    })
    .post(`${INVITATIONS_PATH}/:invitationId/accept`, async (request, response) => {
      const session = await requireSession(context, request);
      await acceptInvitation(context, session, getIdParameter(request, 'invitationId'));
      response.status(204).end();
    })
    .post(`${INVITATIONS_PATH}/:invitationId/decline`, async (request, response) => {
      const session = await requireSession(context, request);
      await declineInvitation(context, session, getIdParameter(request, 'invitationId'));
      response.status(204).end();
    });
