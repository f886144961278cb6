import type { Transaction } from '../../db/transaction';
import { listSystemIdsWithActor } from '../../models/alarmStates';
import { applySystemChange, type AlarmContext } from './applySystemChange';

/** Removes a deleted account's name from every system's state, former memberships included. */
export async function eraseUserFromAlarmState(
  context: AlarmContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const systemId of await listSystemIdsWithActor(transaction, userId))
    await applySystemChange(context, transaction, systemId, { type: 'user_erased', userId });
}
