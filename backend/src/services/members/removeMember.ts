import { VaktaError, type Membership } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { deleteMembership, deleteMemberInvitations } from '../../models/accounts/memberships';
import { recordEvents } from '../events/recordEvents';
import { getMemberEventFields } from './memberEvents';
import { getMembership, runAsMember, type ActorScope } from './runAsMember';

export function assertNotOwner({ role }: Membership): void {
  if (role === 'owner') {
    throw new VaktaError('owner_protected', "the owner's membership changes only by transfer");
  }
}

/** Cancels the invitations that the member sent, and any with which the member could rejoin. */
export async function cancelMemberInvitations(
  { transaction, actor, now }: ActorScope,
  membership: Membership,
): Promise<void> {
  const invitations = await deleteMemberInvitations(transaction, membership);
  await recordEvents(
    transaction,
    membership.systemId,
    invitations.map((invitation) => ({
      code: 'invitation_cancelled',
      ...getMemberEventFields(invitation, actor),
    })),
    now,
  );
}

export async function endMembership(
  scope: ActorScope,
  membership: Membership,
  code: 'member_left' | 'member_removed' | 'invitation_cancelled',
): Promise<void> {
  const { transaction, actor, now } = scope;
  await deleteMembership(transaction, membership.id);
  const eventFields = getMemberEventFields(membership, actor);
  await recordEvents(transaction, membership.systemId, [{ code, ...eventFields }], now);
  await cancelMemberInvitations(scope, membership);
}

/** Removes a member, cancels an invitation or, for the requester's own `membershipId`, leaves. */
export function removeMember(
  context: ServerContext,
  requester: Requester,
  membershipId: string,
): Promise<void> {
  const isLeaving = membershipId === requester.membershipId;
  return runAsMember(
    context,
    requester,
    isLeaving ? 'leaveSystem' : 'manageMembers',
    (scope, memberships) => {
      const membership = getMembership(memberships, membershipId);
      assertNotOwner(membership);
      const removalCode =
        membership.status === 'active' ? 'member_removed' : 'invitation_cancelled';
      return endMembership(scope, membership, isLeaving ? 'member_left' : removalCode);
    },
  );
}
