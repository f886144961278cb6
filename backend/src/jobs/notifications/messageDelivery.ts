import type { ServerContext } from '../../context';
import { isInvitationPending } from '../../models/accounts/invitations';
import type { ClaimedJob } from '../../models/jobs';
import { findSystem } from '../../models/systems/systemViews';
import { getRetryTimeMs } from '../../services/notifications/callGateway';
import {
  MESSAGE_JOB_BY_CHANNEL,
  sendMessage,
  type MessageJob,
} from '../../services/notifications/messages';
import { defineJobHandler } from '../jobHandler';

async function isMessageObsolete(
  { pool, clock }: ServerContext,
  { offlineSystemId, invitationId }: MessageJob,
) {
  const now = new Date(clock.now());
  if (invitationId) return !(await isInvitationPending(pool, invitationId, now));
  if (!offlineSystemId) return false;
  const system = await findSystem(pool, offlineSystemId, 'viewer', now);
  return !system || system.online;
}

/** Sends an SMS, call or email that belongs to no incident. */
async function deliverMessage(
  context: ServerContext,
  { id, payload }: ClaimedJob<MessageJob>,
  signal: AbortSignal,
) {
  const { channel, retryCount } = payload;
  if (await isMessageObsolete(context, payload)) return;
  const outcome = await sendMessage(context, { ...payload, id }, signal);
  context.logger.info({ messageId: id, channel, retryCount, outcome }, 'message attempt ended');
  const runAtMs = getRetryTimeMs(retryCount, context.clock.now());
  if (outcome !== 'failed' || runAtMs === null) return;
  return { runAtMs, payload: { ...payload, retryCount: retryCount + 1 } };
}

export const messageHandlers = Object.values(MESSAGE_JOB_BY_CHANNEL).map((type) =>
  defineJobHandler({ type, concurrency: 8, runJob: deliverMessage }),
);
