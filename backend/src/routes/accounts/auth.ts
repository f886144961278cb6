import {
  parseInput,
  passwordResetConfirmSchema,
  passwordResetRequestSchema,
  signInSchema,
  signUpSchema,
  smsRequestSchema,
  smsVerifySchema,
} from '@vakta/core';
import { Router } from 'express';
import { requireSession } from '../../middleware/authorization';
import { createIpRateLimiter } from '../../middleware/ipRateLimiter';
import { deleteSession, deleteUserSessions } from '../../models/accounts/sessions';
import { signInWithEmail, signUpWithEmail } from '../../services/accounts/emailSignIn';
import { confirmPasswordReset, requestPasswordReset } from '../../services/accounts/passwordReset';
import { requestSignInCode, signInWithCode } from '../../services/accounts/smsSignIn';
import { API_PATH, type RouterFactory } from '../routerFactory';

const AUTH_PATH = `${API_PATH}/auth`;

export const createAuthRouter: RouterFactory = (context) => {
  const limitSignUps = createIpRateLimiter(context, 'signUpsPerIp');
  const limitPasswordAttempts = createIpRateLimiter(context, 'passwordAttemptsPerIp');
  const limitCodeRequests = createIpRateLimiter(context, 'codeRequestsPerIp');
  const limitCodeAttempts = createIpRateLimiter(context, 'codeAttemptsPerIp');

  return Router()
    .post(`${AUTH_PATH}/sign-up`, limitSignUps, async (request, response) => {
      response.json(await signUpWithEmail(context, parseInput(signUpSchema, request.body)));
    })
    .post(`${AUTH_PATH}/sign-in`, limitPasswordAttempts, async (request, response) => {
      response.json(await signInWithEmail(context, parseInput(signInSchema, request.body)));
    })
    .post(`${AUTH_PATH}/sms/request`, limitCodeRequests, async (request, response) => {
      await requestSignInCode(context, parseInput(smsRequestSchema, request.body));
      response.status(202).end();
    })
    .post(`${AUTH_PATH}/sms/verify`, limitCodeAttempts, async (request, response) => {
      response.json(await signInWithCode(context, parseInput(smsVerifySchema, request.body)));
    })
    .post(`${AUTH_PATH}/password-reset/request`, limitCodeRequests, async (request, response) => {
      await requestPasswordReset(context, parseInput(passwordResetRequestSchema, request.body));
      response.status(202).end();
    })
    .post(`${AUTH_PATH}/password-reset/confirm`, limitCodeAttempts, async (request, response) => {
      const input = parseInput(passwordResetConfirmSchema, request.body);
      response.json(await confirmPasswordReset(context, input));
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
