import { isTransientError } from '../api/apiError';
import { sendRequest, type ApiDependencies } from '../api/sendRequest';
import { createTokenStore } from '../api/tokenStore';
import type { AppThunk } from './createAppStore';
import { endSession } from './sessionThunks';

const UNREVOKED_TOKEN_KEY = 'unrevokedSessionToken';

/** Resolves with false if the session may still exist. */
async function revokeSession(extra: ApiDependencies): Promise<boolean> {
  const { error } = await sendRequest(
    { method: 'POST', url: '/auth/sign-out' },
    // A 401 for this token must not end the current session.
    { dispatch: (action) => action, extra },
  );
  return !error || !isTransientError(error);
}

/** Resolves with false if the backend is unreachable; `retrySignOut` then ends its session. */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, tokenStore }) => {
    const isRevoked = await revokeSession({ services, tokenStore });
    const token = await tokenStore.getToken().catch(() => null);
    if (!isRevoked && token) {
      await services.secureStorage
        .setItem(UNREVOKED_TOKEN_KEY, token)
        .catch(services.crashReporter.reportError);
    }
    await dispatch(endSession());
    return isRevoked;
  };
}

/** Until it succeeds, the backend pushes the signed-out user's alarms to this phone. */
export function retrySignOut(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    const tokenStore = createTokenStore(services.secureStorage, UNREVOKED_TOKEN_KEY);
    const token = await tokenStore.getToken().catch(() => null);
    if (token && (await revokeSession({ services, tokenStore }))) await tokenStore.clearToken();
  };
}
