import type { ReadingHistory, ReadingQuery } from '@vakta/core';
import { baseApi } from './baseApi';

export const { useGetReadingHistoryQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReadingHistory: build.query<ReadingHistory, ReadingQuery & { systemId: string }>({
      query: ({ systemId, ...params }) => ({ url: `/systems/${systemId}/readings`, params }),
    }),
  }),
});
