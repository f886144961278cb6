import type { ScreenRegistry } from '../routeTypes';

export type PanelSettingsRoutes = {
  PanelSettings: { systemId: string };
};

export const PANEL_SETTINGS_SCREENS: ScreenRegistry<PanelSettingsRoutes> = {};
