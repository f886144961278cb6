import type { ServerContext } from '../context';
import { deleteClaimedJob, rescheduleClaimedJob, type ClaimedJob } from '../models/jobs';
import type { JobHandler } from './jobHandler';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 60_000;

/** Runs a claimed job, then deletes or reschedules its row. */
export async function executeJob(
  context: ServerContext,
  handler: JobHandler,
  job: ClaimedJob,
  signal: AbortSignal,
): Promise<void> {
  const { pool, clock, logger, metrics } = context;
  metrics.jobLagSeconds.observe({ type: job.type }, (clock.now() - job.runAt.getTime()) / 1000);
  let runAtMs: number | undefined;
  let { payload } = job;
  let attemptCount = 0;
  try {
    const result = await handler.runJob(context, job, signal);
    payload = result?.payload ?? payload;
    runAtMs = result?.runAtMs ?? (handler.intervalMs && clock.now() + handler.intervalMs);
  } catch (error) {
    // An interrupted job is due at once, for the next runner.
    if (signal.aborted) return rescheduleClaimedJob(pool, job, job.runAt, job.attemptCount);
    attemptCount = job.attemptCount;
    logger.error({ err: error, jobId: job.id, jobType: job.type, attemptCount }, 'job failed');
    runAtMs = clock.now() + Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1));
  }
  if (runAtMs === undefined) await deleteClaimedJob(pool, job);
  else await rescheduleClaimedJob(pool, { ...job, payload }, new Date(runAtMs), attemptCount);
}
