import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { isInvitationPending } from '../../models/accounts/invitations';
import type { ClaimedJob } from '../../models/jobs';
import { insertDeliveries } from '../../models/notifications/deliveries';
import { findIncidentRecord } from '../../models/notifications/incidents';
import { findSystem } from '../../models/systems/systemViews';
import { needsRepeat } from '../../services/incidents/escalateIncident';
import { queueFollowUps } from '../../services/incidents/followUps';
import { changeIncident } from '../../services/incidents/incidentAccess';
import { getRetryTimeMs } from '../../services/notifications/callGateway';
import { PUSH_JOB_BY_CHANNEL, type PushJob } from '../../services/notifications/pushJobs';
import { sendPush, type PushAttempt } from '../../services/notifications/sendPush';
import { defineJobHandler } from '../jobHandler';

async function isPushObsolete(
  { pool, clock }: ServerContext,
  { content, data, expiresAtMs, invitationId, retry }: PushJob,
) {
  const now = new Date(clock.now());
  if (invitationId) return !(await isInvitationPending(pool, invitationId, now));
  if (content.type === 'entry_delay' && retry) {
    const system = await findSystem(pool, data.systemId, 'viewer', now);
    if (system?.entryDeadline !== content.deadline) return true;
  }
  if (content.type !== 'repeat') return clock.now() >= (expiresAtMs ?? Infinity);
  const incident = await findIncidentRecord(pool, data.systemId, data.eventId!);
  return !incident || !needsRepeat(incident);
}

function listUserIds(attempts: PushAttempt[]): string[] {
  return [...new Set(attempts.map(({ userId }) => userId))];
}

/** Logs an incident's push per member, who counts as reached once any of their phones is. */
async function logAttempts(
  context: ServerContext,
  { content: { type: purpose }, data, retry }: PushJob,
  attemptedUserIds: string[],
  sentUserIds: string[],
): Promise<void> {
  if (purpose !== 'alarm' && purpose !== 'repeat' && purpose !== 'resolved') return;
  const deliveries = attemptedUserIds
    .filter((userId) => !retry?.reachedUserIds.includes(userId))
    .map((recipientId) => {
      const status = sentUserIds.includes(recipientId) ? 'sent' : 'failed';
      return { id: randomUUID(), channel: 'push', purpose, recipientId, status } as const;
    });
  await changeIncident(
    context,
    { systemId: data.systemId, incidentId: data.eventId! },
    async (scope) => {
      await insertDeliveries(scope.transaction, scope.incident.id, deliveries, scope.now);
      if (purpose !== 'resolved') await queueFollowUps(scope, sentUserIds);
    },
  );
}

/** Sends a push, and retries it for the sessions that the gateway did not accept. */
async function deliverPush(context: ServerContext, job: ClaimedJob<PushJob>, signal: AbortSignal) {
  const { clock, metrics } = context;
  const push = job.payload;
  if (await isPushObsolete(context, push)) return;
  const attempts = await sendPush(context, job.id, push, signal);
  if (attempts.length === 0) return;

  const { count: retryCount = 0, reachedUserIds = [] } = push.retry ?? {};
  const sentUserIds = listUserIds(attempts.filter(({ outcome }) => outcome === 'sent'));
  if (push.content.type === 'alarm' && sentUserIds.length > 0 && reachedUserIds.length === 0) {
    metrics.alarmLatencySeconds.observe((clock.now() - push.queuedAtMs) / 1000);
  }
  await logAttempts(context, push, listUserIds(attempts), sentUserIds);

  const sessionIds = attempts
    .filter(({ outcome }) => outcome === 'failed')
    .map(({ sessionId }) => sessionId);
  const runAtMs = getRetryTimeMs(retryCount, clock.now());
  if (sessionIds.length === 0 || runAtMs === null) return;
  const retry = {
    count: retryCount + 1,
    sessionIds,
    reachedUserIds: [...reachedUserIds, ...sentUserIds],
  };
  return { runAtMs, payload: { ...push, retry } };
}

export const alarmPushHandler = defineJobHandler({
  type: PUSH_JOB_BY_CHANNEL.alarm,
  concurrency: 1024,
  runJob: deliverPush,
});

export const warningPushHandler = defineJobHandler({
  type: PUSH_JOB_BY_CHANNEL.warning,
  concurrency: 32,
  runJob: deliverPush,
});

export const activityPushHandler = defineJobHandler({
  type: PUSH_JOB_BY_CHANNEL.activity,
  concurrency: 16,
  runJob: deliverPush,
});
