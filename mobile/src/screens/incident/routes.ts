import { EmergencyScreen } from '../emergency/EmergencyScreen';
import { PracticeScreen } from '../emergency/PracticeScreen';
import type { ScreenRegistry } from '../routeTypes';
import { IncidentScreen } from './IncidentScreen';

export type IncidentRoutes = {
  Incident: { systemId: string; incidentId: string };
  /** Sends an emergency when it opens. */
  Emergency: { systemId: string };
  Practice: { systemId: string };
};

export const INCIDENT_SCREENS: ScreenRegistry<IncidentRoutes> = {
  Incident: IncidentScreen,
  Emergency: EmergencyScreen,
  Practice: PracticeScreen,
};
