import type { Server } from 'node:http';
import type { ServerContext, ServerDependencies } from './context';
import { createApp } from './createApp';
import { createSubscriptions } from './db/subscriptions';
import { jobHandlers } from './jobs';
import { createJobRunner } from './jobs/jobRunner';
import { createMetrics } from './metrics';

/** Assembles the backend. The entry point owns the HTTP server that serves `app`, and the pool. */
export function createServer(dependencies: ServerDependencies) {
  const subscriptions = createSubscriptions(dependencies.pool, dependencies.logger);
  const context: ServerContext = { ...dependencies, subscriptions, metrics: createMetrics() };
  const jobRunner = createJobRunner(context, jobHandlers);

  return {
    context,
    app: createApp(context),
    /** Starts background work and accepts panel connections on `httpServer`. */
    async start(_httpServer: Server): Promise<void> {
      await subscriptions.start();
      await jobRunner.start();
    },
    async stop(): Promise<void> {
      await jobRunner.stop();
      await subscriptions.stop();
    },
    /** Finishes received panel messages and due jobs. Resolves with true if there were any. */
    async drainWork(): Promise<boolean> {
      await subscriptions.flushNotifications();
      return jobRunner.drainJobs();
    },
  };
}

export type VaktaServer = ReturnType<typeof createServer>;
