import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

/** The one LISTEN channel. A notification's payload is its topic. */
export const NOTIFY_CHANNEL = 'vakta';

const RECONNECT_DELAY_MS = 500;

/** Nothing publishes `connection`, so it fires only when LISTEN connects. */
type Topic = 'connection' | 'jobs' | `system:${string}` | `panel:${string}`;

export function createSubscriptions(pool: pg.Pool, logger: Logger) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isListening = false;
  let isStopped = false;

  async function connectClient(): Promise<void> {
    const nextClient = new pg.Client(pool.options);
    client = nextClient;
    nextClient.on('notification', ({ payload }) => emitter.emit(payload ?? '', false));
    nextClient.on('error', (error) =>
      logger.warn({ reason: error.message }, 'LISTEN connection failed'),
    );
    nextClient.once('end', scheduleReconnect);
    try {
      await nextClient.connect();
      await nextClient.query(`LISTEN ${NOTIFY_CHANNEL}`);
    } catch (error) {
      await nextClient.end();
      throw error;
    }
    isListening = true;
    // Notifications sent during the gap are lost, so every subscriber rereads its state.
    for (const topic of emitter.eventNames()) emitter.emit(topic, true);
  }

  function scheduleReconnect(): void {
    isListening = false;
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connectClient().catch((error: Error) =>
        logger.debug({ reason: error.message }, 'LISTEN reconnect failed'),
      );
    }, RECONNECT_DELAY_MS);
  }

  return {
    start: connectClient,
    async stop(): Promise<void> {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
    isListening: () => isListening,
    /** Calls `listener` on each notification of `topic`, and after LISTEN reconnects. */
    subscribe(topic: Topic, listener: (isReconnect: boolean) => void): () => void {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    /** Resolves once every notification committed before the call has been dispatched. */
    async flushNotifications(): Promise<void> {
      await client?.query('SELECT 1');
    },
  };
}

export type Subscriptions = ReturnType<typeof createSubscriptions>;
