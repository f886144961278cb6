import type { Schedule } from '@vakta/core';
import type { ScreenRegistry } from '../routeTypes';
import { EditScheduleScreen } from './EditScheduleScreen';
import { SchedulesScreen } from './SchedulesScreen';

export type ScheduleRoutes = {
  Schedules: { systemId: string };
  /** Without `schedule`, the form creates one. */
  EditSchedule: { systemId: string; schedule?: Schedule };
};

export const SCHEDULE_SCREENS: ScreenRegistry<ScheduleRoutes> = {
  Schedules: SchedulesScreen,
  EditSchedule: EditScheduleScreen,
};
