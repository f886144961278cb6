import {
  assertPermission,
  VaktaError,
  type Actor,
  type Membership,
  type Permission,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import type { Requester } from '../../models/accounts/access';
import { listMemberships } from '../../models/accounts/memberships';
import { runWithSystemLock, type SystemScope } from '../systems/runWithSystemLock';
import { endExpiredMemberships } from './expiry';

/** A transaction that holds the system's lock on behalf of `actor`. */
export interface ActorScope {
  transaction: Transaction;
  actor: Actor;
  now: Date;
}

export type MemberScope = ActorScope & SystemScope;

export function getMembership(memberships: Membership[], membershipId: string): Membership {
  const membership = memberships.find(({ id }) => id === membershipId);
  if (!membership) {
    throw new VaktaError('not_found', 'membershipId matches no member of this system');
  }
  return membership;
}

/**
 * Runs `operation` under the system's lock, after checking `permission` again there, so that a
 * member who is concurrently removed or demoted changes nothing.
 */
export function runAsMember<Result>(
  context: ServerContext,
  { systemId, membershipId, userId, name }: Requester,
  permission: Permission,
  operation: (scope: MemberScope, memberships: Membership[]) => Promise<Result>,
): Promise<Result> {
  return runWithSystemLock(context, systemId, async ({ transaction, system, now }) => {
    await endExpiredMemberships(transaction, systemId, now);
    const memberships = await listMemberships(transaction, systemId, now);
    assertPermission(getMembership(memberships, membershipId).role, permission);
    return operation({ transaction, system, actor: { userId, name }, now }, memberships);
  });
}
