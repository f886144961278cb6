import type { Language, Role } from '@vakta/core';
import type { Queryable } from '../../db/pool';

export interface Session {
  sessionId: string;
  userId: string;
  name: string;
  language: Language;
}

export interface SystemAccess {
  systemId: string;
  membershipId: string;
  role: Role;
}

/** The signed-in member who made a request. */
export type Requester = Session & SystemAccess;

/** The SQL condition under which a `memberships` row grants access at `nowPlaceholder`. */
export function buildActiveMembershipSql(nowPlaceholder: `$${number}`): string {
  return `memberships.status = 'active'
          AND (memberships.expires_at IS NULL OR memberships.expires_at > ${nowPlaceholder})`;
}

/** Finds the session of `tokenHash` and, if `systemId` is given, its user's access to that system. */
export async function findSessionAccess(
  database: Queryable,
  tokenHash: Buffer,
  systemId: string | null,
  now: Date,
) {
  const { rows } = await database.query<Session & { access: SystemAccess | null }>({
    name: 'findSessionAccess',
    text: `SELECT sessions.id AS "sessionId", users.id AS "userId", users.name, users.language,
             (SELECT json_build_object('systemId', system_id, 'membershipId', id, 'role', role)
              FROM memberships
              WHERE system_id = $2 AND user_id = users.id AND ${buildActiveMembershipSql('$3')}) AS access
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1`,
    values: [tokenHash, systemId, now],
  });
  return rows[0] ?? null;
}
