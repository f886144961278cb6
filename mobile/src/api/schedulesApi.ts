import type { ListResponse, Schedule, ScheduleRequest } from '@vakta/core';
import { baseApi } from './baseApi';

const getSchedulesPath = (systemId: string) => `/systems/${systemId}/schedules`;
const getSchedulePath = ({ systemId, id }: Schedule) => `${getSchedulesPath(systemId)}/${id}`;

export const {
  useListSchedulesQuery,
  useSaveScheduleMutation,
  useDeleteScheduleMutation,
  useSetRunSkippedMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Schedules'] }).injectEndpoints({
  endpoints: (build) => ({
    listSchedules: build.query<Schedule[], string>({
      query: getSchedulesPath,
      transformResponse: ({ items }: ListResponse<Schedule>) => items,
      providesTags: ['Schedules'],
    }),
    saveSchedule: build.mutation<
      Schedule,
      { systemId: string; schedule?: Schedule; body: ScheduleRequest }
    >({
      query: ({ systemId, schedule, body }) =>
        schedule
          ? { url: getSchedulePath(schedule), method: 'PATCH', body }
          : { url: getSchedulesPath(systemId), method: 'POST', body },
      invalidatesTags: ['Schedules'],
    }),
    deleteSchedule: build.mutation<void, Schedule>({
      query: (schedule) => ({ url: getSchedulePath(schedule), method: 'DELETE' }),
      invalidatesTags: ['Schedules'],
    }),
    setRunSkipped: build.mutation<
      Schedule,
      { schedule: Schedule; runAt: string; isSkipped: boolean }
    >({
      query: ({ schedule, runAt, isSkipped }) => ({
        url: `${getSchedulePath(schedule)}/skip`,
        ...(isSkipped ? { method: 'PUT', body: { runAt } } : { method: 'DELETE' }),
      }),
      invalidatesTags: ['Schedules'],
    }),
  }),
});
