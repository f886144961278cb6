import { VaktaError, type PushTokenRequest, type SessionResponse, type User } from '@vakta/core';
import type { Clock } from '../../clock';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/pool';
import { runInTransaction, type Transaction } from '../../db/transaction';
import type { Session } from '../../models/accounts/access';
import {
  findSessionAccount,
  insertSession,
  setPushToken,
  type SessionAccount,
} from '../../models/accounts/sessions';
import { lockAccount } from '../../models/accounts/users';
import { generateSecret, hashSecret } from '../secrets';

export async function getSessionAccount(
  database: Queryable,
  sessionId: string,
): Promise<SessionAccount> {
  const account = await findSessionAccount(database, sessionId);
  if (!account) throw new VaktaError('invalid_session', 'session ended during the request');
  return account;
}

/** Locks the account, then throws 401 if a concurrent request has ended `session`. */
export async function lockSessionAccount(
  transaction: Transaction,
  session: Session,
): Promise<SessionAccount> {
  await lockAccount(transaction, session.userId);
  return getSessionAccount(transaction, session.sessionId);
}

export async function getSessionUser(database: Queryable, sessionId: string): Promise<User> {
  const { passwordHash, createdAt, ...fields } = await getSessionAccount(database, sessionId);
  return { ...fields, hasPassword: passwordHash !== null, createdAt: createdAt.toISOString() };
}

export async function startSession(
  database: Queryable,
  clock: Clock,
  userId: string,
): Promise<SessionResponse> {
  const token = generateSecret();
  const sessionId = await insertSession(database, userId, hashSecret(token), new Date(clock.now()));
  return { token, user: await getSessionUser(database, sessionId) };
}

export function registerPushToken(
  { pool }: ServerContext,
  sessionId: string,
  input: PushTokenRequest,
): Promise<void> {
  return runInTransaction(pool, (transaction) => setPushToken(transaction, sessionId, input));
}
