import {
  claimPanelSchema,
  isOnline,
  parseInput,
  pushTokenSchema,
  signInSchema,
  signUpSchema,
  updateUserSchema,
  VaktaError,
} from '@vakta/core';
import { recordEvent } from './systemRecord';
import { getSystemSummary, getSystemView } from './views';

export function createAccountRoutes(store) {
  const { requireSession } = store;
  const findAccount = (email) => store.accounts.find(({ user }) => user.email === email);
  const getSessionUser = ({ user, pushToken }) => ({ ...user, pushToken });

  return {
    'GET /healthz': () => ({}),
    'POST /auth/sign-up': ({ body }) => {
      const fields = parseInput(signUpSchema, body);
      if (findAccount(fields.email)) throw new VaktaError('email_taken', 'email has an account');
      return store.addSession(store.addUser(fields));
    },
    'POST /auth/sign-in': ({ body }) => {
      const { email, password } = parseInput(signInSchema, body);
      const account = findAccount(email);
      if (account?.password === password) return store.addSession(account.user);
      throw new VaktaError('invalid_credentials', 'email or password is incorrect');
    },
    'POST /auth/sign-out': (request) => {
      store.sessionsByToken.delete(requireSession(request).token);
    },
    'GET /me': (request) => getSessionUser(requireSession(request)),
    'PATCH /me': (request) => {
      const session = requireSession(request);
      Object.assign(session.user, parseInput(updateUserSchema, request.body));
      return getSessionUser(session);
    },
    'PUT /me/push-token': (request) => {
      requireSession(request).pushToken = parseInput(pushTokenSchema, request.body).token;
    },
    'DELETE /me/push-token': (request) => {
      requireSession(request).pushToken = null;
    },
    'GET /invitations': (request) => {
      requireSession(request);
      return { items: [] };
    },
    'GET /systems': (request) => ({
      items: store.listMemberships(requireSession(request).user).map(getSystemSummary),
    }),
    'POST /systems': (request) => {
      const { user } = requireSession(request);
      const { panelSerial, ...fields } = parseInput(claimPanelSchema, request.body);
      const panel = store.panels.find(({ serial }) => serial === panelSerial);
      if (!panel) throw new VaktaError('panel_not_found', 'panelSerial matches no panel');
      if (panel.system) throw new VaktaError('panel_claimed', 'the panel belongs to a system');
      if (!isOnline(panel.lastSeen, Date.now())) {
        throw new VaktaError('panel_offline', 'the panel is offline');
      }

      const system = store.addSystem(
        panel,
        { ...fields, ownerId: user.id },
        { language: user.language },
      );
      recordEvent(system, {
        code: 'system_created',
        params: {},
        actor: { userId: user.id, name: user.name },
      });
      return getSystemView(store.addMembership(system, user, 'owner'));
    },
  };
}
