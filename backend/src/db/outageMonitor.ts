import type { Clock } from '../clock';
import type { Subscriptions } from './subscriptions';

/** Tracks the last time at which this process could not store panel messages. */
export function createOutageMonitor(clock: Clock, subscriptions: Subscriptions) {
  let lastOutageMs = clock.now();

  function recordOutage(): void {
    lastOutageMs = clock.now();
  }

  // LISTEN connects at process start and at the end of each database outage.
  subscriptions.subscribe('connection', recordOutage);

  return {
    recordOutage,
    /** The current time while the database is unreachable. */
    getLastOutageMs: () => (subscriptions.isListening() ? lastOutageMs : clock.now()),
  };
}

export type OutageMonitor = ReturnType<typeof createOutageMonitor>;
