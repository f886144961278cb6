import { deleteExpiredReadings } from '../../services/readings/readingHistory';
import { defineJobHandler } from '../jobHandler';

export const readingRetentionHandler = defineJobHandler({
  type: 'reading_retention',
  concurrency: 1,
  intervalMs: 3600_000,
  async runJob(context) {
    const hasMore = await deleteExpiredReadings(context);
    if (hasMore) return { runAtMs: context.clock.now() };
  },
});
