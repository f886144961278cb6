import { ROLES, VaktaError, type Membership } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';
import { enqueueJobs } from '../../models/jobs';
import { listMemberRecipients } from '../../models/notifications/pushRecipients';
import { consumeRateLimit } from '../rateLimits';
import { createPushJob, type Push } from './pushJobs';

/** A test alarm that arrives later than this would be mistaken for a real one. */
const TEST_ALARM_EXPIRY_MS = 60_000;

export function queueInvitationPush(
  database: Queryable,
  { id: invitationId, systemId }: Membership,
  { userId, inviterName }: { userId: string; inviterName: string },
  now: Date,
): Promise<void> {
  const push: Push = {
    content: { type: 'invitation', actorName: inviterName },
    data: { type: 'invitation', systemId },
    channel: 'activity',
    audience: { inviteeId: userId },
    invitationId,
  };
  return enqueueJobs(database, [createPushJob(push, now)]);
}

/** Queues a test on the alarm channel for one member's phones. Opens no incident. */
export async function queueTestAlarm(
  context: ServerContext,
  systemId: string,
  userId: string,
): Promise<void> {
  const now = new Date(context.clock.now());
  const recipients = await listMemberRecipients(context.pool, systemId, ROLES, now);
  if (!recipients.some((recipient) => recipient.userId === userId)) {
    throw new VaktaError('push_not_registered', 'no session of this user has a push token');
  }
  await consumeRateLimit(context, 'testAlarmsPerUser', userId);
  const push: Push = {
    content: { type: 'test' },
    data: { type: 'test', systemId },
    channel: 'alarm',
    audience: { userIds: [userId] },
    expiresAtMs: now.getTime() + TEST_ALARM_EXPIRY_MS,
  };
  await enqueueJobs(context.pool, [createPushJob(push, now)]);
}
