import { randomUUID } from 'node:crypto';
import { CONTACT_CHANNELS, type ContactChannel, type Delivery } from '@vakta/core';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import {
  cancelQueuedCalls,
  insertDeliveries,
  type ContactDelivery,
} from '../../models/notifications/deliveries';
import { getRetryTimeMs } from '../notifications/callGateway';
import type { IncidentKey, IncidentScope } from './incidentAccess';

export type ContactStep = Pick<ContactDelivery, 'channel' | 'recipientId' | 'label' | 'phone'>;

type DeliveryReference = Pick<ContactDelivery, 'id' | 'channel'>;

export interface ContactDeliveryJob extends IncidentKey {
  deliveryId: string;
  /** The rest of the sequence. Empty for a retry, which therefore blocks nobody. */
  nextDeliveries: DeliveryReference[];
}

export const CONTACT_JOB_BY_CHANNEL: Record<ContactChannel, JobType<ContactDeliveryJob>> = {
  sms: 'contact_sms',
  voice: 'contact_call',
};

/** Separate types, so that retries never occupy the concurrency slots of first attempts. */
export const CONTACT_RETRY_JOB_BY_CHANNEL: typeof CONTACT_JOB_BY_CHANNEL = {
  sms: 'contact_sms_retry',
  voice: 'contact_call_retry',
};

/** Resolution cancels the unstarted alert calls; an acknowledgement cancels only the repeats. */
export async function cancelObsoleteCalls({
  transaction,
  incident,
  now,
}: IncidentScope): Promise<void> {
  if (incident.resolvedAt) {
    await cancelQueuedCalls(transaction, incident.id, ['alarm', 'repeat'], now);
  } else if (incident.isAcknowledged) {
    await cancelQueuedCalls(transaction, incident.id, ['repeat'], now);
  }
}

/** Queues the job of the first of `deliveries`, which continues with the rest when it ends. */
export async function continueSequence(
  { transaction, incident, now }: IncidentScope,
  [delivery, ...nextDeliveries]: DeliveryReference[],
): Promise<void> {
  if (!delivery) return;
  const payload = {
    systemId: incident.systemId,
    incidentId: incident.id,
    deliveryId: delivery.id,
    nextDeliveries,
  };
  await enqueueJobs(transaction, [
    createJob(CONTACT_JOB_BY_CHANNEL[delivery.channel], payload, now.getTime()),
  ]);
}

/** Logs `steps` as queued and starts them: every SMS in order, then every call in order. */
export async function queueContactSequence(
  scope: IncidentScope,
  purpose: Delivery['purpose'],
  steps: ContactStep[],
): Promise<void> {
  if (steps.length === 0) return;
  const deliveries = CONTACT_CHANNELS.flatMap((channel) =>
    steps.filter((step) => step.channel === channel),
  ).map((step): ContactDelivery => {
    const id = randomUUID();
    return { ...step, id, messageId: id, purpose, status: 'queued', retryCount: 0 };
  });
  await insertDeliveries(scope.transaction, scope.incident.id, deliveries, scope.now);
  await cancelObsoleteCalls(scope);
  await continueSequence(
    scope,
    deliveries.map(({ id, channel }) => ({ id, channel })),
  );
}

/** Logs the next attempt of a failed delivery as queued, and schedules it outside the sequence. */
export async function queueContactRetry(
  scope: IncidentScope,
  failedDelivery: ContactDelivery,
): Promise<void> {
  const { transaction, incident, now } = scope;
  const { channel, retryCount } = failedDelivery;
  const runAtMs = getRetryTimeMs(retryCount, now.getTime());
  if (runAtMs === null) return;
  const retry: ContactDelivery = {
    ...failedDelivery,
    id: randomUUID(),
    status: 'queued',
    retryCount: retryCount + 1,
  };
  await insertDeliveries(transaction, incident.id, [retry], now);
  await cancelObsoleteCalls(scope);
  const payload = {
    systemId: incident.systemId,
    incidentId: incident.id,
    deliveryId: retry.id,
    nextDeliveries: [],
  };
  await enqueueJobs(transaction, [
    createJob(CONTACT_RETRY_JOB_BY_CHANNEL[channel], payload, runAtMs),
  ]);
}
