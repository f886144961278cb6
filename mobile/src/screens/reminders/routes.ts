import type { ScreenRegistry } from '../routeTypes';

export type ReminderRoutes = {
  Reminders: { systemId: string };
};

export const REMINDER_SCREENS: ScreenRegistry<ReminderRoutes> = {};
