import { array, object, type InferType } from 'yup';
import type { Role } from '../permissions';
import { createEnumField, createIntegerField, createUuidField } from '../validation';
import type { CommandAction } from './commands';
import type { AlarmContact } from './contacts';
import type { DeviceKind, DeviceParams, FaultKind, SensorKind } from './devices';
import type { IncidentKind } from './incidents';
import type { ArmedMode, ModeChangeSource, PanelSettings } from './systems';

const EVENT_TYPES = [
  'alarm',
  'emergency',
  'arm',
  'disarm',
  'setting',
  'device_add',
  'device_remove',
  'fault',
  'member',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export interface SettingChange {
  field:
    | keyof PanelSettings
    | keyof DeviceParams
    | 'name'
    | 'room'
    | 'siteType'
    | 'timeZone'
    | 'language'
    | 'homeRadiusM';
  oldValue: string | number | boolean | null;
  newValue: string | number | boolean | null;
}

type NoParams = Record<string, never>;
export type ContactSnapshot = Pick<AlarmContact, 'label' | 'phone' | 'channels'>;

/** `memberName` is an address if `isInvitation` is set, and null after account deletion. */
interface MemberParams {
  memberName: string | null;
  role: Role;
  isInvitation?: true;
}

interface ScheduleParams {
  /** Null for a schedule without a name, which is then described by `mode` and `time`. */
  scheduleName: string | null;
  mode: ArmedMode;
  /** HH:mm in site time. */
  time: string;
}

export interface EventParamsByCode {
  alarm_raised: { kind: Exclude<IncidentKind, 'emergency'>; zone: string; room: string | null };
  emergency_raised: NoParams;
  emergency_repeated: { incidentId: string };
  incident_resolved: { incidentId: string; kind: IncidentKind };
  armed: { mode: ArmedMode; source: ModeChangeSource; bypassedDeviceNames: string[] };
  mode_confirmed: { mode: ArmedMode };
  disarmed: { source: ModeChangeSource };
  command_failed: { action: CommandAction; reason: string | null };
  command_timeout: { action: CommandAction };
  fault_started: { fault: FaultKind; value: number | null };
  fault_cleared: { fault: FaultKind; value: number | null };
  settings_changed: { changes: SettingChange[] };
  home_location_changed: NoParams;
  contacts_changed: { oldContacts: ContactSnapshot[]; newContacts: ContactSnapshot[] };
  contact_tested: { label: string };
  learn_started: { kind: SensorKind };
  camera_bind_started: NoParams;
  device_added: { kind: DeviceKind };
  device_removed: { kind: DeviceKind };
  system_created: NoParams;
  panel_replaced: NoParams;
  panel_released: NoParams;
  member_invited: MemberParams;
  invitation_accepted: MemberParams;
  invitation_declined: MemberParams;
  invitation_cancelled: MemberParams;
  member_role_changed: MemberParams & { oldRole: Role };
  member_expiry_changed: MemberParams & { expiresAt: string | null };
  member_removed: MemberParams;
  member_left: MemberParams;
  member_expired: MemberParams;
  ownership_transferred: MemberParams;
  schedule_created: ScheduleParams;
  schedule_updated: ScheduleParams;
  schedule_deleted: ScheduleParams;
  schedule_skipped: ScheduleParams;
  schedule_resumed: ScheduleParams;
  schedule_failed: ScheduleParams & {
    reason: 'arm_blocked' | 'panel_offline' | 'alarm_in_progress' | 'timeout' | 'failed' | 'missed';
    deviceNames: string[];
  };
  sensor_test_started: NoParams;
  sensor_test_finished: { respondedCount: number; missingDeviceNames: string[] };
  detector_test_started: NoParams;
  detector_tested: NoParams;
}

export type EventCode = keyof EventParamsByCode;

/** Only the event that opens an incident has type `alarm` or `emergency`. */
export const EVENT_TYPE_BY_CODE: Record<EventCode, EventType> = {
  alarm_raised: 'alarm',
  emergency_raised: 'emergency',
  emergency_repeated: 'member',
  incident_resolved: 'disarm',
  armed: 'arm',
  mode_confirmed: 'arm',
  disarmed: 'disarm',
  command_failed: 'fault',
  command_timeout: 'fault',
  fault_started: 'fault',
  fault_cleared: 'fault',
  settings_changed: 'setting',
  home_location_changed: 'setting',
  contacts_changed: 'setting',
  contact_tested: 'setting',
  learn_started: 'setting',
  camera_bind_started: 'setting',
  device_added: 'device_add',
  device_removed: 'device_remove',
  system_created: 'setting',
  panel_replaced: 'setting',
  panel_released: 'setting',
  member_invited: 'member',
  invitation_accepted: 'member',
  invitation_declined: 'member',
  invitation_cancelled: 'member',
  member_role_changed: 'member',
  member_expiry_changed: 'member',
  member_removed: 'member',
  member_left: 'member',
  member_expired: 'member',
  ownership_transferred: 'member',
  schedule_created: 'setting',
  schedule_updated: 'setting',
  schedule_deleted: 'setting',
  schedule_skipped: 'setting',
  schedule_resumed: 'setting',
  schedule_failed: 'fault',
  sensor_test_started: 'setting',
  sensor_test_finished: 'setting',
  detector_test_started: 'setting',
  detector_tested: 'setting',
};

export type EventContent = {
  [Code in EventCode]: { code: Code; params: EventParamsByCode[Code] };
}[EventCode];

/** Who caused a change. `userId` is null for a remote or a schedule. */
export interface Actor {
  userId: string | null;
  name: string;
}

/** An event before it is stored. Names are those at the time of the event. */
export type EventDraft = EventContent & {
  actor?: Actor | null;
  device?: { id: string; name: string } | null;
  /** The user whom `params.memberName` names, so that account deletion can erase the name. */
  memberUserId?: string | null;
};

/** A stored event. */
export type EventRecord = EventContent & {
  id: string;
  systemId: string;
  type: EventType;
  deviceId: string | null;
  deviceName: string | null;
  actorUserId: string | null;
  /** Null when nobody acted, or after the actor's account is deleted. */
  actorName: string | null;
  createdAt: string;
  acknowledgedBy: string | null;
  acknowledgedAt: string | null;
};

/** `detail` is the description in the requester's language. */
export type SystemEvent = EventRecord & { detail: string };

export type DescribableEvent = EventContent &
  Pick<EventRecord, 'actorUserId' | 'actorName' | 'deviceName'>;

export function isIncidentEvent({ type }: EventRecord): boolean {
  return type === 'alarm' || type === 'emergency';
}

export function createEventRecord(
  { actor, device, memberUserId, ...content }: EventDraft,
  identity: Pick<EventRecord, 'id' | 'systemId' | 'createdAt'>,
): EventRecord {
  return {
    ...content,
    ...identity,
    type: EVENT_TYPE_BY_CODE[content.code],
    deviceId: device?.id ?? null,
    deviceName: device?.name ?? null,
    actorUserId: actor?.userId ?? null,
    actorName: actor?.name || null,
    acknowledgedBy: null,
    acknowledgedAt: null,
  };
}

export const eventQuerySchema = object({
  // A repeated query parameter arrives as an array, which String() joins with commas.
  type: array(createEnumField(EVENT_TYPES).required())
    .transform((_cast: unknown, original: unknown) => [
      ...new Set(
        String(original)
          .toLowerCase()
          .match(/[^\s,]+/g),
      ),
    ])
    .default([]),
  /** The id of the last event of the previous page. */
  cursor: createUuidField().transform((value: unknown) => value || undefined),
  limit: createIntegerField({ min: 1, max: 100 }).default(50),
});
export type EventQuery = InferType<typeof eventQuerySchema>;
