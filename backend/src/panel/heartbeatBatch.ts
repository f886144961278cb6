import type { Queryable } from '../db/pool';
import { storeHeartbeats, type Heartbeat } from '../models/panels/heartbeats';
import { recordReadings } from '../models/panels/readings';
import type { TaskGroup } from './taskGroup';

const FLUSH_INTERVAL_MS = 50;
/** Bounds how long one statement's parameters and result block the event loop. */
const MAX_BATCH_SIZE = 500;
const MAX_RUNNING_BATCH_COUNT = 3;

/** Collects each panel's newest heartbeat. The first one after an idle period is stored at once. */
export function createHeartbeatBatch(database: Queryable, taskGroup: TaskGroup) {
  const heartbeatBySerial = new Map<string, Heartbeat>();
  let runningBatchCount = 0;
  let intervalTimer: NodeJS.Timeout | undefined;

  async function storeBatch(): Promise<void> {
    runningBatchCount += 1;
    const heartbeats = [...heartbeatBySerial.values()].slice(0, MAX_BATCH_SIZE);
    for (const { serial } of heartbeats) heartbeatBySerial.delete(serial);
    try {
      await taskGroup.retryOperation(async () =>
        recordReadings(database, await storeHeartbeats(database, heartbeats)),
      );
    } finally {
      runningBatchCount -= 1;
      if (heartbeatBySerial.size >= MAX_BATCH_SIZE) flushHeartbeats();
      else intervalTimer ??= setTimeout(flushHeartbeats, FLUSH_INTERVAL_MS).unref();
    }
  }

  /** Starts storing the collected heartbeats. Only a full batch starts beside a running one. */
  function flushHeartbeats(): void {
    clearTimeout(intervalTimer);
    intervalTimer = undefined;
    while (
      runningBatchCount < MAX_RUNNING_BATCH_COUNT &&
      heartbeatBySerial.size >= (runningBatchCount === 0 ? 1 : MAX_BATCH_SIZE)
    ) {
      taskGroup.trackTask(storeBatch());
    }
  }

  function addHeartbeat(heartbeat: Heartbeat): void {
    const collectedEpoch = heartbeatBySerial.get(heartbeat.serial)?.epoch ?? 0;
    if (heartbeat.epoch >= collectedEpoch) heartbeatBySerial.set(heartbeat.serial, heartbeat);
    if (!intervalTimer || heartbeatBySerial.size >= MAX_BATCH_SIZE) flushHeartbeats();
  }

  return { addHeartbeat, flushHeartbeats };
}

export type HeartbeatBatch = ReturnType<typeof createHeartbeatBatch>;
