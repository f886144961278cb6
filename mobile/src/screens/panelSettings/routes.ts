import type { ScreenRegistry } from '../routeTypes';
import { AlarmContactScreen } from './AlarmContactScreen';
import { PanelSettingsScreen } from './PanelSettingsScreen';

export type PanelSettingsRoutes = {
  PanelSettings: { systemId: string };
  /** Without `contactId`, adds a contact. */
  AlarmContact: { systemId: string; contactId?: string };
};

export const PANEL_SETTINGS_SCREENS: ScreenRegistry<PanelSettingsRoutes> = {
  PanelSettings: PanelSettingsScreen,
  AlarmContact: AlarmContactScreen,
};
