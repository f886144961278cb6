export const SENSOR_KINDS = [
  'door',
  'motion',
  'smoke',
  'water',
  'remote',
  'panic',
  'siren',
] as const;
/** A device that pairs with the panel and has a zone. */
export type SensorKind = (typeof SENSOR_KINDS)[number];
export type DeviceKind = SensorKind | 'camera';

export type FaultKind =
  'panel_offline' | 'low_battery' | 'device_missing' | 'mains_loss' | 'frost' | 'tamper';

export const SENSITIVITIES = ['low', 'medium', 'high'] as const;

/** A device holds the keys that apply to its kind. */
export interface DeviceParams {
  /** Null selects the system's entry delay. */
  entryDelaySec?: number | null;
  chime?: boolean;
  sensitivity?: (typeof SENSITIVITIES)[number];
  is24Hour?: boolean;
  supervised?: boolean;
  activeInHomeMode?: boolean;
  followsEntryDelay?: boolean;
}

/** The parameters of each kind, with their defaults. */
export const DEFAULT_DEVICE_PARAMS: Record<DeviceKind, DeviceParams> = {
  door: { entryDelaySec: null, chime: false, is24Hour: false, supervised: true },
  motion: {
    sensitivity: 'medium',
    activeInHomeMode: false,
    followsEntryDelay: false,
    is24Hour: false,
    supervised: true,
  },
  smoke: { supervised: true },
  water: { supervised: true },
  panic: { supervised: true },
  siren: { supervised: true },
  // A remote leaves the site with its user.
  remote: { supervised: false },
  camera: {},
};

export interface Device {
  id: string;
  systemId: string;
  kind: DeviceKind;
  /** Null for a camera. */
  zone: string | null;
  name: string;
  /** Empty until a room is assigned. */
  room: string;
  battery: number | null;
  signal: number | null;
  temperatureC: number | null;
  online: boolean;
  lastSeen: string | null;
  /** A door is open, or a detector has triggered and not restored. */
  open: boolean;
  bypassed: boolean;
  /** Open fault episodes. */
  faults: FaultKind[];
  params: DeviceParams;
  addedAt: string;
}

export interface ArmFault {
  deviceId: string;
  reason: 'open' | 'offline' | 'tampered';
}
