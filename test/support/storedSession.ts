import { SECURE_KEY_PREFIX } from '../../dev/app/fakeSecureStorage';

export const STORED_STATE_KEY = 'persist:vakta';
export const STORED_TOKEN_KEY = `${SECURE_KEY_PREFIX}sessionToken`;

/** The storage entries of a phone that is signed in and last showed `lastSystemId`. */
export function createStoredSession({ token, user }, lastSystemId = null) {
  const state = {
    session: JSON.stringify({ user }),
    preferences: JSON.stringify({ language: user.language }),
    systems: JSON.stringify({ list: null, statuses: {}, lastSystemId, serverTimeOffsetMs: 0 }),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  return [
    [STORED_TOKEN_KEY, token],
    [STORED_STATE_KEY, JSON.stringify(state)],
  ];
}
