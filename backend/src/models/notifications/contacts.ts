import type { AlarmContact } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';

export function buildContactCountSql(systemIdSql: string): string {
  return `(SELECT count(*)::int FROM alarm_contacts WHERE system_id = ${systemIdSql})`;
}

export async function listContacts(database: Queryable, systemId: string): Promise<AlarmContact[]> {
  const { rows } = await database.query<AlarmContact>({
    name: 'listContacts',
    text: `SELECT id, system_id AS "systemId", label, phone, channels, order_index AS "order"
           FROM alarm_contacts WHERE system_id = $1 ORDER BY order_index`,
    values: [systemId],
  });
  return rows;
}

export async function replaceContacts(
  transaction: Transaction,
  systemId: string,
  contacts: AlarmContact[],
): Promise<void> {
  await transaction.query('DELETE FROM alarm_contacts WHERE system_id = $1', [systemId]);
  await transaction.query(
    `INSERT INTO alarm_contacts (system_id, id, label, phone, channels, order_index)
     SELECT $1, * FROM jsonb_to_recordset($2)
       AS contact (id uuid, label text, phone text, channels text[], "order" integer)`,
    [systemId, JSON.stringify(contacts)],
  );
}
