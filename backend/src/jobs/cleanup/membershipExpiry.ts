import { runInTransaction } from '../../db/transaction';
import { lockSystem } from '../../models/systems/systemLock';
import {
  endExpiredMemberships,
  MEMBERSHIP_EXPIRY_JOB,
  scheduleNextExpiry,
} from '../../services/members/expiry';
import { defineJobHandler } from '../jobHandler';

export const membershipExpiryHandler = defineJobHandler({
  type: MEMBERSHIP_EXPIRY_JOB,
  concurrency: 1,
  runJob: ({ pool, clock }, { payload: { systemId } }) =>
    runInTransaction(pool, async (transaction) => {
      await lockSystem(transaction, systemId);
      await endExpiredMemberships(transaction, systemId, new Date(clock.now()));
      await scheduleNextExpiry(transaction, systemId);
    }),
});
