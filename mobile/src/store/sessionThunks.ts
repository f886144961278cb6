import type { SessionResponse, User } from '@vakta/core';
import { baseApi } from '../api/baseApi';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from './createAppStore';
import { selectUser, signedIn, signedOut, userUpdated } from './slices/sessionSlice';

/** Stores the token and switches navigation to the signed-in screens. */
export function startSession({ token, user }: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.setToken(token);
    dispatch(signedIn(user));
  };
}

/** Deletes the user's token, state and notifications from this phone. Sends no request. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, services }) => {
    const tokenRemoval = tokenStore.clearToken();
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await Promise.all([tokenRemoval, services.push.dismissAllNotifications()]).catch(
      services.crashReporter.reportError,
    );
  };
}

export function fetchUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const userAtRequest = selectUser(getState());
    const { data } = await sendRequest<User>('/me', { dispatch, extra });
    // A profile change that was saved during the request is newer than this response.
    if (data && selectUser(getState()) === userAtRequest) dispatch(userUpdated(data));
  };
}
