import type {
  Invitation,
  InviteMemberRequest,
  ListResponse,
  Membership,
  UpdateMemberRequest,
} from '@vakta/core';
import { baseApi } from './baseApi';

export type MembershipKey = Pick<Membership, 'systemId' | 'id'>;

export const membersApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Members', 'Invitations'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listMembers: build.query<ListResponse<Membership>, string>({
        query: (systemId) => `/systems/${systemId}/members`,
        providesTags: ['Members'],
      }),
      inviteMember: build.mutation<Membership, InviteMemberRequest & { systemId: string }>({
        query: ({ systemId, ...body }) => ({
          method: 'POST',
          url: `/systems/${systemId}/members`,
          body,
        }),
        invalidatesTags: ['Members'],
      }),
      updateMember: build.mutation<Membership, UpdateMemberRequest & MembershipKey>({
        query: ({ systemId, id, ...body }) => ({
          method: 'PATCH',
          url: `/systems/${systemId}/members/${id}`,
          body,
        }),
        invalidatesTags: ['Members'],
      }),
      removeMember: build.mutation<void, MembershipKey>({
        query: ({ systemId, id }) => ({
          method: 'DELETE',
          url: `/systems/${systemId}/members/${id}`,
        }),
        invalidatesTags: ['Members'],
      }),
      listInvitations: build.query<ListResponse<Invitation>, void>({
        query: () => '/invitations',
        providesTags: ['Invitations'],
      }),
      answerInvitation: build.mutation<void, { id: string; answer: 'accept' | 'decline' }>({
        query: ({ id, answer }) => ({ method: 'POST', url: `/invitations/${id}/${answer}` }),
        invalidatesTags: ['Invitations'],
      }),
    }),
  });

export const {
  useListMembersQuery,
  useInviteMemberMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useListInvitationsQuery,
  useAnswerInvitationMutation,
} = membersApi;
