import { parseInput, signInSchema, signUpSchema } from '@vakta/core';
import { Router } from 'express';
import { requireSession } from '../../middleware/authorization';
import { createIpRateLimiter } from '../../middleware/ipRateLimiter';
import { deleteSession, deleteUserSessions } from '../../models/accounts/sessions';
import { signInWithEmail, signUpWithEmail } from '../../services/accounts/emailSignIn';
import { API_PATH, type RouterFactory } from '../routerFactory';

const AUTH_PATH = `${API_PATH}/auth`;

export const createAuthRouter: RouterFactory = (context) => {
  const limitSignUps = createIpRateLimiter(context, 'signUpsPerIp');
  const limitPasswordAttempts = createIpRateLimiter(context, 'passwordAttemptsPerIp');

  return Router()
    .post(`${AUTH_PATH}/sign-up`, limitSignUps, async (request, response) => {
      response.json(await signUpWithEmail(context, parseInput(signUpSchema, request.body)));
    })
    .post(`${AUTH_PATH}/sign-in`, limitPasswordAttempts, async (request, response) => {
      response.json(await signInWithEmail(context, parseInput(signInSchema, request.body)));
    })
    .post(`${AUTH_PATH}/sign-out`, async (request, response) => {
      const { sessionId } = await requireSession(context, request);
      await deleteSession(context.pool, sessionId);
      response.status(204).end();
    })
    .post(`${AUTH_PATH}/sign-out-others`, async (request, response) => {
      const { userId, sessionId } = await requireSession(context, request);
      await deleteUserSessions(context.pool, userId, sessionId);
      response.status(204).end();
    });
};
