import { createAction, type Dispatch } from '@reduxjs/toolkit';
import { fetchBaseQuery, type BaseQueryApi, type FetchArgs } from '@reduxjs/toolkit/query';
import { HTTP_STATUS_BY_CODE, type ErrorResponse } from '@vakta/core';
import type { PlatformServices } from '../platform/platformServices';
import { toApiError, type ApiError } from './apiError';
import type { TokenStore } from './tokenStore';

export const REQUEST_TIMEOUT_MS = 12_000;

/** The extra argument of every thunk. */
export interface ApiDependencies {
  services: PlatformServices;
  tokenStore: TokenStore;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

interface RequestContext {
  dispatch: Dispatch;
  extra: unknown;
  signal?: AbortSignal;
}

export const sessionRejected = createAction('api/sessionRejected');
export const requestForbidden = createAction<ApiError>('api/requestForbidden');

/** Sends an authenticated request to a path under `/api/v1`. Never rejects. */
export async function sendRequest<Data = unknown>(
  request: string | FetchArgs,
  { dispatch, extra, signal = new AbortController().signal }: RequestContext,
): Promise<ApiResult<Data>> {
  const { services, tokenStore } = extra as ApiDependencies;
  // Unreadable secure storage is not a sign-out, so no request goes out without its token.
  const token = await tokenStore.getToken().catch(() => undefined);
  if (token === undefined) return { error: { code: 'network_error' } };
  // `fetchBaseQuery` would call `AbortSignal.abort`, which React Native lacks.
  if (signal.aborted) return { error: { code: 'network_error' } };

  const { data, error, meta } = await fetchBaseQuery({
    baseUrl: `${services.apiUrl}/api/v1`,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders(headers) {
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  })(request, { signal } as BaseQueryApi, {});

  // A response to an earlier session must neither end nor fill the current one.
  if (token !== (await tokenStore.getToken())) return { error: { code: 'invalid_session' } };
  const isBodyOptional = meta?.request.method !== 'GET' && meta?.response?.status !== 200;
  if (!error && (data || isBodyOptional)) return { data: data as Data };
  // Includes responses that are not the backend's JSON, such as a captive portal's page.
  if (typeof error?.status !== 'number') return { error: { code: 'network_error' } };

  const apiError = toApiError(
    (error.data as Partial<ErrorResponse> | null)?.error,
    error.status > HTTP_STATUS_BY_CODE.internal_error ? 'service_unavailable' : 'internal_error',
  );
  if (
    error.status === HTTP_STATUS_BY_CODE.invalid_session &&
    apiError.code !== 'invalid_credentials'
  ) {
    dispatch(sessionRejected());
  }
  if (error.status === HTTP_STATUS_BY_CODE.forbidden) dispatch(requestForbidden(apiError));
  return { error: apiError };
}
