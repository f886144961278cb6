import type { Actor, Role } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildActiveMembershipSql } from '../accounts/access';

export interface CameraBindGrant {
  systemId: string;
  commandId: string;
  name: string;
  room: string;
  actor: Actor;
}

/** Also deletes the system's expired tokens. */
export async function insertBindToken(
  transaction: Transaction,
  token: CameraBindGrant & { tokenHash: Buffer; expiresAt: Date },
  now: Date,
): Promise<void> {
  const { tokenHash, systemId, commandId, actor, name, room, expiresAt } = token;
  await transaction.query(
    `WITH expired AS (DELETE FROM camera_bind_tokens WHERE system_id = $2 AND expires_at <= $8)
     INSERT INTO camera_bind_tokens (token_hash, system_id, command_id, issued_by, name, room, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [tokenHash, systemId, commandId, actor.userId, name, room, expiresAt, now],
  );
}

export async function findBindTokenSystemId(
  database: Queryable,
  tokenHash: Buffer,
): Promise<string | null> {
  const { rows } = await database.query<{ systemId: string }>(
    'SELECT system_id AS "systemId" FROM camera_bind_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  return rows[0]?.systemId ?? null;
}

/** Deletes and returns an unexpired token whose issuer still has one of `issuerRoles`. */
export async function consumeBindToken(
  transaction: Transaction,
  tokenHash: Buffer,
  issuerRoles: readonly Role[],
  now: Date,
): Promise<CameraBindGrant | null> {
  const { rows } = await transaction.query<CameraBindGrant>(
    `DELETE FROM camera_bind_tokens AS tokens
     USING memberships JOIN users ON users.id = memberships.user_id
     WHERE token_hash = $1 AND tokens.expires_at > $3
       AND memberships.system_id = tokens.system_id AND users.id = issued_by
       AND role = ANY ($2) AND ${buildActiveMembershipSql('$3')}
     RETURNING tokens.system_id AS "systemId", command_id AS "commandId", tokens.name, room,
               json_build_object('userId', users.id, 'name', users.name) AS actor`,
    [tokenHash, issuerRoles, now],
  );
  return rows[0] ?? null;
}
