import type { Delivery, NotificationContent } from '@vakta/core';
import { createJob, type JobType, type NewJob } from '../../models/jobs';
import type { IncidentRecord } from '../../models/notifications/incidents';
import { createPushJob } from '../notifications/pushJobs';
import type { IncidentKey } from './incidentAccess';

export type AlertPurpose = Exclude<Delivery['purpose'], 'resolved'>;
type EscalationJob = IncidentKey & { purpose: AlertPurpose };

type Alert = Pick<
  IncidentRecord,
  'id' | 'systemId' | 'kind' | 'notifiedTrigger' | 'senderId' | 'senderName'
>;

export const ESCALATION_JOB: JobType<EscalationJob> = 'incident_escalation';

function createAlertContent(alert: Alert, purpose: AlertPurpose): NotificationContent {
  const { kind, senderName, notifiedTrigger: trigger } = alert;
  return { type: purpose, kind, senderName, trigger };
}

export function createIncidentContent(
  incident: IncidentRecord,
  purpose: Delivery['purpose'],
): NotificationContent {
  if (purpose !== 'resolved') return createAlertContent(incident, purpose);
  const { kind, senderName, resolvedByName: actorName } = incident;
  return { type: 'resolved', kind, senderName, actorName, resolvedAt: incident.resolvedAt! };
}

export function createAlertPushJob(alert: Alert, purpose: AlertPurpose, now: Date): NewJob {
  return createPushJob(
    {
      content: createAlertContent(alert, purpose),
      data: {
        type: alert.kind === 'emergency' ? 'emergency' : 'alarm',
        systemId: alert.systemId,
        deviceId: alert.notifiedTrigger.deviceId ?? undefined,
        eventId: alert.id,
      },
      channel: 'alarm',
      // An alarm sound would reveal a sender who is hiding.
      quietUserIds: [alert.senderId],
    },
    now,
  );
}

/** An incident has one escalation job, so a new notification restarts its repeats. */
export function createEscalationJob(
  { id, systemId }: Alert,
  purpose: AlertPurpose,
  runAtMs: number,
): NewJob {
  return createJob(ESCALATION_JOB, { systemId, incidentId: id, purpose }, runAtMs, id);
}

/** The jobs that notify every member and contact of `alert`. */
export function createAlertJobs(alert: Alert, now: Date): NewJob[] {
  return [
    createAlertPushJob(alert, 'alarm', now),
    createEscalationJob(alert, 'alarm', now.getTime()),
  ];
}

export function createResolvedPushJob(
  incident: IncidentRecord,
  userIds: string[],
  now: Date,
): NewJob {
  return createPushJob(
    {
      content: createIncidentContent(incident, 'resolved'),
      data: { type: 'resolved', systemId: incident.systemId, eventId: incident.id },
      channel: 'warning',
      quietUserIds: [incident.senderId, incident.resolvedByUserId],
      audience: { userIds },
    },
    now,
  );
}
