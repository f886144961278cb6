import type { AlarmInput } from '@vakta/core';
import type { DatabaseContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import { lockAlarmState } from '../../models/systems/alarmStates';
import { applyInput } from './applySystemChange';

/** Applies a job's `input`. Does nothing if the system has been deleted since the job was queued. */
export function commitTimerInput(
  context: DatabaseContext,
  systemId: string,
  input: AlarmInput,
): Promise<void> {
  return runInTransaction(context.pool, async (transaction) => {
    const locked = await lockAlarmState(transaction, 'id', systemId, new Date(context.clock.now()));
    if (locked) await applyInput(context, transaction, locked, input);
  });
}
