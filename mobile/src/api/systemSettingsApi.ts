import type { System, UpdateSystemRequest } from '@vakta/core';
import { baseApi } from './baseApi';

export const { useUpdateSystemMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateSystem: build.mutation<System, UpdateSystemRequest & { systemId: string }>({
      query: ({ systemId, ...body }) => ({ url: `/systems/${systemId}`, method: 'PATCH', body }),
    }),
  }),
});
