import type { ScreenRegistry } from '../routeTypes';
import { RemindersScreen } from './RemindersScreen';

export type ReminderRoutes = {
  Reminders: { systemId: string };
};

export const REMINDER_SCREENS: ScreenRegistry<ReminderRoutes> = { Reminders: RemindersScreen };
