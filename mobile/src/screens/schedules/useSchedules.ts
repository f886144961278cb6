import { useListSchedulesQuery } from '../../api/schedulesApi';
import { useSystemStatus } from '../../hooks';

/** The current system's schedules, which follow other members' changes. */
export function useSchedules() {
  const { system, recentEvents } = useSystemStatus();
  const { data, error, refetch } = useListSchedulesQuery({
    systemId: system.id,
    latestEventId: recentEvents[0]?.id,
  });
  // `data` is the last result for any argument, which may be another system's.
  return { schedules: data?.filter(({ systemId }) => systemId === system.id), error, refetch };
}
