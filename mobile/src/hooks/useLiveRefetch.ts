import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { isTransientError, toApiError } from '../api/apiError';
import { selectStatus } from '../store/slices/systemsSlice';
import { useAppSelector } from './useAppStore';
import { useRetryTimer } from './useRetryTimer';
import { useSystemStatus } from './useSystemStatus';

interface Query {
  isUninitialized: boolean;
  isFetching: boolean;
  error?: unknown;
  refetch: () => unknown;
}

/**
 * Refetches `query` after each write to the screen's system and after a transient failure, while
 * the screen is focused.
 * RTK Query ignores a refetch during a request, so that one waits for the response.
 */
export function useLiveRefetch({ isUninitialized, isFetching, error, refetch }: Query): void {
  const systemId = useSystemStatus().system.id;
  const version = useAppSelector((state) => selectStatus(state, systemId)?.version);
  const canRefetch = useIsFocused() && !isUninitialized && !isFetching;
  const requestedVersion = useRef(version);
  useRetryTimer(canRefetch && !!error && isTransientError(toApiError(error)), refetch);

  useEffect(() => {
    if (!canRefetch || requestedVersion.current === version) return;
    requestedVersion.current = version;
    refetch();
  }, [canRefetch, version, refetch]);
}
