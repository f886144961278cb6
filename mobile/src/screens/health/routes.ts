import type { ReadingMetric } from '@vakta/core';
import type { ScreenRegistry } from '../routeTypes';
import { HealthDetailScreen } from './HealthDetailScreen';

export type HealthRoutes = {
  HealthDetail: { systemId: string; metric: ReadingMetric };
};

export const HEALTH_SCREENS: ScreenRegistry<HealthRoutes> = { HealthDetail: HealthDetailScreen };
