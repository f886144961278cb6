import { skipToken } from '@reduxjs/toolkit/query';
import type { EventType } from '@vakta/core';
import { useMemo, useState } from 'react';
import { useGetNewestEventsQuery, useGetOlderEventsInfiniteQuery } from '../../api/historyApi';
import { useLiveRefetch, useSystemStatus } from '../../hooks';

/** The loaded events of `types`, newest first. Empty `types` selects every type. */
export function useHistory(types: readonly EventType[]) {
  const { system, recentEvents } = useSystemStatus();
  const query = { systemId: system.id, types };
  const newest = useGetNewestEventsQuery(query);
  useLiveRefetch(newest);

  const cursor = newest.currentData?.nextCursor;
  const [requestedCursor, setRequestedCursor] = useState<string>();
  const older = useGetOlderEventsInfiniteQuery(
    cursor && cursor === requestedCursor ? { ...query, cursor } : skipToken,
    { refetchOnFocus: false },
  );
  const newestEvents = newest.currentData?.items;
  const olderPages = older.currentData?.pages;

  const events = useMemo(
    () =>
      newestEvents
        ? newestEvents.concat(olderPages?.flatMap((page) => page.items) ?? [])
        : // The persisted status serves until the first page arrives, and without a connection.
          recentEvents.filter((event) => types.length === 0 || types.includes(event.type)),
    [newestEvents, olderPages, recentEvents, types],
  );

  function loadOlderEvents(): void {
    if (older.isUninitialized) setRequestedCursor(cursor);
    else if (older.isFetching) return;
    else if (!olderPages) older.refetch();
    else if (older.hasNextPage) older.fetchNextPage();
  }

  return {
    events,
    isLoading: (!newestEvents && newest.isFetching) || older.isFetching,
    newestError: newest.isError ? newest.error : undefined,
    olderError: older.isError ? older.error : undefined,
    loadNewestEvents: newest.refetch,
    loadOlderEvents,
  };
}
