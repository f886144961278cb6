import {
  changePasswordSchema,
  parseInput,
  pushTokenSchema,
  updateUserSchema,
  verificationConfirmSchema,
  verificationRequestSchema,
} from '@vakta/core';
import { Router } from 'express';
import { requireSession } from '../../middleware/authorization';
import { createIpRateLimiter } from '../../middleware/ipRateLimiter';
import { clearPushToken } from '../../models/accounts/sessions';
import { updateAccount } from '../../models/accounts/users';
import { changePassword } from '../../services/accounts/changePassword';
import { deleteAccount } from '../../services/accounts/deleteAccount';
import { getSessionUser, registerPushToken } from '../../services/accounts/sessions';
import { confirmVerification, requestVerification } from '../../services/accounts/verification';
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
    .delete(PROFILE_PATH, async (request, response) => {
      await deleteAccount(context, await requireSession(context, request));
      response.status(204).end();
    })
    .put(`${PROFILE_PATH}/password`, async (request, response) => {
      const session = await requireSession(context, request);
      const input = parseInput(changePasswordSchema, request.body);
      response.json(await changePassword(context, session, input));
    })
    .post(
      `${PROFILE_PATH}/verifications`,
      createIpRateLimiter(context, 'codeRequestsPerIp'),
      async (request, response) => {
        const session = await requireSession(context, request);
        const input = parseInput(verificationRequestSchema, request.body);
        await requestVerification(context, session, input);
        response.status(202).end();
      },
    )
    .post(`${PROFILE_PATH}/verifications/confirm`, async (request, response) => {
      const session = await requireSession(context, request);
      const input = parseInput(verificationConfirmSchema, request.body);
      response.json(await confirmVerification(context, session, input));
    })
    .put(`${PROFILE_PATH}/push-token`, async (request, response) => {
      const { sessionId } = await requireSession(context, request);
      await registerPushToken(context, sessionId, parseInput(pushTokenSchema, request.body));
      response.status(204).end();
    })
    .delete(`${PROFILE_PATH}/push-token`, async (request, response) => {
      const { sessionId } = await requireSession(context, request);
      await clearPushToken(context.pool, sessionId);
      response.status(204).end();
    });
