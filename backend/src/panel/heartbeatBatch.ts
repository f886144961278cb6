import type { Queryable } from '../db/pool';
import { storeHeartbeats, type Heartbeat } from '../models/panels/heartbeats';
import { recordReadings } from '../models/panels/readings';
import type { TaskGroup } from './taskGroup';

const FLUSH_INTERVAL_MS = 50;

/** Collects each panel's newest heartbeat. The first one after an idle period is stored at once. */
export function createHeartbeatBatch(database: Queryable, taskGroup: TaskGroup) {
  const heartbeatBySerial = new Map<string, Heartbeat>();
  let isFlushing = false;
  let intervalTimer: NodeJS.Timeout | undefined;

  async function storeBatch(): Promise<void> {
    isFlushing = true;
    const heartbeats = [...heartbeatBySerial.values()];
    heartbeatBySerial.clear();
    try {
      await taskGroup.retryOperation(async () =>
        recordReadings(database, await storeHeartbeats(database, heartbeats)),
      );
    } finally {
      isFlushing = false;
      intervalTimer = setTimeout(flushHeartbeats, FLUSH_INTERVAL_MS).unref();
    }
  }

  /** Starts storing the collected heartbeats, unless a flush is running. */
  function flushHeartbeats(): void {
    clearTimeout(intervalTimer);
    intervalTimer = undefined;
    if (!isFlushing && heartbeatBySerial.size > 0) taskGroup.trackTask(storeBatch());
  }

  function addHeartbeat(heartbeat: Heartbeat): void {
    const collectedEpoch = heartbeatBySerial.get(heartbeat.serial)?.epoch ?? 0;
    if (heartbeat.epoch >= collectedEpoch) heartbeatBySerial.set(heartbeat.serial, heartbeat);
    if (!intervalTimer) flushHeartbeats();
  }

  return { addHeartbeat, flushHeartbeats };
}

export type HeartbeatBatch = ReturnType<typeof createHeartbeatBatch>;
