import { runInTransaction } from '../../db/transaction';
import { deleteExpiredCodes } from '../../models/accounts/oneTimeCodes';
import { deleteExpiredCounters } from '../../models/accounts/rateLimitCounters';
import { lockSystem } from '../../models/systemLock';
import {
  endExpiredMemberships,
  MEMBERSHIP_EXPIRY_JOB,
  scheduleNextExpiry,
} from '../../services/members/expiry';
import { defineJobHandler, type JobHandler } from '../jobHandler';

const membershipExpiryHandler = defineJobHandler({
  type: MEMBERSHIP_EXPIRY_JOB,
  concurrency: 1,
  runJob: ({ pool, clock }, { payload: { systemId } }) =>
    runInTransaction(pool, async (transaction) => {
      await lockSystem(transaction, systemId);
      await endExpiredMemberships(transaction, systemId, new Date(clock.now()));
      await scheduleNextExpiry(transaction, systemId);
    }),
});

const accountCleanupHandler = defineJobHandler({
  type: 'account_cleanup',
  concurrency: 1,
  intervalMs: 24 * 3600 * 1000,
  async runJob({ pool, clock }) {
    const now = new Date(clock.now());
    await deleteExpiredCodes(pool, now);
    await deleteExpiredCounters(pool, now);
  },
});

export const accountJobHandlers: JobHandler[] = [membershipExpiryHandler, accountCleanupHandler];
