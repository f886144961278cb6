import type { ArmMode, Language } from '@vakta/core';
import { NOTIFY_CHANNEL } from '../../db/subscriptions';
import type { Transaction } from '../../db/transaction';

export interface LockedSystem {
  id: string;
  name: string;
  timeZone: string;
  language: Language;
  armMode: ArmMode;
  panelSerial: string | null;
}

export type SystemKeyColumn = 'id' | 'panel_serial';

export async function lockSystemByKey(
  transaction: Transaction,
  keyColumn: SystemKeyColumn,
  key: string,
): Promise<LockedSystem | null> {
  const { rows } = await transaction.query<LockedSystem>({
    name: `lockSystem:${keyColumn}`,
    text: `UPDATE systems SET version = version + 1 WHERE ${keyColumn} = $1
           RETURNING id, name, time_zone AS "timeZone", language, arm_mode AS "armMode",
                     panel_serial AS "panelSerial", pg_notify($2, 'system:' || id)`,
    values: [key, NOTIFY_CHANNEL],
  });
  return rows[0] ?? null;
}

/**
 * Serializes all writes to `systemId` by locking its row until the transaction ends.
 * On commit, `version` has increased and pending status polls wake.
 */
export function lockSystem(
  transaction: Transaction,
  systemId: string,
): Promise<LockedSystem | null> {
  return lockSystemByKey(transaction, 'id', systemId);
}
