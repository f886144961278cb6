import {
  isEmailAddress,
  MAX_MEMBER_COUNT,
  renderInvitationMessage,
  VaktaError,
  type InviteMemberRequest,
  type Membership,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { insertMembership } from '../../models/accounts/memberships';
import { listAccountsByAddress, type Account } from '../../models/accounts/users';
import { recordEvents } from '../events/recordEvents';
import { queueInvitationPush } from '../notifications/memberPushes';
import { queueMessages, type Message } from '../notifications/messages';
import { consumeRateLimit } from '../rateLimits';
import { getSystem } from '../systems/getSystem';
import { assertValidExpiry, scheduleNextExpiry } from './expiry';
import { getMemberEventFields } from './memberEvents';
import { runAsMember, type ActorScope } from './runAsMember';

function assertCanInvite(
  memberships: Membership[],
  address: string,
  invitee: Account | undefined,
): void {
  const isDuplicate = memberships.some(({ status, inviteTarget, userId }) =>
    status === 'invited' ? inviteTarget === address : userId === invitee?.id,
  );
  if (isDuplicate) {
    throw new VaktaError('already_member', 'inviteTarget is already a member or invited');
  }
  if (memberships.length >= MAX_MEMBER_COUNT) {
    throw new VaktaError(
      'member_limit_reached',
      `a system has at most ${MAX_MEMBER_COUNT} members, including invitations`,
    );
  }
}

async function notifyInvitee(
  { transaction, now }: ActorScope,
  requester: Requester,
  invitation: Membership,
  invitee: Account | undefined,
): Promise<void> {
  const { id: invitationId, inviteTarget: address, role } = invitation;
  const inviterName = requester.name;
  const { name: systemName } = await getSystem(transaction, requester, now);
  const { language } = invitee ?? requester;
  const content = renderInvitationMessage({ inviterName, systemName, role, address }, language);
  const channel = isEmailAddress(address) ? 'email' : 'sms';
  const message: Message = { channel, recipient: address, language, invitationId, ...content };
  await queueMessages(transaction, [message], now);
  if (invitee) {
    await queueInvitationPush(transaction, invitation, { userId: invitee.id, inviterName }, now);
  }
}

export async function inviteMember(
  context: ServerContext,
  requester: Requester,
  { inviteTarget, role, expiresAt }: InviteMemberRequest,
): Promise<Membership> {
  const { systemId, userId } = requester;
  await consumeRateLimit(context, 'invitationsPerUser', userId);
  return runAsMember(context, requester, 'manageMembers', async (scope, memberships) => {
    const { transaction, actor, now } = scope;
    assertValidExpiry(role, expiresAt, now);
    const accounts = await listAccountsByAddress(transaction, inviteTarget);
    const invitee = accounts.find(
      ({ phone, isEmailVerified }) => phone === inviteTarget || isEmailVerified,
    );
    assertCanInvite(memberships, inviteTarget, invitee);

    const invitation = await insertMembership(transaction, {
      systemId,
      role,
      inviteTarget,
      expiresAt,
      invitedBy: userId,
      createdAt: now,
    });
    const eventFields = getMemberEventFields(invitation, actor);
    await recordEvents(transaction, systemId, [{ code: 'member_invited', ...eventFields }], now);
    await scheduleNextExpiry(transaction, systemId);
    await notifyInvitee(scope, requester, invitation, invitee);
    return invitation;
  });
}
