import type PQueue from 'p-queue';
import type { ServerContext } from '../context';
import type { HeartbeatBatch } from './heartbeatBatch';
import type { TaskGroup } from './taskGroup';

/** Priorities in `backgroundQueue`. A connected panel's events wait behind its status. */
export const BACKGROUND_PRIORITY = { status: 2, handshake: 1, outboxReread: 0 };

/** What the panel connections of one process share. */
export interface PanelContext extends ServerContext {
  /**
   * Runs the queries that every panel may need at the same moment on a fraction of the pool,
   * so that events, commands and jobs never wait behind them.
   */
  backgroundQueue: PQueue;
  heartbeatBatch: HeartbeatBatch;
  taskGroup: TaskGroup;
}
