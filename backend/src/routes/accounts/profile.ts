import { parseInput, pushTokenSchema, updateUserSchema } from '@vakta/core';
import { Router } from 'express';
import { runInTransaction } from '../../db/transaction';
import { requireSession } from '../../middleware/authorization';
import { clearPushToken, setPushToken } from '../../models/accounts/sessions';
import { updateAccount } from '../../models/accounts/users';
import { getSessionUser } from '../../services/accounts/sessions';
import { API_PATH, type RouterFactory } from '../routerFactory';

const PROFILE_PATH = `${API_PATH}/me`;

export const createProfileRouter: RouterFactory = (context) =>
  Router()
    .get(PROFILE_PATH, async (request, response) => {
      const { sessionId } = await requireSession(context, request);
      response.json(await getSessionUser(context.pool, sessionId));
    })
    .patch(PROFILE_PATH, async (request, response) => {
      const { userId, sessionId } = await requireSession(context, request);
      await updateAccount(context.pool, userId, parseInput(updateUserSchema, request.body));
      response.json(await getSessionUser(context.pool, sessionId));
    })
    .put(`${PROFILE_PATH}/push-token`, async (request, response) => {
      const { sessionId } = await requireSession(context, request);
      const input = parseInput(pushTokenSchema, request.body);
      await runInTransaction(context.pool, (transaction) =>
        setPushToken(transaction, sessionId, input),
      );
      response.status(204).end();
    })
    .delete(`${PROFILE_PATH}/push-token`, async (request, response) => {
      const { sessionId } = await requireSession(context, request);
      await clearPushToken(context.pool, sessionId);
      response.status(204).end();
    });
