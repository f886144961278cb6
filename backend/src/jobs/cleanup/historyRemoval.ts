import { deleteEventBatch } from '../../models/notifications/events';
import { HISTORY_REMOVAL_JOB } from '../../services/events/history';
import { defineJobHandler } from '../jobHandler';

const HISTORY_BATCH_SIZE = 2000;

export const historyRemovalHandler = defineJobHandler({
  type: HISTORY_REMOVAL_JOB,
  concurrency: 1,
  async runJob({ pool, clock }, { payload }) {
    const deletedCount = await deleteEventBatch(pool, payload.systemId, HISTORY_BATCH_SIZE);
    return deletedCount === HISTORY_BATCH_SIZE ? { runAtMs: clock.now() } : undefined;
  },
});
