import { createAction } from '@reduxjs/toolkit';
import type { FetchArgs } from '@reduxjs/toolkit/query';
import type { Command, CommandRequest } from '@vakta/core';
import { isTransientError } from '../../api/apiError';
import { REQUEST_TIMEOUT_MS, sendRequest, type ApiResult } from '../../api/sendRequest';
import type { StoreContext } from '../../appRuntime';
import type { AppThunk } from '../../store/createAppStore';
import { waitForTimeout } from '../waitForTimeout';

/** A request on a network that the phone has just left hangs for much of an entry delay. */
const URGENT_RESEND_INTERVAL_MS = 3000;
const MAX_FAILURE_COUNT = 2;

const disarmRequested = createAction<string>('commands/disarmRequested');

export interface PostOptions {
  idempotencyKey: string;
  /** Aborts the requests that the backend has not answered yet. */
  signal?: AbortSignal;
}

export function requestCommand(
  request: string | FetchArgs,
  signal?: AbortSignal,
): AppThunk<Promise<ApiResult<Command>>> {
  return (dispatch, _getState, extra) => sendRequest(request, { dispatch, extra, signal });
}

function getEndpoint(systemId: string, request: CommandRequest): FetchArgs {
  return request.action === 'device_remove'
    ? { method: 'DELETE', url: `/systems/${systemId}/devices/${request.payload.deviceId}` }
    : { method: 'POST', url: `/systems/${systemId}/commands`, body: request };
}

/**
 * Resolves with the backend's first answer. All attempts share `idempotencyKey` and one timeout,
 * and none outlives the call, so nothing is sent after the user has seen the outcome.
 */
export async function postCommand(
  { store, startListening }: StoreContext,
  systemId: string,
  request: CommandRequest,
  { idempotencyKey, signal }: PostOptions,
): Promise<ApiResult<Command>> {
  const { action } = request;
  const isUrgent = action === 'disarm' || action === 'emergency';
  const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
  const controller = new AbortController();
  const abortAttempts = () => controller.abort();
  const sendAttempt = requestCommand(
    { ...getEndpoint(systemId, request), headers: { 'Idempotency-Key': idempotencyKey } },
    controller.signal,
  );

  // An arm request that reached the backend after a later disarm would undo it.
  if (action === 'disarm') store.dispatch(disarmRequested(systemId));
  let isSuperseded = false;
  const stopListening = startListening({
    actionCreator: disarmRequested,
    effect({ payload }) {
      isSuperseded ||= payload === systemId && (action === 'arm' || action === 'bypass');
      if (isSuperseded) abortAttempts();
    },
  });
  signal?.addEventListener('abort', abortAttempts);

  try {
    let attempts: Promise<ApiResult<Command>>[] = [];
    let failureCount = 0;
    do {
      attempts.push(store.dispatch(sendAttempt));
      const waitMs = Math.min(
        deadlineMs - Date.now(),
        isUrgent ? URGENT_RESEND_INTERVAL_MS : REQUEST_TIMEOUT_MS,
      );
      const result = await Promise.race([...attempts, waitForTimeout(waitMs, controller.signal)]);
      if (!result) continue;
      if (!result.error || !isTransientError(result.error)) return result;
      attempts = [];
      failureCount++;
    } while (
      failureCount < MAX_FAILURE_COUNT &&
      !controller.signal.aborted &&
      Date.now() < deadlineMs
    );
    return { error: { code: isSuperseded ? 'command_superseded' : 'command_unconfirmed' } };
  } finally {
    abortAttempts();
    stopListening();
    signal?.removeEventListener('abort', abortAttempts);
  }
}
