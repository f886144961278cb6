import { VaktaError } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { updateMembership } from '../../models/accounts/memberships';
import { deleteSystem, updateSystem } from '../../models/systems/systems';
import { scheduleHistoryRemoval } from '../events/history';
import { recordEvents } from '../events/recordEvents';
import { getMemberEventFields } from '../members/memberEvents';
import { getMembership, runAsMember } from '../members/runAsMember';
import { detachPanel } from '../panels/attachment';

/** Makes an active member the owner, without an end date. The previous owner becomes an admin. */
export function transferOwnership(
  context: ServerContext,
  requester: Requester,
  membershipId: string,
): Promise<void> {
  const { systemId } = requester;
  return runAsMember(context, requester, 'transferOwnership', async (scope, memberships) => {
    const { transaction, actor, now } = scope;
    const recipient = getMembership(memberships, membershipId);
    if (recipient.role === 'owner') {
      throw new VaktaError('conflict', 'membershipId is already the owner');
    }
    if (!recipient.userId) {
      throw new VaktaError('member_not_active', 'membershipId is a pending invitation');
    }

    const newOwner = { ...recipient, role: 'owner' as const, expiresAt: null };
    const previousOwner = getMembership(memberships, requester.membershipId);
    await updateMembership(transaction, { ...previousOwner, role: 'admin' });
    await updateMembership(transaction, newOwner);
    await updateSystem(transaction, systemId, { ownerId: recipient.userId });
    const eventFields = getMemberEventFields(newOwner, actor);
    await recordEvents(
      transaction,
      systemId,
      [{ code: 'ownership_transferred', ...eventFields }],
      now,
    );
  });
}

/** Releases the panel and cameras, and deletes everything except the history. */
export function removeSystem(context: ServerContext, requester: Requester): Promise<void> {
  const { systemId } = requester;
  return runAsMember(context, requester, 'deleteSystem', async ({ transaction, now }) => {
    await detachPanel(context, transaction, systemId);
    await scheduleHistoryRemoval(transaction, systemId, now);
    await deleteSystem(transaction, systemId);
  });
}
