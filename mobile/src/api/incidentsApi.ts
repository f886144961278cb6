import type { Incident, PositionRequest, SystemEvent } from '@vakta/core';
import { baseApi } from './baseApi';

export interface IncidentKey {
  systemId: string;
  incidentId: string;
}

function getIncidentPath({ systemId, incidentId }: IncidentKey): string {
  return `/systems/${systemId}/incidents/${incidentId}`;
}

export const incidentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getIncident: build.query<Incident, IncidentKey>({ query: getIncidentPath }),
    acknowledgeIncident: build.mutation<SystemEvent, IncidentKey & { isResponding?: boolean }>({
      query: ({ systemId, incidentId, isResponding }) => ({
        method: 'POST',
        url: `/systems/${systemId}/events/${incidentId}/acknowledge`,
        body: { isResponding },
      }),
    }),
    resolveIncident: build.mutation<Incident, IncidentKey>({
      query: (key) => ({ method: 'POST', url: `${getIncidentPath(key)}/resolve` }),
    }),
    setIncidentPosition: build.mutation<void, IncidentKey & { position: PositionRequest }>({
      query: ({ position, ...key }) => ({
        method: 'PUT',
        url: `${getIncidentPath(key)}/position`,
        body: position,
      }),
    }),
    sendTestAlarm: build.mutation<void, string>({
      query: (systemId) => ({ method: 'POST', url: `/systems/${systemId}/test-alarm` }),
    }),
  }),
});

export const {
  useGetIncidentQuery,
  useAcknowledgeIncidentMutation,
  useResolveIncidentMutation,
  useSendTestAlarmMutation,
} = incidentsApi;
