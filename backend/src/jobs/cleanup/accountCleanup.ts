import { deleteExpiredCodes } from '../../models/accounts/oneTimeCodes';
import { deleteExpiredCounters } from '../../models/accounts/rateLimitCounters';
import { defineJobHandler } from '../jobHandler';

export const accountCleanupHandler = defineJobHandler({
  type: 'account_cleanup',
  concurrency: 1,
  intervalMs: 24 * 3600 * 1000,
  async runJob({ pool, clock }) {
    const now = new Date(clock.now());
    await deleteExpiredCodes(pool, now);
    await deleteExpiredCounters(pool, now);
  },
});
