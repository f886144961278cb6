import { ENTRY_DELAY_SEC, EXIT_DELAY_SEC, SIREN_SEC } from '../limits';
import type { Language } from '../schemas/accounts';
import type { CommandRequest } from '../schemas/commands';
import type { Device, FaultKind } from '../schemas/devices';
import type { Actor, EventParamsByCode } from '../schemas/events';
import type { IncidentKind, IncidentTrigger } from '../schemas/incidents';
import type { ArmMode, LearnMode, PanelSettings, SensorTest, System } from '../schemas/systems';

export type AlarmDevice = Omit<Device, 'systemId'>;

export type ZoneTrigger = IncidentTrigger & { zone: string };

export interface ActiveIncident {
  id: string;
  kind: IncidentKind;
  senderId: string | null;
  notifiedAt: string;
  zones: { zone: string; isRestored: boolean }[];
}

export interface IssuedCommand {
  commandId: string;
  request: CommandRequest;
  actor: Actor | null;
  /** Set when a schedule issued the command. */
  schedule?: EventParamsByCode['schedule_created'];
}

/** A command that awaits its ack. It is kept after its timeout, in case the ack arrives late. */
export interface TrackedCommand extends IssuedCommand {
  status: 'pending' | 'timeout';
  deadline: string;
  /** A remote or a status has set the mode since, so a late ack must not change it. */
  isSuperseded: boolean;
  hasCancelledEntryDelay: boolean;
}

/** The fields that only the state machine writes. Times are ISO 8601. */
export interface MachineState {
  exitDeadline: string | null;
  /** The last `exitDeadline` that fired. A queued message may have arrived before it. */
  exitEndedAt: string | null;
  /** The first of `triggers` started the delay. */
  entryDelay: { deadline: string; triggers: ZoneTrigger[] } | null;
  lastModeChange: (NonNullable<System['lastModeChange']> & { actorUserId: string | null }) | null;
  incidents: ActiveIncident[];
  commands: TrackedCommand[];
  /** The panel's own open fault episodes. */
  faults: FaultKind[];
  outageSmsDeadline: string | null;
  /** The contacts were told of the current outage. */
  isOutageSmsSent: boolean;
  learnMode: (LearnMode & { actor: Actor | null }) | null;
  sensorTest: (SensorTest & { actor: Actor | null }) | null;
  /** Detectors that had not restored when their incident ended. */
  silencedZones: { zone: string; kind: IncidentKind; expiresAt: string }[];
  /** Zones that raised an intrusion here, whose `alarm` event from the panel is still due. */
  expectedAlarmReports: { zone: string; expiresAt: string }[];
  /** Newly paired zones whose first reported state is a baseline and not a trigger. */
  baselineZones: string[];
  /** A `siren_stop` command that the panel has not acked. */
  sirenStop: { commandId: string; deadline: string } | null;
  /** True once the panel has shown that it reports zones returning to normal. */
  hasRestoreReports: boolean;
  /** Without such reports, the time at which each triggered zone counts as restored. */
  assumedRestores: { zone: string; deadline: string }[];
  /** Recent panel events, for duplicate detection. `expiresAt` is set for one without an id. */
  seenEvents: { key: string; expiresAt?: string }[];
}

/** One system, as the alarm rules see it. JSON-serializable. */
export interface AlarmState extends MachineState {
  armMode: ArmMode;
  settings: PanelSettings;
  /** Sensors and cameras. */
  devices: AlarmDevice[];
  /** The time of the panel's last status. The rules only read it. */
  lastSeen: string | null;
  /** The language of default device names. The rules only read it. */
  language: Language;
}

export const DEFAULT_PANEL_SETTINGS: PanelSettings = {
  entryDelaySec: ENTRY_DELAY_SEC.default,
  exitDelaySec: EXIT_DELAY_SEC.default,
  sirenSec: SIREN_SEC.default,
  sirenVolume: 'high',
};

/** Completes `fields` with the values of a new, disarmed system. */
export function createAlarmState(fields: Partial<AlarmState> = {}): AlarmState {
  return {
    armMode: 'disarmed',
    settings: DEFAULT_PANEL_SETTINGS,
    devices: [],
    lastSeen: null,
    language: 'en',
    exitDeadline: null,
    exitEndedAt: null,
    entryDelay: null,
    lastModeChange: null,
    incidents: [],
    commands: [],
    faults: [],
    outageSmsDeadline: null,
    isOutageSmsSent: false,
    learnMode: null,
    sensorTest: null,
    silencedZones: [],
    expectedAlarmReports: [],
    baselineZones: [],
    sirenStop: null,
    hasRestoreReports: false,
    assumedRestores: [],
    seenEvents: [],
    ...fields,
  };
}

export function getMachineState(state: AlarmState): MachineState {
  const { armMode, settings, devices, lastSeen, language, ...machineState } = state;
  return machineState;
}
