import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code with the same `keyHash`. */
export async function upsertCode(
  database: Queryable,
  keyHash: Buffer,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO one_time_codes (key_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (key_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [keyHash, codeHash, expiresAt],
  );
}

/** Counts one attempt, and deletes the code if `codeHash` matches. The row lock serializes attempts. */
export async function consumeCode(
  transaction: Transaction,
  keyHash: Buffer,
  codeHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rows } = await transaction.query<{ isMatch: boolean }>(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE key_hash = $1 AND expires_at > $3 AND attempt_count < $4
     RETURNING code_hash = $2 AS "isMatch"`,
    [keyHash, codeHash, now, MAX_ATTEMPT_COUNT],
  );
  if (!rows[0]?.isMatch) return false;
  await transaction.query('DELETE FROM one_time_codes WHERE key_hash = $1', [keyHash]);
  return true;
}

export async function deleteExpiredCodes(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM one_time_codes WHERE expires_at <= $1', [now]);
}
