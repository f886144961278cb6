import type { Queryable } from '../../db/pool';

/** Counts one hit. A counter whose window ended by `now` starts a window that ends at `resetsAt`. */
export async function incrementCounter(
  database: Queryable,
  name: string,
  keyHash: Buffer,
  now: Date,
  resetsAt: Date,
) {
  const { rows } = await database.query<{ totalHits: number; resetTime: Date }>(
    `INSERT INTO rate_limit_counters AS counter (name, key_hash, hit_count, resets_at)
     VALUES ($1, $2, 1, $4)
     ON CONFLICT (name, key_hash) DO UPDATE
     SET hit_count = CASE WHEN counter.resets_at > $3 THEN counter.hit_count + 1 ELSE 1 END,
         resets_at = CASE WHEN counter.resets_at > $3 THEN counter.resets_at ELSE $4 END
     RETURNING hit_count AS "totalHits", resets_at AS "resetTime"`,
    [name, keyHash, now, resetsAt],
  );
  return rows[0]!;
}

export async function decrementCounter(
  database: Queryable,
  name: string,
  keyHash: Buffer,
): Promise<void> {
  await database.query(
    `UPDATE rate_limit_counters SET hit_count = hit_count - 1
     WHERE name = $1 AND key_hash = $2 AND hit_count > 0`,
    [name, keyHash],
  );
}

export async function deleteCounter(
  database: Queryable,
  name: string,
  keyHash: Buffer,
): Promise<void> {
  await database.query('DELETE FROM rate_limit_counters WHERE name = $1 AND key_hash = $2', [
    name,
    keyHash,
  ]);
}

export async function deleteExpiredCounters(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM rate_limit_counters WHERE resets_at <= $1', [now]);
}
