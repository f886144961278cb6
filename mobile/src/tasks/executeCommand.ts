import { nanoid } from '@reduxjs/toolkit';
import type { FetchArgs } from '@reduxjs/toolkit/query';
import { COMMAND_TIMEOUT_SEC, type Command, type CommandRequest } from '@vakta/core';
import { isUnreachableError, toApiError, type ApiError } from '../api/apiError';
import { sendRequest, type ApiResult } from '../api/sendRequest';
import type { StoreContext } from '../appRuntime';
import { selectPollState } from '../store/connectionSlice';
import type { AppThunk } from '../store/createAppStore';
import { statusReceived } from '../store/systemsSlice';
import { fetchStatus } from '../store/systemThunks';
import { waitForTimeout } from './waitForTimeout';

const COMMAND_POLL_INTERVAL_MS = 1000;
const CONFIRMATION_TIMEOUT_MS = (COMMAND_TIMEOUT_SEC + 5) * 1000;
/** A later resend could execute a command that the user has given up on. */
const RESEND_WINDOW_MS = 3000;

function requestCommand(request: string | FetchArgs): AppThunk<Promise<ApiResult<Command>>> {
  return (dispatch, _getState, extra) => sendRequest(request, { dispatch, extra });
}

async function postCommand(
  { store }: StoreContext,
  systemId: string,
  request: CommandRequest,
  idempotencyKey: string,
): Promise<ApiResult<Command>> {
  const thunk = requestCommand({
    headers: { 'Idempotency-Key': idempotencyKey },
    ...(request.action === 'device_remove'
      ? { method: 'DELETE', url: `/systems/${systemId}/devices/${request.payload.deviceId}` }
      : { method: 'POST', url: `/systems/${systemId}/commands`, body: request }),
  });
  const resendDeadlineMs = Date.now() + RESEND_WINDOW_MS;
  const result = await store.dispatch(thunk);
  const shouldResend =
    result.error && isUnreachableError(result.error) && Date.now() < resendDeadlineMs;
  return shouldResend ? store.dispatch(thunk) : result;
}

/** Rereads the command after each status response, since its completion wakes the status poll. */
async function waitForCompletion(
  { store, startListening }: StoreContext,
  { id, systemId }: Command,
): Promise<ApiResult<Command>> {
  const deadlineMs = Date.now() + CONFIRMATION_TIMEOUT_MS;
  let statusArrival = new AbortController();
  const stopListening = startListening({
    actionCreator: statusReceived,
    effect: () => statusArrival.abort(),
  });
  try {
    for (;;) {
      // The last request starts after the deadline, also when the app was suspended meanwhile.
      const isLastAttempt = Date.now() >= deadlineMs;
      statusArrival = new AbortController();
      const result = await store.dispatch(requestCommand(`/systems/${systemId}/commands/${id}`));
      if (result.error ? !isUnreachableError(result.error) : result.data.status !== 'pending') {
        return result;
      }
      if (isLastAttempt) {
        return { error: { code: result.error ? 'command_unconfirmed' : 'command_timeout' } };
      }
      await waitForTimeout(COMMAND_POLL_INTERVAL_MS, statusArrival.signal);
    }
  } finally {
    stopListening();
  }
}

function getCommandError({ status, failureReason }: Command): ApiError {
  if (status === 'timeout') return { code: 'command_timeout' };
  if (failureReason === 'superseded') return { code: 'command_superseded' };
  return toApiError({ code: failureReason }, 'command_failed');
}

/** Resolves with `data` once the command is done and the stored status shows it. Never rejects. */
export async function executeCommand(
  context: StoreContext,
  systemId: string,
  request: CommandRequest,
  idempotencyKey = nanoid(),
): Promise<ApiResult<Command>> {
  const { getState, dispatch } = context.store;
  // An emergency is always attempted: the connection may have returned since the last poll.
  if (request.action !== 'emergency' && selectPollState(getState(), systemId) === 'failed') {
    return { error: { code: 'network_error' } };
  }
  let result = await postCommand(context, systemId, request, idempotencyKey);
  if (result.data?.status === 'pending') {
    result = await waitForCompletion(context, result.data);
    const statusTimeMs = getState().systems.statuses[systemId]?.updatedAtMs ?? 0;
    if (result.data?.completedAt && statusTimeMs < Date.parse(result.data.completedAt)) {
      await dispatch(fetchStatus(systemId));
    }
  }
  if (result.error || result.data.status === 'done') return result;
  return { error: getCommandError(result.data) };
}
