import type { Actor, Membership } from '@vakta/core';

/** The fields that every event about `membership` has. */
export function getMemberEventFields(membership: Membership, actor: Actor | null) {
  const { userId, userName, inviteTarget, role } = membership;
  const params = userId
    ? { memberName: userName, role }
    : { memberName: inviteTarget, role, isInvitation: true as const };
  return { actor, memberUserId: userId, params };
}
