import type { ListResponse, SystemStatus, SystemSummary } from '@vakta/core';
import { REQUEST_TIMEOUT_MS, sendRequest, type ApiResult } from '../api/sendRequest';
import type { AppThunk } from './createAppStore';
import { statusReceived, systemListReceived, systemRemoved } from './slices/systemsSlice';

interface StatusRequestOptions {
  /** Makes the request a long poll. */
  afterVersion?: number;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Fetches and stores a system's status. A 404 removes the system. */
export function fetchSystemStatus(
  systemId: string,
  { afterVersion, signal, timeoutMs = REQUEST_TIMEOUT_MS }: StatusRequestOptions = {},
): AppThunk<Promise<ApiResult<SystemStatus>>> {
  return async (dispatch, getState, extra) => {
    const entryAtRequest = getState().systems.statuses[systemId];
    const result = await sendRequest<SystemStatus>(
      { url: `/systems/${systemId}/status`, params: { afterVersion }, timeout: timeoutMs },
      { dispatch, extra, signal },
    );
    if (result.error) {
      if (result.error.code === 'not_found') dispatch(systemRemoved(systemId));
      return result;
    }
    // Only overlapping requests are compared, because a database restore lowers `version`.
    const entry = getState().systems.statuses[systemId];
    const { version, serverTime } = result.data;
    const isOutOfOrder =
      entry !== entryAtRequest &&
      (!entry ||
        (version - entry.status.version || Date.parse(serverTime) - entry.updatedAtMs) < 0);
    if (!isOutOfOrder) dispatch(statusReceived(result.data));
    return result;
  };
}

/** Fetches and stores the user's systems, and removes cached ones that are no longer listed. */
export function fetchSystems(
  signal?: AbortSignal,
): AppThunk<Promise<ApiResult<ListResponse<SystemSummary>>>> {
  return async (dispatch, getState, extra) => {
    const cachedSystemIds = Object.keys(getState().systems.statuses);
    const requestNumber = ++extra.systemListRequests.sentCount;
    const result = await sendRequest<ListResponse<SystemSummary>>('/systems', {
      dispatch,
      extra,
      signal,
    });
    if (result.error || requestNumber < extra.systemListRequests.lastStoredNumber) return result;
    extra.systemListRequests.lastStoredNumber = requestNumber;
    const { items } = result.data;
    for (const systemId of cachedSystemIds) {
      if (!items.some(({ id }) => id === systemId)) dispatch(systemRemoved(systemId));
    }
    dispatch(systemListReceived(items));
    return result;
  };
}
