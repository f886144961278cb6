import { INVITATION_LIFETIME_SEC, ROLES, type Membership } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import { buildIsoTimeSql } from '../isoTime';
import { buildVerifiedAddressesSql } from './users';

export const MEMBERSHIP_COLUMNS_SQL = `memberships.id, system_id AS "systemId", user_id AS "userId",
  (SELECT name FROM users WHERE users.id = user_id) AS "userName", role, status,
  invite_target AS "inviteTarget", ${buildIsoTimeSql('expires_at')} AS "expiresAt",
  ${buildIsoTimeSql('memberships.created_at')} AS "createdAt"`;

/** When a row ends by itself: at its end date or, for an invitation, at the end of its lifetime. */
export const MEMBERSHIP_DEADLINE_SQL = `least(expires_at, CASE WHEN status = 'invited'
  THEN memberships.created_at + interval '${INVITATION_LIFETIME_SEC} seconds' END)`;

async function queryMemberships(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<Membership[]> {
  const { rows } = await database.query<Membership>(text, values);
  return rows;
}

/** Returns active members by role, then invitations. */
export function listMemberships(database: Queryable, systemId: string, now: Date) {
  return queryMemberships(
    database,
    `SELECT ${MEMBERSHIP_COLUMNS_SQL} FROM memberships
     WHERE system_id = $1 AND coalesce(${MEMBERSHIP_DEADLINE_SQL} > $2, true)
     ORDER BY status, array_position($3, role), created_at`,
    [systemId, now, ROLES],
  );
}

export function listUserMemberships(database: Queryable, userId: string) {
  return queryMemberships(
    database,
    `SELECT ${MEMBERSHIP_COLUMNS_SQL} FROM memberships WHERE user_id = $1`,
    [userId],
  );
}

type NewMembership = Pick<Membership, 'systemId' | 'role' | 'inviteTarget'> & {
  /** Absent for an invitation. */
  userId?: string;
  invitedBy?: string;
  expiresAt?: string | null;
  createdAt: Date;
};

export async function insertMembership(
  database: Queryable,
  row: NewMembership,
): Promise<Membership> {
  const status = row.userId ? 'active' : 'invited';
  const [membership] = await queryMemberships(
    database,
    `INSERT INTO memberships
       (system_id, user_id, role, status, invite_target, invited_by, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${MEMBERSHIP_COLUMNS_SQL}`,
    [
      row.systemId,
      row.userId,
      row.role,
      status,
      row.inviteTarget,
      row.invitedBy,
      row.expiresAt,
      row.createdAt,
    ],
  );
  return membership!;
}

export async function updateMembership(
  database: Queryable,
  { id, userId, role, status, expiresAt }: Membership,
): Promise<void> {
  await database.query(
    'UPDATE memberships SET user_id = $2, role = $3, status = $4, expires_at = $5 WHERE id = $1',
    [id, userId, role, status, expiresAt],
  );
}

export async function deleteMembership(database: Queryable, membershipId: string): Promise<void> {
  await database.query('DELETE FROM memberships WHERE id = $1', [membershipId]);
}

export function deleteExpiredMemberships(database: Queryable, systemId: string, now: Date) {
  return queryMemberships(
    database,
    `DELETE FROM memberships WHERE system_id = $1 AND ${MEMBERSHIP_DEADLINE_SQL} <= $2
     RETURNING ${MEMBERSHIP_COLUMNS_SQL}`,
    [systemId, now],
  );
}

/** Deletes the system's invitations from the member and to the member's verified addresses. */
export function deleteMemberInvitations(database: Queryable, { systemId, userId }: Membership) {
  return queryMemberships(
    database,
    `DELETE FROM memberships
     WHERE system_id = $1 AND status = 'invited'
       AND (invited_by = $2 OR invite_target IN ${buildVerifiedAddressesSql('$2')})
     RETURNING ${MEMBERSHIP_COLUMNS_SQL}`,
    [systemId, userId],
  );
}

export async function findNextMembershipDeadline(
  database: Queryable,
  systemId: string,
): Promise<Date | null> {
  const { rows } = await database.query<{ deadline: Date | null }>(
    `SELECT min(${MEMBERSHIP_DEADLINE_SQL}) AS deadline FROM memberships WHERE system_id = $1`,
    [systemId],
  );
  return rows[0]!.deadline;
}
