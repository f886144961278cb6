import type { DatabaseContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import { lockSystem, type LockedSystem } from '../../models/systems/systemLock';
import { createSystemNotFoundError } from './getSystem';

export interface SystemScope {
  transaction: Transaction;
  system: LockedSystem;
  /** Read after the lock was acquired. */
  now: Date;
}

/** Runs `operation` in a transaction that holds the system lock. Throws 404 for a deleted system. */
export function runWithSystemLock<Result>(
  { pool, clock }: DatabaseContext,
  systemId: string,
  operation: (scope: SystemScope) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (transaction) => {
    const system = await lockSystem(transaction, systemId);
    if (!system) throw createSystemNotFoundError(systemId);
    return operation({ transaction, system, now: new Date(clock.now()) });
  });
}
