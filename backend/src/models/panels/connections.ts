import type { Queryable } from '../../db/pool';
import { NOTIFY_CHANNEL } from '../../db/subscriptions';

/** Identifies one socket of a panel. The highest `epoch` is the current connection. */
export interface ConnectionKey {
  serial: string;
  epoch: number;
}

export interface StartedEpoch extends ConnectionKey {
  systemId: string | null;
}

/**
 * Starts a new epoch for each panel whose credentials are correct.
 * The notification makes the process that holds the previous connection close it.
 */
export async function startConnectionEpochs(
  database: Queryable,
  secretHashBySerial: Map<string, Buffer>,
): Promise<StartedEpoch[]> {
  // ORDER BY gives concurrent batches one locking order.
  const { rows } = await database.query<StartedEpoch>(
    `UPDATE panels SET connection_epoch = connection_epoch + 1
     WHERE serial = ANY (ARRAY(
       SELECT serial FROM panels
       WHERE serial = ANY ($1) AND secret_hash = ($2::bytea[])[array_position($1, serial)]
       ORDER BY serial FOR NO KEY UPDATE))
     RETURNING serial, connection_epoch AS epoch, pg_notify($3, 'panel:' || serial),
               (SELECT id FROM systems WHERE panel_serial = serial) AS "systemId"`,
    [[...secretHashBySerial.keys()], [...secretHashBySerial.values()], NOTIFY_CHANNEL],
  );
  return rows;
}

export async function isCurrentConnection(
  database: Queryable,
  { serial, epoch }: ConnectionKey,
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'isCurrentConnection',
    text: 'SELECT FROM panels WHERE serial = $1 AND connection_epoch = $2',
    values: [serial, epoch],
  });
  return rowCount === 1;
}
