import { createApi, type BaseQueryFn, type FetchArgs } from '@reduxjs/toolkit/query/react';
import type { ApiError } from './apiError';
import { sendRequest } from './sendRequest';

const baseQuery: BaseQueryFn<string | FetchArgs, unknown, ApiError> = sendRequest;

/** Each feature adds its tags with `enhanceEndpoints` and its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  // By default, invalidation waits for every pending request.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
