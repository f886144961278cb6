import type { ServerContext } from '../../context';
import type { ClaimedJob } from '../../models/jobs';
import { getRetryTimeMs } from '../../services/notifications/callGateway';
import { sendMessage, type MessageJob } from '../../services/notifications/messages';

/** Sends an SMS, call or email that belongs to no incident. */
export async function deliverMessage(
  context: ServerContext,
  { id, payload }: ClaimedJob<MessageJob>,
  signal: AbortSignal,
) {
  const { channel, retryCount } = payload;
  const outcome = await sendMessage(context, { ...payload, id }, signal);
  context.logger.info({ messageId: id, channel, retryCount, outcome }, 'message attempt ended');
  const runAtMs = getRetryTimeMs(retryCount, context.clock.now());
  if (outcome !== 'failed' || runAtMs === null) return;
  return { runAtMs, payload: { ...payload, retryCount: retryCount + 1 } };
}
