import type { DeliveryStatus } from '@vakta/core';
import { enqueueJobs } from '../../models/jobs';
import { listDeliveries, type DeliveryRecord } from '../../models/notifications/deliveries';
import { queueContactSequence, type ContactStep } from './contactSequence';
import type { IncidentScope } from './incidentAccess';
import { createResolvedPushJob } from './incidentNotifications';

const REACHED_STATUSES: DeliveryStatus[] = ['sent', 'delivered', 'answered'];

export function isAlertReceived({
  purpose,
  status,
}: Pick<DeliveryRecord, 'purpose' | 'status'>): boolean {
  return purpose !== 'resolved' && REACHED_STATUSES.includes(status);
}

/** One step by SMS, or by voice for a contact without that channel; none for a member. */
function planContactFollowUp(recipientDeliveries: DeliveryRecord[]): ContactStep[] {
  const deliveries = recipientDeliveries.filter((delivery) => delivery.channel !== 'push');
  const isQueued = deliveries.some(
    ({ purpose, status }) => purpose === 'resolved' && status === 'queued',
  );
  const step = deliveries.find(({ channel }) => channel === 'sms') ?? deliveries[0];
  return step && !isQueued ? [step] : [];
}

/**
 * Tells the recipients of a resolved incident's alerts who ended it. An alert that goes out after
 * the resolution passes its `recipientIds`, so that their last message is also the follow-up.
 */
export async function queueFollowUps(scope: IncidentScope, recipientIds?: string[]): Promise<void> {
  const { transaction, incident, now } = scope;
  if (!incident.resolvedAt) return;
  const deliveries = await listDeliveries(transaction, incident.id);
  const alerts = deliveries.filter(
    (delivery) =>
      isAlertReceived(delivery) && (recipientIds?.includes(delivery.recipientId) ?? true),
  );
  const listRecipientIds = (records: DeliveryRecord[]) => [
    ...new Set(records.map(({ recipientId }) => recipientId)),
  ];

  const userIds = listRecipientIds(alerts.filter(({ channel }) => channel === 'push'));
  if (userIds.length > 0) {
    await enqueueJobs(transaction, [createResolvedPushJob(incident, userIds, now)]);
  }

  const steps = listRecipientIds(alerts).flatMap((id) =>
    planContactFollowUp(deliveries.filter(({ recipientId }) => recipientId === id)),
  );
  await queueContactSequence(scope, 'resolved', steps);
}
