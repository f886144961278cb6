import { setMaxListeners } from 'node:events';
import type { CancelTimer } from '../clock';
import type { ServerContext } from '../context';
import { createPool } from '../db/pool';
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
/** How long `stop` lets running jobs finish before it aborts their signal. */
const STOP_TIMEOUT_MS = 2000;
// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export function createJobRunner(context: ServerContext, handlers: JobHandler[]) {
  const { clock, logger, subscriptions } = context;
  // A dedicated connection: behind a saturated shared pool, claims would wait and leases expire.
  const pool = createPool(context.pool.options.connectionString!, 1, logger);
  const stopController = new AbortController();
  setMaxListeners(0, stopController.signal);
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
    const execution = executeJob(context, handler, job, stopController.signal)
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
    jobs.sort((left, right) => left.runAt.getTime() - right.runAt.getTime());
    for (const handler of handlers) {
      for (const job of jobs) if (job.type === handler.type) startJob(handler, job);
    }
    if (isClaimRequested) return;
    const nextRunTime = await findNextRunTime(pool, [...slotCountByType.keys()], now);
    cancelDueTimer?.();
    if (nextRunTime) {
      cancelDueTimer = clock.setTimer(
        requestClaim,
        Math.min(nextRunTime.getTime() - clock.now(), MAX_TIMER_DELAY_MS),
      );
    }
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
    /** Claims no further job, and finishes or releases the running ones. */
    async stop(): Promise<void> {
      isRunning = false;
      unsubscribe?.();
      const abortTimer = setTimeout(() => stopController.abort(), STOP_TIMEOUT_MS);
      await waitForExecutions();
      clearTimeout(abortTimer);
      clearInterval(pollTimer);
      cancelDueTimer?.();
      if (!pool.ending) await pool.end();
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
