import {
  canRoleExpire,
  hasPermission,
  type EventDraft,
  type Membership,
  type UpdateMemberRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { updateMembership } from '../../models/accounts/memberships';
import { recordEvents } from '../events/recordEvents';
import { assertValidExpiry, scheduleNextExpiry } from './expiry';
import { getMemberEventFields } from './memberEvents';
import { assertNotOwner, cancelMemberInvitations } from './removeMember';
import { getMembership, runAsMember } from './runAsMember';

/** Changes the role or end date of a member or invitation. Promotion to admin removes the end date. */
export function updateMember(
  context: ServerContext,
  requester: Requester,
  membershipId: string,
  input: UpdateMemberRequest,
): Promise<Membership> {
  return runAsMember(context, requester, 'manageMembers', async (scope, memberships) => {
    const { transaction, actor, now } = scope;
    const previous = getMembership(memberships, membershipId);
    assertNotOwner(previous);
    const { role = previous.role, expiresAt = canRoleExpire(role) ? previous.expiresAt : null } =
      input;
    assertValidExpiry(role, expiresAt, now);
    const membership = { ...previous, role, expiresAt };
    await updateMembership(transaction, membership);

    const { params, ...fields } = getMemberEventFields(membership, actor);
    const events: EventDraft[] = [];
    if (role !== previous.role) {
      events.push({
        ...fields,
        code: 'member_role_changed',
        params: { ...params, oldRole: previous.role },
      });
    }
    if (expiresAt !== previous.expiresAt) {
      events.push({ ...fields, code: 'member_expiry_changed', params: { ...params, expiresAt } });
    }
    await recordEvents(transaction, membership.systemId, events, now);
    if (!hasPermission(role, 'manageMembers')) await cancelMemberInvitations(scope, membership);
    await scheduleNextExpiry(transaction, membership.systemId);
    return membership;
  });
}
