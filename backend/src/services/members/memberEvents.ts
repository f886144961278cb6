import type { Actor, Membership } from '@vakta/core';

/** The fields that every event about `membership` has. */
export function getMemberEventFields(membership: Membership, actor: Actor | null) {
  const { userId, userName, inviteTarget, role } = membership;
  return { actor, memberUserId: userId, params: { memberName: userName ?? inviteTarget, role } };
}
