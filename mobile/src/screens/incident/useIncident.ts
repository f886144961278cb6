import type { IncidentSummary } from '@vakta/core';
import { useGetIncidentQuery } from '../../api/incidentApi';
import { useSystemStatus } from '../../hooks';

/** `summary` comes from the status where possible, so it needs no request and works offline. */
export function useIncident(incidentId: string) {
  const { system, version, activeIncidents, unacknowledgedIncidents } = useSystemStatus();
  const { data, error, refetch } = useGetIncidentQuery({
    systemId: system.id,
    incidentId,
    version,
  });
  // `data` keeps the previous argument's result until the new one arrives.
  const incident = data?.id === incidentId ? data : undefined;
  const summary: IncidentSummary | undefined =
    [...activeIncidents, ...unacknowledgedIncidents].find(({ id }) => id === incidentId) ??
    incident;
  return { summary, incident, error, refetch };
}
