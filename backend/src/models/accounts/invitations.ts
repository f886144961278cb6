import type { Invitation } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import { buildActiveMembershipSql } from './access';
import { MEMBERSHIP_COLUMNS_SQL, MEMBERSHIP_DEADLINE_SQL } from './memberships';
import { buildVerifiedAddressesSql } from './users';

/** `$2` is the current time. */
const PENDING_INVITATION_SQL = `status = 'invited' AND ${MEMBERSHIP_DEADLINE_SQL} > $2`;

/** Returns the invitations to the user's verified addresses, from systems that the user is not in. */
export async function listInvitations(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Invitation[]> {
  const { rows } = await database.query<Invitation>(
    `SELECT ${MEMBERSHIP_COLUMNS_SQL}, systems.name AS "systemName", site_type AS "siteType",
            time_zone AS "timeZone", (SELECT name FROM users WHERE id = invited_by) AS "inviterName"
     FROM memberships JOIN systems ON systems.id = system_id
     WHERE ${PENDING_INVITATION_SQL}
       AND invite_target IN ${buildVerifiedAddressesSql('$1')}
       AND system_id NOT IN (SELECT system_id FROM memberships
                             WHERE user_id = $1 AND ${buildActiveMembershipSql('$2')})
     ORDER BY memberships.created_at DESC`,
    [userId, now],
  );
  return rows;
}

/** False once the invitation has been answered, been cancelled or expired. */
export async function isInvitationPending(
  database: Queryable,
  invitationId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM memberships WHERE id = $1 AND ${PENDING_INVITATION_SQL}`,
    [invitationId, now],
  );
  return rowCount === 1;
}
