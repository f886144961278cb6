import type { IncidentSummary } from '@vakta/core';
import { useGetIncidentQuery } from '../../api/incidentsApi';
import { useLiveRefetch, useSystemStatus } from '../../hooks';

/** `summary` comes from the status where possible, so it needs no request and works offline. */
export function useIncident(incidentId: string) {
  const { system, activeIncidents, unacknowledgedIncidents } = useSystemStatus();
  const query = useGetIncidentQuery({ systemId: system.id, incidentId });
  useLiveRefetch(query);
  const { currentData: incident, error, refetch } = query;
  const summary: IncidentSummary | undefined =
    [...activeIncidents, ...unacknowledgedIncidents].find(({ id }) => id === incidentId) ??
    incident;
  return { summary, incident, error, refetch };
}
