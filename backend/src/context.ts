import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { OutageMonitor } from './db/outageMonitor';
import type { Subscriptions } from './db/subscriptions';
import type { Gateways } from './gateways/interfaces';
import type { Metrics } from './metrics';

/** What an entry point constructs and passes to `createServer`. */
export interface ServerDependencies {
  pool: Pool;
  clock: Clock;
  gateways: Gateways;
  config: ServerConfig;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  metrics: Metrics;
  subscriptions: Subscriptions;
  outageMonitor: OutageMonitor;
}

/** The part of the context that the operator's commands also have. */
export type DatabaseContext = Pick<ServerDependencies, 'pool' | 'clock'>;
