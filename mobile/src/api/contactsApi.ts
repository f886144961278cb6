import type { AlarmContact, ContactRequest, ListResponse } from '@vakta/core';
import { baseApi } from './baseApi';

export const { useListContactsQuery, useSaveContactsMutation, useTestContactMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['Contacts'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listContacts: build.query<ListResponse<AlarmContact>, string>({
        query: (systemId) => `/systems/${systemId}/contacts`,
        providesTags: ['Contacts'],
      }),
      saveContacts: build.mutation<unknown, { systemId: string; items: ContactRequest[] }>({
        query: ({ systemId, ...body }) => ({
          url: `/systems/${systemId}/contacts`,
          method: 'PUT',
          body,
        }),
        invalidatesTags: ['Contacts'],
      }),
      testContact: build.mutation<unknown, AlarmContact>({
        query: ({ systemId, id }) => ({
          url: `/systems/${systemId}/contacts/${id}/test`,
          method: 'POST',
        }),
      }),
    }),
  });
