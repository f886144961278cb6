import type { DeviceParams, SensorKind } from './devices';
import type { ArmedMode, ArmMode, PanelSettings } from './systems';

export const PANEL_EVENT_CODES = [
  'intrusion',
  'restore',
  'smoke',
  'water',
  'panic',
  'tamper',
  'alarm',
  'arm_home',
  'arm_away',
  'disarm',
  'paired',
] as const;
export type PanelEventCode = (typeof PANEL_EVENT_CODES)[number];

export interface ZoneReport {
  zone: string;
  open?: boolean;
  battery?: number | null;
  signal?: number | null;
  tempC?: number | null;
  lastSeenAgeSec?: number;
}

export interface PanelStatusBody {
  battery?: number | null;
  signal?: number | null;
  tempC?: number | null;
  mains?: boolean | null;
  arm?: ArmMode;
  zones?: ZoneReport[];
}

export interface PanelEventBody {
  zone: string;
  code: PanelEventCode;
  kind?: SensorKind;
  replayed?: boolean;
}

export interface PanelAckBody {
  commandId: string;
  ok: boolean;
  reason?: string;
}

/** A frame from the panel. */
export type PanelMessage = { serial: string; ts: string | number; id?: string | number } & (
  | { type: 'status'; body: PanelStatusBody }
  | { type: 'event'; body: PanelEventBody }
  | { type: 'ack'; body: PanelAckBody }
);

export type PanelCommand =
  | { action: 'arm'; payload: { mode: ArmedMode } }
  | { action: 'bypass'; payload: { mode: ArmedMode; zones: string[] } }
  | { action: 'disarm' | 'siren_start' | 'siren_stop'; payload: Record<string, never> }
  | { action: 'sensor_learn'; payload: { kind: SensorKind } }
  | {
      action: 'parameter_save';
      payload:
        | { zone: string; params: DeviceParams }
        | { zone?: undefined; params: Partial<PanelSettings> };
    }
  | { action: 'device_remove'; payload: { zone: string } };

export interface PanelConfig {
  claimed: boolean;
  settings: PanelSettings;
  zones: { zone: string; kind: SensorKind; params: DeviceParams; bypassed: boolean }[];
}

/** A frame to the panel. */
export type BackendMessage =
  | ({ type: 'command'; commandId: string } & PanelCommand)
  | ({ type: 'config' } & PanelConfig)
  | { type: 'event_ack'; id: string | number }
  /** `id` names the refused event, which the panel then discards. */
  | { type: 'error'; code: string; message: string; id?: string | number };
