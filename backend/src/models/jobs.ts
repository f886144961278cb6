import type { Queryable } from '../db/pool';
import { NOTIFY_CHANNEL } from '../db/subscriptions';

/** A job type's name, tagged with the type of its payload. */
export type JobType<Payload> = string & { readonly payloadType?: Payload };

export interface NewJob {
  type: string;
  payload: unknown;
  runAt: Date;
  /** At most one job exists per type and key; enqueueing another replaces it. */
  key?: string;
}

export interface ClaimedJob<Payload = unknown> {
  id: string;
  type: string;
  payload: Payload;
  runAt: Date;
  /** 1 on the first attempt. An attempt that ended in a crash counts. */
  attemptCount: number;
  leaseToken: string;
}

export function createJob<Payload>(
  type: JobType<Payload>,
  payload: NoInfer<Payload>,
  runAtMs: number,
  key?: string,
): NewJob {
  return { type, payload, runAt: new Date(runAtMs), key };
}

/** A statement that inserts the JSON `NewJob[]` in `$1`, after the `precedingQueries` of its WITH clause. */
export function buildEnqueueJobsSql(...precedingQueries: string[]): string {
  const insertion = `inserted_jobs AS (
    INSERT INTO jobs (type, key, payload, run_at)
    SELECT type, key, payload, "runAt"
    FROM jsonb_to_recordset($1) AS job (type text, key text, payload jsonb, "runAt" timestamptz)
    ON CONFLICT (type, key) DO UPDATE
    SET payload = excluded.payload, run_at = excluded.run_at, attempt_count = 0,
        lease_token = NULL, lease_expires_at = NULL
    RETURNING id)`;
  return `WITH ${[...precedingQueries, insertion].join(', ')}
          SELECT pg_notify('${NOTIFY_CHANNEL}', 'jobs') FROM inserted_jobs LIMIT 1`;
}

/** Inserts `jobs` and wakes the runners on commit, in one statement. */
export async function enqueueJobs(database: Queryable, jobs: NewJob[]): Promise<void> {
  if (jobs.length === 0) return;
  await database.query({
    name: 'enqueueJobs',
    text: buildEnqueueJobsSql(),
    values: [JSON.stringify(jobs)],
  });
}

/** Creates the single row of each periodic job type, unless it exists. */
export async function insertPeriodicJobs(
  database: Queryable,
  types: string[],
  runAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO jobs (type, key, payload, run_at)
     SELECT type, 'periodic', '{}', $2 FROM unnest($1::text[]) AS type
     ON CONFLICT DO NOTHING`,
    [types, runAt],
  );
}

// Leases use the database's clock, which every process shares.
const LEASE_EXPIRY_SQL = `clock_timestamp() + interval '2 seconds'`;
// A lease lost in a database crash equals an expired one, so its commit need not wait for the disk.
const ASYNC_COMMIT_SQL = `set_config('synchronous_commit', 'off', true)`;

export async function claimDueJobs(
  database: Queryable,
  slotCountByType: Map<string, number>,
  now: Date,
  excludedIds: string[],
): Promise<ClaimedJob[]> {
  const { rows } = await database.query<ClaimedJob>({
    name: 'claimDueJobs',
    text: `UPDATE jobs
           SET attempt_count = attempt_count + 1, lease_token = gen_random_uuid(),
               lease_expires_at = ${LEASE_EXPIRY_SQL}
           WHERE id = ANY (ARRAY(
             SELECT due.id
             FROM unnest($1::text[], $2::int[]) AS capacity (type, slot_count),
             LATERAL (
               SELECT id FROM jobs
               WHERE type = capacity.type AND run_at <= $3 AND id <> ALL ($4::uuid[])
                 AND (lease_expires_at IS NULL OR lease_expires_at < now())
               ORDER BY run_at LIMIT capacity.slot_count
               FOR UPDATE SKIP LOCKED) AS due))
           RETURNING id, type, payload, run_at AS "runAt", attempt_count AS "attemptCount",
                     lease_token AS "leaseToken", ${ASYNC_COMMIT_SQL}`,
    values: [[...slotCountByType.keys()], [...slotCountByType.values()], now, excludedIds],
  });
  return rows;
}

export async function findNextRunTime(
  database: Queryable,
  types: string[],
  after: Date,
): Promise<Date | null> {
  const { rows } = await database.query<{ runAt: Date | null }>({
    name: 'findNextRunTime',
    text: `SELECT min((SELECT min(run_at) FROM jobs WHERE type = job_type AND run_at > $2)) AS "runAt"
           FROM unnest($1::text[]) AS job_type`,
    values: [types, after],
  });
  return rows[0]?.runAt ?? null;
}

export async function renewLeases(database: Queryable, jobs: ClaimedJob[]): Promise<void> {
  await database.query(
    `UPDATE jobs SET lease_expires_at = ${LEASE_EXPIRY_SQL}
     WHERE id = ANY (ARRAY(
       SELECT id FROM jobs WHERE id = ANY ($1) AND lease_token = ANY ($2) FOR UPDATE SKIP LOCKED))
     RETURNING ${ASYNC_COMMIT_SQL}`,
    [jobs.map((job) => job.id), jobs.map((job) => job.leaseToken)],
  );
}

/** Resolves with false if the job was replaced or claimed by another runner meanwhile. */
export async function deleteClaimedJob(database: Queryable, job: ClaimedJob): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'deleteClaimedJob',
    text: 'DELETE FROM jobs WHERE id = $1 AND lease_token = $2',
    values: [job.id, job.leaseToken],
  });
  return rowCount === 1;
}

export async function rescheduleClaimedJob(
  database: Queryable,
  job: ClaimedJob,
  runAt: Date,
  attemptCount: number,
): Promise<void> {
  await database.query(
    `UPDATE jobs
     SET run_at = $3, attempt_count = $4, payload = $5, lease_token = NULL, lease_expires_at = NULL
     WHERE id = $1 AND lease_token = $2`,
    [job.id, job.leaseToken, runAt, attemptCount, JSON.stringify(job.payload)],
  );
}
