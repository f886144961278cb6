import pg from 'pg';
import type { Logger } from 'pino';

/** A pool or a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 5_000;

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Idle connections stay open, so an alarm never waits for a handshake.
    idleTimeoutMillis: 0,
    // A network partition closes no socket. These timeouts free its connections and row locks.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Statements issued together on one connection run in order and share a round trip.
    pipeline: true,
  });
  pool.on('error', (error) =>
    logger.warn({ reason: error.message }, 'idle database connection failed'),
  );
  // A checked-out client emits its own error event, which would otherwise end the process.
  pool.on('connect', (client) =>
    client.on('error', (error) =>
      logger.debug({ reason: error.message }, 'database connection failed'),
    ),
  );
  return pool;
}

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.query('SELECT 1');
}
