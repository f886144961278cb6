import type { CancelTimer } from '../clock';
import type { ServerContext } from '../context';
import {
  claimDueJobs,
  findNextRunTime,
  insertPeriodicJobs,
  renewLeases,
  type ClaimedJob,
} from '../models/jobs';
import { executeJob } from './executeJob';
import type { JobHandler } from './jobHandler';

/** Renews leases, and finds expired leases and jobs whose notification was lost. */
const POLL_INTERVAL_MS = 500;
// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export function createJobRunner(context: ServerContext, handlers: JobHandler[]) {
  const { pool, clock, logger, subscriptions } = context;
  const slotCountByType = new Map(
    handlers.map((handler) => [handler.type as string, handler.concurrency]),
  );
  const executions = new Map<ClaimedJob, Promise<void>>();
  let claimLoop: Promise<void> | undefined;
  let isClaimRequested = false;
  let isRunning = false;
  let startedJobCount = 0;
  let cancelDueTimer: CancelTimer | undefined;
  let pollTimer: NodeJS.Timeout | undefined;
  let unsubscribe: (() => void) | undefined;

  function logDatabaseFailure(error: Error): void {
    logger.warn({ reason: error.message }, 'job runner query failed; the next poll retries');
  }

  function adjustSlotCount(type: string, delta: number): void {
    slotCountByType.set(type, (slotCountByType.get(type) ?? 0) + delta);
  }

  function startJob(handler: JobHandler, job: ClaimedJob): void {
    startedJobCount += 1;
    adjustSlotCount(job.type, -1);
    const execution = executeJob(context, handler, job)
      .catch(logDatabaseFailure)
      .finally(() => {
        executions.delete(job);
        adjustSlotCount(job.type, 1);
        requestClaim();
      });
    executions.set(job, execution);
  }

  async function claimJobs(): Promise<void> {
    const now = new Date(clock.now());
    const runningIds = [...executions.keys()].map((job) => job.id);
    const jobs = await claimDueJobs(pool, slotCountByType, now, runningIds);
    for (const handler of handlers) {
      for (const job of jobs) if (job.type === handler.type) startJob(handler, job);
    }
    if (isClaimRequested) return;
    const nextRunTime = await findNextRunTime(pool, [...slotCountByType.keys()], now);
    cancelDueTimer?.();
    if (nextRunTime)
      cancelDueTimer = clock.setTimer(
        requestClaim,
        Math.min(nextRunTime.getTime() - clock.now(), MAX_TIMER_DELAY_MS),
      );
  }

  async function runClaimLoop(): Promise<void> {
    while (isClaimRequested && isRunning) {
      isClaimRequested = false;
      await claimJobs().catch(logDatabaseFailure);
    }
    claimLoop = undefined;
  }

  function requestClaim(): void {
    if (!isRunning) return;
    isClaimRequested = true;
    claimLoop ??= runClaimLoop();
  }

  function pollJobs(): void {
    if (executions.size > 0) renewLeases(pool, [...executions.keys()]).catch(logDatabaseFailure);
    requestClaim();
  }

  async function waitForExecutions(): Promise<void> {
    while (claimLoop || executions.size > 0) await Promise.all([claimLoop, ...executions.values()]);
  }

  return {
    async start(): Promise<void> {
      const periodicTypes = handlers
        .filter((handler) => handler.intervalMs)
        .map((handler) => handler.type);
      await insertPeriodicJobs(pool, periodicTypes, new Date(clock.now()));
      isRunning = true;
      unsubscribe = subscriptions.subscribe('jobs', requestClaim);
      pollTimer = setInterval(pollJobs, POLL_INTERVAL_MS);
      requestClaim();
    },
    /** Claims no further job and waits for the running ones. */
    async stop(): Promise<void> {
      isRunning = false;
      unsubscribe?.();
      await waitForExecutions();
      clearInterval(pollTimer);
      cancelDueTimer?.();
    },
    /** Runs every due job to its end. Resolves with true if any job ran meanwhile. */
    async drainJobs(): Promise<boolean> {
      const finishedJobCount = startedJobCount - executions.size;
      requestClaim();
      await waitForExecutions();
      return startedJobCount > finishedJobCount;
    },
  };
}
