import type { ScreenRegistry } from '../routeTypes';
import { SystemListScreen } from './SystemListScreen';

export type SystemRoutes = {
  SystemList: undefined;
  AddPanel: undefined;
};

export const SYSTEM_SCREENS: ScreenRegistry<SystemRoutes> = { SystemList: SystemListScreen };
