import type { BackendMessage } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import { NOTIFY_CHANNEL } from '../../db/subscriptions';
import type { Transaction } from '../../db/transaction';
import type { ConnectionKey } from './connections';

interface OutboxEntry {
  message: Extract<BackendMessage, { type: 'command' | 'config' }>;
  /** Null for a configuration. */
  deadline: string | null;
}

/** Also deletes expired commands and, if `message` is a configuration, the one that it replaces. */
export async function insertOutboxEntry(
  transaction: Transaction,
  serial: string,
  { message, deadline }: OutboxEntry,
  now: Date,
): Promise<void> {
  await transaction.query({
    name: 'insertOutboxEntry',
    text: `WITH obsolete AS (
             DELETE FROM panel_outbox
             WHERE serial = $1 AND sequence_number IN (
               SELECT sequence_number FROM panel_outbox
               WHERE serial = $1 AND coalesce(deadline <= $4, $3::timestamptz IS NULL)
               FOR UPDATE SKIP LOCKED))
           INSERT INTO panel_outbox (serial, message, deadline) VALUES ($1, $2, $3)
           RETURNING pg_notify($5, 'panel:' || serial)`,
    values: [serial, message, deadline, now, NOTIFY_CHANNEL],
  });
}

/** Removes and returns the panel's entries, oldest first. Returns null for a replaced connection. */
export async function takeOutboxEntries(
  database: Queryable,
  { serial, epoch }: ConnectionKey,
): Promise<OutboxEntry[] | null> {
  const { rows } = await database.query<{ entries: OutboxEntry[] }>({
    name: 'takeOutboxEntries',
    text: `WITH panel AS (SELECT FROM panels WHERE serial = $1 AND connection_epoch = $2),
             taken AS (DELETE FROM panel_outbox USING panel WHERE serial = $1
                       RETURNING sequence_number, message, deadline)
           SELECT (SELECT coalesce(json_agg(taken ORDER BY sequence_number), '[]') FROM taken) AS entries
           FROM panel`,
    values: [serial, epoch],
  });
  return rows[0]?.entries ?? null;
}

/** Returns the ids of the system's undelivered commands, and holds their delivery until commit. */
export async function lockUndeliveredCommands(
  transaction: Transaction,
  systemId: string,
): Promise<string[]> {
  const { rows } = await transaction.query<{ commandId: string }>({
    name: 'lockUndeliveredCommands',
    text: `SELECT message->>'commandId' AS "commandId" FROM panel_outbox
           WHERE serial = (SELECT panel_serial FROM systems WHERE id = $1) AND deadline IS NOT NULL
           FOR UPDATE SKIP LOCKED`,
    values: [systemId],
  });
  return rows.map(({ commandId }) => commandId);
}

export async function deleteOutboxCommand(
  transaction: Transaction,
  serial: string,
  commandId: string,
): Promise<void> {
  await transaction.query({
    name: 'deleteOutboxCommand',
    text: `DELETE FROM panel_outbox WHERE serial = $1 AND message->>'commandId' = $2`,
    values: [serial, commandId],
  });
}
