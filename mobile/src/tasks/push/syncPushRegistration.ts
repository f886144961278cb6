import type { PushTokenRequest } from '@vakta/core';
import { isTransientError } from '../../api/apiError';
import { sendRequest, type ApiResult } from '../../api/sendRequest';
import type { AppRuntime } from '../../appRuntime';
import type { AppThunk } from '../../store/createAppStore';
import { pushStatusChanged, selectPushStatus, type PushStatus } from '../../store/slices/pushSlice';
import { selectUser } from '../../store/slices/sessionSlice';
import { toastShown } from '../../store/slices/toastSlice';

function sendTokenRequest(
  method: 'PUT' | 'DELETE',
  body?: PushTokenRequest,
): AppThunk<Promise<ApiResult<unknown>>> {
  return (dispatch, _getState, extra) =>
    sendRequest({ url: '/me/push-token', method, body }, { dispatch, extra });
}

async function registerToken(
  { store, services }: AppRuntime,
  rotatedToken?: PushTokenRequest,
): Promise<PushStatus> {
  const permission = await services.push.getPermission();
  if (permission !== 'granted') return permission === 'denied' ? 'blocked' : 'needs_permission';
  const token = rotatedToken ?? (await services.push.getToken());
  const { error } = await store.dispatch(sendTokenRequest('PUT', token));
  if (!error) return 'on';
  // The backend keeps an earlier registration while this phone cannot reach it.
  const isStillRegistered =
    !rotatedToken && isTransientError(error) && selectPushStatus(store.getState()) === 'on';
  return isStillRegistered ? 'on' : 'failed';
}

async function unregisterToken({ store }: AppRuntime): Promise<PushStatus> {
  if (selectPushStatus(store.getState()) === 'off') return 'off';
  const { error } = await store.dispatch(sendTokenRequest('DELETE'));
  if (!error) return 'off';
  store.dispatch(toastShown({ error }));
  // The deletion may or may not have been executed; the next synchronization registers again.
  return 'failed';
}

/** Makes the backend's registration match the user's choice and stores the outcome. Never rejects. */
export async function syncPushRegistration(
  runtime: AppRuntime,
  rotatedToken?: PushTokenRequest,
): Promise<void> {
  const { getState, dispatch } = runtime.store;
  const userId = selectUser(getState())?.id;
  const { isEnabled } = getState().push;
  if (!userId) return;
  const status = await (
    isEnabled ? registerToken(runtime, rotatedToken) : unregisterToken(runtime)
  ).catch((): PushStatus => 'failed');
  const isCurrent =
    selectUser(getState())?.id === userId && getState().push.isEnabled === isEnabled;
  if (isCurrent) dispatch(pushStatusChanged(status));
}
