import type { ScreenRegistry } from '../routeTypes';

export type IncidentRoutes = {
  Incident: { systemId: string; incidentId: string };
  Emergency: { systemId: string };
  Practice: { systemId: string };
};

export const INCIDENT_SCREENS: ScreenRegistry<IncidentRoutes> = {};
