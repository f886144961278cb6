import type { ScreenRegistry } from '../routeTypes';

export type HealthRoutes = {
  HealthDetail: { systemId: string; metric: string };
};

export const HEALTH_SCREENS: ScreenRegistry<HealthRoutes> = {};
