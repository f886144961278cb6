import type { Pool } from 'pg';
import type { Queryable } from './pool';

/** The tag keeps a pool from being passed where a transaction is required. */
export type Transaction = Queryable & { isTransaction: true };

export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const socket = client.connection.stream;
  let firstError: unknown;
  let isBroken = false;

  // Statements pipelined behind a failed one fail with 25P02, which would hide a transient cause.
  const query = (async (...parameters: [string, unknown[]?]) => {
    if (firstError) throw firstError;
    // Statements issued in one tick share a system call.
    socket.cork();
    process.nextTick(() => socket.uncork());
    try {
      return await client.query(...parameters);
    } catch (error) {
      throw (firstError ??= error);
    }
  }) as Queryable['query'];

  try {
    const [, result] = await Promise.all([
      query('BEGIN'),
      operation({ query, isTransaction: true }),
    ]);
    await query('COMMIT');
    return result;
  } catch (error) {
    // A concurrent branch of `operation` must run no statement after the rollback.
    firstError ??= error;
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
