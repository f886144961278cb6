import { HOUR_MS } from '@vakta/core';
import { deleteExpiredReadings } from '../../services/panels/readingHistory';
import { defineJobHandler } from '../jobHandler';

export const readingRetentionHandler = defineJobHandler({
  type: 'reading_retention',
  concurrency: 1,
  intervalMs: HOUR_MS,
  async runJob(context) {
    const hasMore = await deleteExpiredReadings(context);
    if (hasMore) return { runAtMs: context.clock.now() };
  },
});
