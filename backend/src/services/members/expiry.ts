import { canRoleExpire, createValidationError, type Role } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import {
  deleteExpiredMemberships,
  findNextMembershipDeadline,
} from '../../models/accounts/memberships';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import { recordEvents } from '../events/recordEvents';
import { getMemberEventFields } from './memberEvents';

export const MEMBERSHIP_EXPIRY_JOB: JobType<{ systemId: string }> = 'membership_expiry';

export function assertValidExpiry(
  role: Role,
  expiresAt: string | null | undefined,
  now: Date,
): void {
  if (!expiresAt) return;
  const field = 'expiresAt';
  if (!canRoleExpire(role)) {
    throw createValidationError([
      { field, rule: 'invalid', message: `expiresAt must be null for role ${role}` },
    ]);
  }
  if (new Date(expiresAt) <= now) {
    const message = `expiresAt must be in the future; received ${expiresAt}`;
    throw createValidationError([{ field, rule: 'futureDate', message }]);
  }
}

/**
 * Deletes a locked system's expired memberships and invitations. Access checks compare
 * `expires_at` themselves, so access ends on time even if this runs late.
 */
export async function endExpiredMemberships(
  transaction: Transaction,
  systemId: string,
  now: Date,
): Promise<void> {
  const expiredMemberships = await deleteExpiredMemberships(transaction, systemId, now);
  await recordEvents(
    transaction,
    systemId,
    expiredMemberships
      .filter(({ status }) => status === 'active')
      .map((membership) => ({ code: 'member_expired', ...getMemberEventFields(membership, null) })),
    now,
  );
}

/** Moves the system's single expiry job to its earliest deadline. */
export async function scheduleNextExpiry(
  transaction: Transaction,
  systemId: string,
): Promise<void> {
  const deadline = await findNextMembershipDeadline(transaction, systemId);
  if (!deadline) return;
  await enqueueJobs(transaction, [
    createJob(MEMBERSHIP_EXPIRY_JOB, { systemId }, deadline.getTime(), systemId),
  ]);
}
