import { DAY_MS } from '@vakta/core';
import { deleteExpiredCodes } from '../../models/accounts/oneTimeCodes';
import { deleteExpiredCounters } from '../../models/accounts/rateLimitCounters';
import { defineJobHandler } from '../jobHandler';

export const accountCleanupHandler = defineJobHandler({
  type: 'account_cleanup',
  concurrency: 1,
  intervalMs: DAY_MS,
  async runJob({ pool, clock }) {
    const now = new Date(clock.now());
    await deleteExpiredCodes(pool, now);
    await deleteExpiredCounters(pool, now);
  },
});
