import type { ClaimPanelRequest, System } from '@vakta/core';
import { baseApi } from './baseApi';

export const { useClaimPanelMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    claimPanel: build.mutation<System, ClaimPanelRequest>({
      query: (body) => ({ method: 'POST', url: '/systems', body }),
    }),
  }),
});
