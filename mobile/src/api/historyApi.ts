import type { EventType, ListResponse, SystemEvent } from '@vakta/core';
import { baseApi } from './baseApi';

type EventPage = ListResponse<SystemEvent>;

interface HistoryQuery {
  systemId: string;
  /** Empty selects every type. */
  types: readonly EventType[];
}

function createPageRequest({ systemId, types }: HistoryQuery, cursor?: string) {
  return {
    url: `/systems/${systemId}/events`,
    params: { type: types.join() || undefined, cursor },
  };
}

/** Prepends the newest page to the cached events, or replaces them if a gap lies between. */
function mergeNewestPage(cached: EventPage, page: EventPage): EventPage {
  const overlapIndex = cached.items.findIndex(({ id }) => id === page.items.at(-1)?.id);
  if (overlapIndex < 0) return page;
  const items = [...page.items, ...cached.items.slice(overlapIndex + 1)];
  return { items, nextCursor: cached.nextCursor };
}

// Two endpoints, so that a new event costs one request however many pages are loaded.
export const { useGetNewestEventsQuery, useGetOlderEventsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNewestEvents: build.query<EventPage, HistoryQuery>({
      query: (query) => createPageRequest(query),
      merge: mergeNewestPage,
    }),
    getOlderEvents: build.infiniteQuery<EventPage, HistoryQuery & { cursor: string }, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => createPageRequest(queryArg, pageParam || queryArg.cursor),
    }),
  }),
});
