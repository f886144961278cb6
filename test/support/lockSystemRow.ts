import { onTestFinished } from 'vitest';
import { waitUntil } from './waitUntil';

/** Blocks every write to the system until `releaseLock` is called. */
export async function lockSystemRow({ context: { pool } }, systemId) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM systems WHERE id = $1 FOR UPDATE', [systemId]);
  const waiterSql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`;
  return {
    waitForWriters: (writerCount) =>
      waitUntil(async () => (await pool.query(waiterSql)).rowCount >= writerCount),
    releaseLock: () => client.query('COMMIT'),
  };
}
