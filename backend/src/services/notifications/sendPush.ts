import { getPermittedRoles, renderPush, type Language, type PushChannel } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { PushMessage, PushResult } from '../../gateways/interfaces';
import {
  deletePushTokens,
  listInviteeRecipients,
  listMemberRecipients,
  type PushRecipient,
} from '../../models/notifications/pushRecipients';
import { callGateway } from './callGateway';
import type { PushJob } from './pushJobs';

export type PushAttempt = PushRecipient & Pick<PushResult, 'outcome'>;

async function listRecipients(
  { pool, clock }: ServerContext,
  { data, audience = {}, retry }: PushJob,
) {
  const roles = getPermittedRoles(audience.permission ?? 'view');
  const recipients = audience.inviteeId
    ? await listInviteeRecipients(pool, data.systemId, audience.inviteeId)
    : await listMemberRecipients(pool, data.systemId, roles, new Date(clock.now()));
  return recipients.filter(
    ({ userId, sessionId }) =>
      userId !== audience.excludedUserId &&
      (audience.userIds?.includes(userId) ?? true) &&
      (retry?.sessionIds.includes(sessionId) ?? true),
  );
}

function selectChannel(push: PushJob, recipient: PushRecipient): PushChannel {
  if (push.quietUserIds?.includes(recipient.userId)) return 'activity';
  return recipient.armMode === 'disarmed' ? push.channel : (push.armedChannel ?? push.channel);
}

function createMessages(pushId: string, push: PushJob, recipients: PushRecipient[]): PushMessage[] {
  const textByLanguage: Partial<Record<Language, ReturnType<typeof renderPush>>> = {};
  return recipients.map((recipient) => {
    const { sessionId, token, platform, language, systemName: name, timeZone } = recipient;
    return {
      id: `${pushId}:${sessionId}`,
      token,
      platform,
      channel: selectChannel(push, recipient),
      data: push.data,
      ...(textByLanguage[language] ??= renderPush(push.content, { name, timeZone }, language)),
    };
  });
}

/** Sends `push` to its current audience with one query and one gateway call. */
export async function sendPush(
  context: ServerContext,
  pushId: string,
  push: PushJob,
  stopSignal: AbortSignal,
): Promise<PushAttempt[]> {
  const { pool, gateways, logger, metrics } = context;
  const recipients = await listRecipients(context, push);
  if (recipients.length === 0) return [];

  const messages = createMessages(pushId, push, recipients);
  const sendRequest = (signal: AbortSignal) => gateways.push.sendPush(messages, signal);
  const results = (await callGateway(context, 'push', sendRequest, stopSignal)) ?? [];
  const failures = results.filter(({ outcome }) => outcome === 'failed');
  if (failures.length > 0) logger.warn({ failures }, 'push gateway refused messages');

  const attempts = recipients.map((recipient, index) => ({
    ...recipient,
    outcome: results[index]?.outcome ?? 'failed',
  }));
  for (const { outcome } of attempts) metrics.deliveriesTotal.inc({ channel: 'push', outcome });
  await deletePushTokens(
    pool,
    attempts.filter(({ outcome }) => outcome === 'invalid_token').map(({ token }) => token),
  );
  return attempts;
}
