import { randomUUID } from 'node:crypto';
import { assertPermission, normalizeSerial, VaktaError } from '@vakta/core';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { createPanel } from './panel';
import { createSystemRecord, getCurrentTime } from './systemRecord';

/** The in-memory server's accounts, panels and systems. */
export function createStore() {
  const accounts = [];
  const sessionsByToken = new Map();
  const panels = [];
  const systems = [];

  const listMemberships = (user) =>
    systems
      .flatMap(({ memberships }) => memberships)
      .filter((membership) => membership.user === user);

  function requireSession({ headers }) {
    const session = sessionsByToken.get(headers.get('Authorization')?.replace(/^Bearer /, ''));
    if (!session) throw new VaktaError('invalid_session', 'bearer token is missing or invalid');
    return session;
  }

  return {
    accounts,
    sessionsByToken,
    panels,
    listMemberships,
    requireSession,

    requirePermission(request, permission) {
      const membership = listMemberships(requireSession(request).user).find(
        ({ system }) => system.fields.id === request.params.systemId,
      );
      if (!membership) throw new VaktaError('not_found', 'systemId matches no system of this user');
      assertPermission(membership.role, permission);
      return membership;
    },

    addUser({ password = TEST_PASSWORD, ...fields } = {}) {
      const user = {
        id: randomUUID(),
        name: 'Anna',
        email: `user-${accounts.length + 1}@example.com`,
        isEmailVerified: false,
        phone: null,
        hasPassword: true,
        language: 'en',
        createdAt: getCurrentTime(),
        ...fields,
      };
      accounts.push({ user, password });
      return user;
    },

    addSession(user) {
      const token = randomUUID();
      sessionsByToken.set(token, { token, user, pushToken: null });
      return { token, user: { ...user, pushToken: null } };
    },

    addPanel() {
      panels.push(createPanel(normalizeSerial(randomUUID().slice(-17))));
      return panels.at(-1);
    },

    addSystem(panel, fields, stateFields) {
      const system = Object.assign(createSystemRecord(fields, stateFields), { panel });
      systems.push(system);
      panel.system = system;
      panel.emitStatus();
      return system;
    },

    addMembership(system, user, role) {
      system.memberships.push({ id: randomUUID(), system, user, role, expiresAt: null });
      return system.memberships.at(-1);
    },
  };
}
