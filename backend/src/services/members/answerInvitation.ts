import { VaktaError } from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import type { Session } from '../../models/accounts/access';
import { listInvitations } from '../../models/accounts/invitations';
import { deleteMembership, updateMembership } from '../../models/accounts/memberships';
import { linkInvitationEvents } from '../../models/notifications/events';
import { lockSystem } from '../../models/systems/systemLock';
import { lockSessionAccount } from '../accounts/sessions';
import { recordEvents } from '../events/recordEvents';
import { endExpiredMemberships } from './expiry';
import { getMemberEventFields } from './memberEvents';

/** `duplicates` are the same system's invitations to the user's other address. */
async function getInvitation(
  transaction: Transaction,
  userId: string,
  invitationId: string,
  now: Date,
) {
  const invitations = await listInvitations(transaction, userId, now);
  const invitation = invitations.find(({ id }) => id === invitationId);
  if (!invitation) {
    throw new VaktaError('not_found', 'invitationId matches no invitation to this user');
  }
  const duplicates = invitations.filter(
    ({ id, systemId }) => id !== invitationId && systemId === invitation.systemId,
  );
  return { invitation, duplicates };
}

/** Reads the invitation to find its system, then again under that system's lock. */
async function lockInvitation(
  transaction: Transaction,
  session: Session,
  invitationId: string,
  now: Date,
) {
  await lockSessionAccount(transaction, session);
  const { invitation } = await getInvitation(transaction, session.userId, invitationId, now);
  await lockSystem(transaction, invitation.systemId);
  await endExpiredMemberships(transaction, invitation.systemId, now);
  const locked = await getInvitation(transaction, session.userId, invitationId, now);
  const addresses = [invitation, ...locked.duplicates].map(({ inviteTarget }) => inviteTarget);
  await linkInvitationEvents(transaction, invitation.systemId, session.userId, addresses);
  return locked;
}

export function acceptInvitation(
  { pool, clock }: ServerContext,
  session: Session,
  invitationId: string,
): Promise<void> {
  const { userId, name } = session;
  return runInTransaction(pool, async (transaction) => {
    const now = new Date(clock.now());
    const { invitation, duplicates } = await lockInvitation(
      transaction,
      session,
      invitationId,
      now,
    );
    const membership = { ...invitation, status: 'active' as const, userId, userName: name };
    await updateMembership(transaction, membership);
    for (const { id } of duplicates) await deleteMembership(transaction, id);
    const eventFields = getMemberEventFields(membership, { userId, name });
    await recordEvents(
      transaction,
      invitation.systemId,
      [{ code: 'invitation_accepted', ...eventFields }],
      now,
    );
  });
}

export function declineInvitation(
  { pool, clock }: ServerContext,
  session: Session,
  invitationId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date(clock.now());
    const { invitation } = await lockInvitation(transaction, session, invitationId, now);
    await deleteMembership(transaction, invitation.id);
    // The event has no actor, so that inviting a stranger does not reveal their name.
    const eventFields = getMemberEventFields(invitation, null);
    await recordEvents(
      transaction,
      invitation.systemId,
      [{ code: 'invitation_declined', ...eventFields, memberUserId: session.userId }],
      now,
    );
  });
}
