import type {
  ClaimPanelRequest,
  ReplacePanelRequest,
  System,
  UpdateSystemRequest,
} from '@vakta/core';
import { baseApi } from './baseApi';
import type { MembershipKey } from './membersApi';

export const {
  useClaimPanelMutation,
  useUpdateSystemMutation,
  useTransferOwnershipMutation,
  useReplacePanelMutation,
  useDeleteSystemMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    claimPanel: build.mutation<System, ClaimPanelRequest>({
      query: (body) => ({ method: 'POST', url: '/systems', body }),
    }),
    updateSystem: build.mutation<System, UpdateSystemRequest & { systemId: string }>({
      query: ({ systemId, ...body }) => ({ url: `/systems/${systemId}`, method: 'PATCH', body }),
    }),
    transferOwnership: build.mutation<void, MembershipKey>({
      query: ({ systemId, id }) => ({
        method: 'POST',
        url: `/systems/${systemId}/transfer`,
        body: { membershipId: id },
      }),
    }),
    replacePanel: build.mutation<System, ReplacePanelRequest & { systemId: string }>({
      query: ({ systemId, ...body }) => ({
        method: 'PUT',
        url: `/systems/${systemId}/panel`,
        body,
      }),
    }),
    deleteSystem: build.mutation<void, string>({
      query: (systemId) => ({ method: 'DELETE', url: `/systems/${systemId}` }),
    }),
  }),
});
