import type { SensorKind } from '../../schemas/devices';
import type { PanelConfig } from '../../schemas/panelProtocol';
import { DEFAULT_PANEL_SETTINGS, type AlarmState } from '../alarmState';

/** `state` is null for a panel that no system has claimed. */
export function createPanelConfig(
  state: Pick<AlarmState, 'settings' | 'devices'> | null,
): PanelConfig {
  if (!state) return { claimed: false, settings: DEFAULT_PANEL_SETTINGS, zones: [] };
  return {
    claimed: true,
    settings: state.settings,
    zones: state.devices.flatMap(({ zone, kind, params, bypassed }) =>
      zone === null ? [] : [{ zone, kind: kind as SensorKind, params, bypassed }],
    ),
  };
}
