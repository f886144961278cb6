import type { Role } from '../permissions';
import type { Language } from './accounts';
import type { Device, FaultKind, SensorKind } from './devices';
import type { SystemEvent } from './events';
import type { IncidentSummary } from './incidents';

export const ARMED_MODES = ['home', 'away'] as const;
export type ArmedMode = (typeof ARMED_MODES)[number];
export const ARM_MODES = ['disarmed', ...ARMED_MODES] as const;
export type ArmMode = (typeof ARM_MODES)[number];
export type ArmState = ArmMode | 'arming' | 'alarm';

/** `panel` is a mode learned from a status message, with no known actor. */
export type ModeChangeSource = 'app' | 'remote' | 'panel' | 'schedule';

export const SITE_TYPES = ['home', 'business'] as const;
export type SiteType = (typeof SITE_TYPES)[number];

export const SIREN_VOLUMES = ['low', 'high'] as const;

/** Settings that live on the panel and change through the `parameter_save` command. */
export interface PanelSettings {
  entryDelaySec: number;
  exitDelaySec: number;
  sirenSec: number;
  sirenVolume: (typeof SIREN_VOLUMES)[number];
}

export interface System extends PanelSettings {
  id: string;
  ownerId: string;
  name: string;
  siteType: SiteType;
  timeZone: string;
  /** The language of SMS and calls to alarm contacts. */
  language: Language;
  /** Null for every role except the owner, and after the operator released the panel. */
  panelSerial: string | null;
  armState: ArmState;
  armMode: ArmMode;
  /** `actorName` names the member, remote or schedule. */
  lastModeChange: { changedAt: string; source: ModeChangeSource; actorName: string | null } | null;
  exitDeadline: string | null;
  entryDeadline: string | null;
  /** What started the running entry delay. */
  entryTrigger: { triggeredAt: string; deviceName: string | null } | null;
  online: boolean;
  lastSeen: string | null;
  panelBattery: number | null;
  signal: number | null;
  temperatureC: number | null;
  mainsPower: boolean | null;
  /** The panel's own open fault episodes. */
  faults: FaultKind[];
  homeLat: number | null;
  homeLng: number | null;
  homeRadiusM: number;
}

/** An item of `GET /systems`. */
export interface SystemSummary extends System {
  role: Role;
  /** The end of the requester's time-limited access. */
  accessExpiresAt: string | null;
  openAlarmCount: number;
  activeIncidents: IncidentSummary[];
}

export interface LearnMode {
  commandId: string;
  kind: SensorKind;
  deadline: string;
}

export interface SensorTest {
  startedAt: string;
  deadline: string;
  responses: { deviceId: string; respondedAt: string; signal: number | null }[];
  /** The always-active detector whose next trigger before `deadline` counts as a test. */
  selectedDetector: { deviceId: string; deadline: string } | null;
}

export interface SystemStatus {
  version: number;
  serverTime: string;
  role: Role;
  membershipId: string;
  system: System;
  devices: Device[];
  activeIncidents: IncidentSummary[];
  /** The newest incidents that ended without an acknowledgement. */
  unacknowledgedIncidents: IncidentSummary[];
  recentEvents: SystemEvent[];
  contactCount: number;
  learnMode: LearnMode | null;
  sensorTest: SensorTest | null;
}
