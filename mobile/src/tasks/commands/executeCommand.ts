import { nanoid } from '@reduxjs/toolkit';
import { COMMAND_TIMEOUT_SEC, type Command, type CommandRequest } from '@vakta/core';
import { isTransientError, toApiError, type ApiError } from '../../api/apiError';
import type { ApiResult } from '../../api/sendRequest';
import type { StoreContext } from '../../appRuntime';
import { selectPollState } from '../../store/slices/connectionSlice';
import { statusReceived } from '../../store/slices/systemsSlice';
import { fetchSystemStatus } from '../../store/systemThunks';
import { waitForTimeout } from '../waitForTimeout';
import { postCommand, requestCommand, type PostOptions } from './postCommand';

const COMMAND_POLL_INTERVAL_MS = 1000;
const CONFIRMATION_TIMEOUT_MS = (COMMAND_TIMEOUT_SEC + 5) * 1000;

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
      if (result.error ? !isTransientError(result.error) : result.data.status !== 'pending') {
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
  options: PostOptions = { idempotencyKey: nanoid() },
): Promise<ApiResult<Command>> {
  const { getState, dispatch } = context.store;
  // An emergency is always attempted: the connection may have returned since the last poll.
  if (request.action !== 'emergency' && selectPollState(getState(), systemId) === 'failed') {
    return { error: { code: 'network_error' } };
  }
  let result = await postCommand(context, systemId, request, options);
  if (result.data?.status === 'pending') {
    result = await waitForCompletion(context, result.data);
    const statusTimeMs = getState().systems.statuses[systemId]?.updatedAtMs ?? 0;
    if (result.data?.completedAt && statusTimeMs < Date.parse(result.data.completedAt)) {
      await dispatch(fetchSystemStatus(systemId));
    }
  }
  if (result.error || result.data.status === 'done') return result;
  return { error: getCommandError(result.data) };
}
