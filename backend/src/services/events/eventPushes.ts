import {
  getPermittedRoles,
  PERMISSION_BY_ACTION,
  redactEvent,
  type EventCode,
  type EventRecord,
  type FaultKind,
  type Permission,
  type PushData,
} from '@vakta/core';
import type { Push } from '../notifications/pushJobs';

type PushRule = Pick<Push, 'channel' | 'armedChannel' | 'audience'> & Pick<PushData, 'type'>;

const QUIET_FAULT: PushRule = { type: 'fault', channel: 'activity' };
const AUDIBLE_FAULT: PushRule = { type: 'fault', channel: 'warning' };
const AUDIBLE_IF_ARMED_FAULT: PushRule = { ...QUIET_FAULT, armedChannel: 'warning' };

const RULE_BY_FAULT: Record<FaultKind, PushRule> = {
  panel_offline: AUDIBLE_IF_ARMED_FAULT,
  device_missing: AUDIBLE_IF_ARMED_FAULT,
  low_battery: QUIET_FAULT,
  mains_loss: AUDIBLE_FAULT,
  frost: AUDIBLE_FAULT,
  tamper: AUDIBLE_FAULT,
};

/** The quiet pushes, each with the permission that its recipients need. */
const PERMISSION_BY_ACTIVITY_CODE: Partial<Record<EventCode, Permission>> = {
  armed: 'view',
  disarmed: 'view',
  settings_changed: 'view',
  home_location_changed: 'view',
  contacts_changed: 'view',
  device_added: 'view',
  device_removed: 'view',
  panel_replaced: 'view',
  schedule_created: 'view',
  schedule_updated: 'view',
  schedule_deleted: 'view',
  schedule_skipped: 'view',
  schedule_resumed: 'view',
  member_role_changed: 'view',
  ownership_transferred: 'view',
  invitation_accepted: 'manageMembers',
  invitation_declined: 'manageMembers',
  member_removed: 'manageMembers',
  member_left: 'manageMembers',
  member_expired: 'manageMembers',
};

function findPushRule(event: EventRecord): PushRule | undefined {
  switch (event.code) {
    case 'fault_started':
      return RULE_BY_FAULT[event.params.fault];
    case 'fault_cleared':
      return QUIET_FAULT;
    case 'panel_released':
      return AUDIBLE_FAULT;
    case 'schedule_failed':
      return { ...AUDIBLE_FAULT, audience: { permission: 'arm' } };
    case 'command_timeout':
      // The actor may have left the app, assuming that the mode changed.
      return event.actorUserId &&
        ['arm', 'disarm'].includes(PERMISSION_BY_ACTION[event.params.action])
        ? { ...AUDIBLE_FAULT, audience: { userIds: [event.actorUserId] } }
        : undefined;
  }
  if (event.code === 'disarmed' && event.params.source === 'panel') {
    return { type: 'activity', channel: 'warning' };
  }
  if (event.code === 'settings_changed' && event.params.changes.length === 0) return undefined;
  const permission = PERMISSION_BY_ACTIVITY_CODE[event.code];
  const audience = { permission, excludedUserId: event.actorUserId };
  return permission && { type: 'activity', channel: 'activity', audience };
}

/** Returns the push that `event` implies, if any. Incidents queue their own. */
export function findEventPush(event: EventRecord): Push | undefined {
  const rule = findPushRule(event);
  if (!rule) return undefined;
  const { type, ...routing } = rule;
  // Every recipient gets the same text.
  const lowestRole = getPermittedRoles(rule.audience?.permission ?? 'view').at(-1)!;
  return {
    ...routing,
    content: { type: 'event', event: redactEvent(event, lowestRole) },
    data: { type, systemId: event.systemId, deviceId: event.deviceId ?? undefined },
  };
}
