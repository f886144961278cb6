import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { isTransientDatabaseError } from '../db/errors';
import { pingDatabase } from '../db/pool';

const PROBE_INTERVAL_MS = 200;

/** Tracks the asynchronous work of panel connections, so that a drain or shutdown can await it. */
export function createTaskGroup({ pool, logger, outageMonitor }: ServerContext) {
  const tasks = new Set<Promise<void>>();
  let databaseRecovery: Promise<void> | undefined;
  let isStopping = false;

  const isDatabaseReachable = () =>
    pingDatabase(pool).then(
      () => true,
      () => false,
    );

  async function waitForDatabase(): Promise<void> {
    do await sleep(PROBE_INTERVAL_MS);
    while (!isStopping && !(await isDatabaseReachable()));
    outageMonitor.recordOutage();
    databaseRecovery = undefined;
  }

  return {
    trackTask(operation: Promise<void>): void {
      const task = operation
        .catch((error: unknown) => logger.error({ err: error }, 'panel task failed'))
        .finally(() => tasks.delete(task));
      tasks.add(task);
    },
    /** Resolves with true if any task was running. */
    async waitForTasks(): Promise<boolean> {
      const hadTasks = tasks.size > 0;
      while (tasks.size > 0) await Promise.all(tasks);
      return hadTasks;
    },
    /** Repeats `operation` after each transient database error. All callers share one probe. */
    async retryOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
      for (;;) {
        try {
          return await operation();
        } catch (error) {
          if (isStopping || !isTransientDatabaseError(error)) throw error;
          outageMonitor.recordOutage();
          await (databaseRecovery ??= waitForDatabase());
        }
      }
    },
    stopRetries(): void {
      isStopping = true;
    },
  };
}

export type TaskGroup = ReturnType<typeof createTaskGroup>;
