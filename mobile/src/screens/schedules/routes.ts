import type { ScreenRegistry } from '../routeTypes';

export type ScheduleRoutes = {
  Schedules: { systemId: string };
};

export const SCHEDULE_SCREENS: ScreenRegistry<ScheduleRoutes> = {};
