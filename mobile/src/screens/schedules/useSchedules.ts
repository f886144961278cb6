import { useListSchedulesQuery } from '../../api/schedulesApi';
import { useLiveRefetch, useSystemStatus } from '../../hooks';

/** The current system's schedules, which follow their runs and other members' changes. */
export function useSchedules() {
  const query = useListSchedulesQuery(useSystemStatus().system.id);
  useLiveRefetch(query);
  return { schedules: query.currentData, error: query.error, refetch: query.refetch };
}
