import {
  createEventRecord,
  type Actor,
  type EventDraft,
  type IncidentKind,
  type IncidentTrigger,
} from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { insertIncident } from '../../models/notifications/incidents';
import { createAlertJobs } from './incidentNotifications';

interface NewIncident {
  id: string;
  kind: IncidentKind;
  trigger: IncidentTrigger;
  /** Set for an emergency. */
  sender?: Actor | null;
}

function createOpeningDraft({ kind, trigger, sender }: NewIncident): EventDraft {
  if (kind === 'emergency') return { code: 'emergency_raised', params: {}, actor: sender };
  const { zone, room, deviceId, deviceName } = trigger;
  return {
    code: 'alarm_raised',
    params: { kind, zone: zone ?? '', room },
    device: deviceId && deviceName ? { id: deviceId, name: deviceName } : null,
  };
}

/** Stores an incident with its opening event, and queues its push and escalation. */
export function openIncident(
  transaction: Transaction,
  systemId: string,
  incident: NewIncident,
  now: Date,
): Promise<void> {
  const { id, kind, trigger: notifiedTrigger } = incident;
  const event = createEventRecord(createOpeningDraft(incident), {
    id,
    systemId,
    createdAt: now.toISOString(),
  });
  const { actorUserId: senderId, actorName: senderName } = event;
  const jobs = createAlertJobs({ id, systemId, kind, notifiedTrigger, senderId, senderName }, now);
  return insertIncident(transaction, incident, event, jobs);
}
