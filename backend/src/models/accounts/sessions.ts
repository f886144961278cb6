import type { PushTokenRequest } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { ACCOUNT_COLUMNS_SQL, type Account } from './users';

export type SessionAccount = Account & { pushToken: string | null };

/** Returns the session's id. */
export async function insertSession(
  database: Queryable,
  userId: string,
  tokenHash: Buffer,
  createdAt: Date,
): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    'INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, tokenHash, createdAt],
  );
  return rows[0]!.id;
}

export async function findSessionAccount(
  database: Queryable,
  sessionId: string,
): Promise<SessionAccount | null> {
  const { rows } = await database.query<SessionAccount>(
    `SELECT ${ACCOUNT_COLUMNS_SQL}, push_token AS "pushToken"
     FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1`,
    [sessionId],
  );
  return rows[0] ?? null;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  excludedSessionId?: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    excludedSessionId,
  ]);
}

/** A token identifies a phone, so it moves here from any earlier session on that phone. */
export async function setPushToken(
  transaction: Transaction,
  sessionId: string,
  { token, platform }: PushTokenRequest,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [token]);
  await transaction.query(
    'UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = $1',
    [token],
  );
  await transaction.query('UPDATE sessions SET push_token = $2, push_platform = $3 WHERE id = $1', [
    sessionId,
    token,
    platform,
  ]);
}

export async function clearPushToken(database: Queryable, sessionId: string): Promise<void> {
  await database.query(
    'UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE id = $1',
    [sessionId],
  );
}
