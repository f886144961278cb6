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
   * at that time, with `payload` if given. Throwing retries it with backoff, without limit.
   * `signal` aborts when the runner is stopping and the job has not ended in time.
   */
  runJob(
    context: ServerContext,
    job: ClaimedJob<Payload>,
    signal: AbortSignal,
  ): Promise<{ runAtMs: number; payload?: Payload } | void>;
}

export function defineJobHandler<Payload>(handler: JobHandler<Payload>): JobHandler {
  return handler;
}
