import type { Language, UpdateUserRequest } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';

/** A user's row, including the credentials that the API never returns. */
export interface Account {
  id: string;
  name: string;
  email: string | null;
  isEmailVerified: boolean;
  phone: string | null;
  passwordHash: string | null;
  language: Language;
  createdAt: Date;
}

export const ACCOUNT_COLUMNS_SQL = `users.id, name, email, is_email_verified AS "isEmailVerified", phone,
  password_hash AS "passwordHash", language, users.created_at AS "createdAt"`;

export function buildVerifiedAddressesSql(userIdPlaceholder: `$${number}`): string {
  return `(SELECT unnest(ARRAY[phone, CASE WHEN is_email_verified THEN email END])
           FROM users WHERE id = ${userIdPlaceholder})`;
}

type NewAccount = Pick<Account, 'name' | 'language' | 'createdAt'> &
  Partial<Pick<Account, 'email' | 'phone' | 'passwordHash'>>;

/** Returns null if another account has the email address or the phone number. */
export async function insertAccount(
  database: Queryable,
  account: NewAccount,
): Promise<Account | null> {
  const { rows } = await database.query<Account>(
    `INSERT INTO users (name, email, phone, password_hash, language, created_at)
     SELECT $1, $2, $3, $4, $5, $6 WHERE NOT EXISTS (SELECT FROM users WHERE email = $2)
     ON CONFLICT DO NOTHING
     RETURNING ${ACCOUNT_COLUMNS_SQL}`,
    [
      account.name,
      account.email,
      account.phone,
      account.passwordHash,
      account.language,
      account.createdAt,
    ],
  );
  return rows[0] ?? null;
}

/** Returns the accounts with this phone number or email address, a verified one first. */
export async function listAccountsByAddress(
  database: Queryable,
  address: string,
): Promise<Account[]> {
  const { rows } = await database.query<Account>(
    `SELECT ${ACCOUNT_COLUMNS_SQL} FROM users WHERE email = $1 OR phone = $1
     ORDER BY is_email_verified DESC`,
    [address],
  );
  return rows;
}

/** Serializes changes to one account's credentials, sessions and memberships. */
export async function lockAccount(
  transaction: Transaction,
  userId: string,
): Promise<Account | null> {
  const { rows } = await transaction.query<Account>(
    `SELECT ${ACCOUNT_COLUMNS_SQL} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  return rows[0] ?? null;
}

interface AccountChanges extends UpdateUserRequest {
  verifiedEmail?: string;
  phone?: string;
  passwordHash?: string;
}

export async function updateAccount(
  database: Queryable,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  await database.query(
    `UPDATE users
     SET name = coalesce($2, name), language = coalesce($3, language), email = coalesce($4, email),
         is_email_verified = is_email_verified OR $4 IS NOT NULL,
         phone = coalesce($5, phone), password_hash = coalesce($6, password_hash)
     WHERE id = $1`,
    [
      userId,
      changes.name,
      changes.language,
      changes.verifiedEmail,
      changes.phone,
      changes.passwordHash,
    ],
  );
}

/** Returns the systems that the user belongs to or has acted in, in locking order. */
export async function listUserSystemIds(database: Queryable, userId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT system_id AS id FROM memberships WHERE user_id = $1
     UNION SELECT system_id FROM events WHERE actor_user_id = $1 OR member_user_id = $1
     ORDER BY id`,
    [userId],
  );
  return rows.map(({ id }) => id);
}

export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
