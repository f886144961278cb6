import type { Server } from 'node:http';
import type { ServerContext, ServerDependencies } from './context';
import { createApp } from './createApp';
import { createOutageMonitor } from './db/outageMonitor';
import { createSubscriptions } from './db/subscriptions';
import { jobHandlers } from './jobs';
import { createJobRunner } from './jobs/jobRunner';
import { createMetrics } from './metrics';
import { createPanelEndpoint } from './panel/panelEndpoint';

/** Assembles the backend. The entry point owns the HTTP server that serves `app`, and the pool. */
export function createServer(dependencies: ServerDependencies) {
  const subscriptions = createSubscriptions(dependencies.pool, dependencies.logger);
  const context: ServerContext = {
    ...dependencies,
    subscriptions,
    outageMonitor: createOutageMonitor(dependencies.clock, subscriptions),
    metrics: createMetrics(),
  };
  const jobRunner = createJobRunner(context, jobHandlers);
  const panelEndpoint = createPanelEndpoint(context);

  return {
    context,
    app: createApp(context),
    /** Starts background work and accepts panel connections on `httpServer`. */
    async start(httpServer: Server): Promise<void> {
      await subscriptions.start();
      panelEndpoint.start(httpServer);
      await jobRunner.start();
    },
    async stop(): Promise<void> {
      await panelEndpoint.stop();
      await jobRunner.stop();
      await subscriptions.stop();
    },
    /** Finishes received panel messages and due jobs. Resolves with true if there were any. */
    async drainWork(): Promise<boolean> {
      await subscriptions.flushNotifications();
      const hadMessages = await panelEndpoint.drainMessages();
      return (await jobRunner.drainJobs()) || hadMessages;
    },
  };
}
