import { MINUTE_MS, type AlarmContact } from '@vakta/core';
import { enqueueJobs } from '../../models/jobs';
import { listContacts } from '../../models/notifications/contacts';
import { listDeliveries, type DeliveryRecord } from '../../models/notifications/deliveries';
import type { IncidentRecord } from '../../models/notifications/incidents';
import { queueContactSequence, type ContactStep } from './contactSequence';
import type { IncidentScope } from './incidentAccess';
import {
  createAlertPushJob,
  createEscalationJob,
  type AlertPurpose,
} from './incidentNotifications';

/** Measured from the incident's latest notification. */
const REPEAT_OFFSETS_MS = [2, 10, 30].map((minutes) => minutes * MINUTE_MS);

export function needsRepeat(incident: IncidentRecord): boolean {
  return !incident.resolvedAt && !incident.isAcknowledged;
}

function listContactSteps({ id, label, phone, channels }: AlarmContact): ContactStep[] {
  return channels.map((channel) => ({ channel, recipientId: id, label, phone }));
}

/** True if the earlier `call` to a contact makes another one unnecessary. */
function isCallSufficient(
  call: DeliveryRecord,
  purpose: AlertPurpose,
  notifiedAtMs: number,
): boolean {
  // A queued call names the latest trigger when it starts.
  if (purpose === 'alarm') return call.purpose === 'alarm' && call.status === 'queued';
  if (call.status === 'answered') return call.updatedAt.getTime() >= notifiedAtMs;
  return call.status === 'queued' || call.status === 'pending';
}

/** Starts one round of an incident's escalation, and schedules the next repeat. */
export async function escalateIncident(scope: IncidentScope, purpose: AlertPurpose): Promise<void> {
  const { transaction, incident, now } = scope;
  if (purpose === 'repeat' && !needsRepeat(incident)) return;

  const notifiedAtMs = Date.parse(incident.notifiedAt);
  const contacts = await listContacts(transaction, incident.systemId);
  const skippedContactIds = (await listDeliveries(transaction, incident.id))
    .filter((call) => call.channel === 'voice' && isCallSufficient(call, purpose, notifiedAtMs))
    .map((call) => call.recipientId);
  const steps = contacts
    .flatMap(listContactSteps)
    .filter(({ channel, recipientId }) =>
      channel === 'sms' ? purpose === 'alarm' : !skippedContactIds.includes(recipientId),
    );
  await queueContactSequence(scope, purpose, steps);

  // The first push is queued with the trigger, so it does not wait for this job.
  const jobs = purpose === 'repeat' ? [createAlertPushJob(incident, purpose, now)] : [];
  // Repeats that became due during an outage collapse into this round.
  const offsetMs = REPEAT_OFFSETS_MS.find(
    (candidateMs) => notifiedAtMs + candidateMs > now.getTime(),
  );
  if (offsetMs) jobs.push(createEscalationJob(incident, 'repeat', notifiedAtMs + offsetMs));
  await enqueueJobs(transaction, jobs);
}
