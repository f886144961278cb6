import type { ServerContext } from '../context';
import type { ClaimedJob, JobType } from '../models/jobs';

export interface JobHandler<Payload = unknown> {
  type: JobType<Payload>;
  /** The most jobs of this type that one process runs at a time. */
  concurrency: number;
  /** Makes the type a single job that the runner creates and repeats. */
  intervalMs?: number;
  /**
   * Runs at least once, so it must be idempotent. Returning `runAtMs` runs the job again
   * at that time. Throwing retries it with backoff, without limit.
   */
  runJob(context: ServerContext, job: ClaimedJob<Payload>): Promise<{ runAtMs: number } | void>;
}

export function defineJobHandler<Payload>(handler: JobHandler<Payload>): JobHandler {
  return handler;
}
