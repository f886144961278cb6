import type { ScreenRegistry } from '../routeTypes';
import { AddPanelScreen } from './AddPanelScreen';
import { SystemListScreen } from './SystemListScreen';

export type SystemRoutes = {
  SystemList: undefined;
  AddPanel: undefined;
};

export const SYSTEM_SCREENS: ScreenRegistry<SystemRoutes> = {
  SystemList: SystemListScreen,
  AddPanel: AddPanelScreen,
};
