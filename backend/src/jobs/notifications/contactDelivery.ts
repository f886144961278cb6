import { renderContactMessage } from '@vakta/core';
import type { ServerContext } from '../../context';
import { deleteClaimedJob, type ClaimedJob } from '../../models/jobs';
import {
  cancelUnlistedContactAlert,
  updateDeliveryStatus,
} from '../../models/notifications/deliveries';
import {
  cancelObsoleteCalls,
  CONTACT_JOB_BY_CHANNEL,
  CONTACT_RETRY_JOB_BY_CHANNEL,
  continueSequence,
  queueContactRetry,
  type ContactDeliveryJob,
} from '../../services/incidents/contactSequence';
import { isAlertReceived, queueFollowUps } from '../../services/incidents/followUps';
import { changeIncident } from '../../services/incidents/incidentAccess';
import { createIncidentContent } from '../../services/incidents/incidentNotifications';
import { sendMessage, type MessageOutcome } from '../../services/notifications/messages';
import { defineJobHandler } from '../jobHandler';

type Job = ClaimedJob<ContactDeliveryJob>;

/** Marks the attempt as pending and returns its message, or null if it was cancelled. */
function startAttempt(context: ServerContext, { payload, attemptCount }: Job) {
  return changeIncident(context, payload, async (scope, system) => {
    const { transaction, incident, now } = scope;
    if (attemptCount > 1) {
      // An interrupted attempt starts again, unless it has become obsolete meanwhile.
      await updateDeliveryStatus(transaction, payload.deliveryId, ['pending'], 'queued', now);
      await cancelObsoleteCalls(scope);
    }
    await cancelUnlistedContactAlert(transaction, payload.deliveryId, now);
    const delivery = await updateDeliveryStatus(
      transaction,
      payload.deliveryId,
      ['queued'],
      'pending',
      now,
    );
    if (!delivery) return null;
    const { messageId: id, channel, phone: recipient, purpose } = delivery;
    const { language } = system;
    const text = renderContactMessage(createIncidentContent(incident, purpose), system, language);
    return { id, channel, recipient, text, language };
  });
}

/** Logs the outcome and queues the next step in the transaction that deletes the job. */
function finishAttempt(context: ServerContext, job: Job, outcome: MessageOutcome | null) {
  const { deliveryId, nextDeliveries } = job.payload;
  return changeIncident(context, job.payload, async (scope) => {
    const { transaction, now } = scope;
    if (!(await deleteClaimedJob(transaction, job))) return;
    await continueSequence(scope, nextDeliveries);
    const delivery =
      outcome && (await updateDeliveryStatus(transaction, deliveryId, ['pending'], outcome, now));
    if (!delivery) return;
    if (delivery.status === 'failed') await queueContactRetry(scope, delivery);
    if (isAlertReceived(delivery)) await queueFollowUps(scope, [delivery.recipientId]);
  });
}

/** Makes one SMS or call attempt for an incident. */
async function deliverToContact(
  context: ServerContext,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  const message = await startAttempt(context, job);
  await finishAttempt(context, job, message && (await sendMessage(context, message, signal)));
}

export const contactHandlers = [
  defineJobHandler({ type: CONTACT_JOB_BY_CHANNEL.sms, concurrency: 64, runJob: deliverToContact }),
  defineJobHandler({
    type: CONTACT_JOB_BY_CHANNEL.voice,
    concurrency: 32,
    runJob: deliverToContact,
  }),
];

export const contactRetryHandlers = Object.values(CONTACT_RETRY_JOB_BY_CHANNEL).map((type) =>
  defineJobHandler({ type, concurrency: 8, runJob: deliverToContact }),
);
