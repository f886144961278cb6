import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';

export async function insertPanel(
  database: Queryable,
  serial: string,
  secretHash: Buffer,
  createdAt: Date,
): Promise<void> {
  await database.query('INSERT INTO panels (serial, secret_hash, created_at) VALUES ($1, $2, $3)', [
    serial,
    secretHash,
    createdAt,
  ]);
}

/** Returns one item per system of the user: null for a system without a panel. */
export async function listUserPanelSerials(
  database: Queryable,
  userId: string,
): Promise<(string | null)[]> {
  const { rows } = await database.query<{ serial: string | null }>(
    `SELECT panel_serial AS serial FROM memberships JOIN systems ON systems.id = system_id
     WHERE user_id = $1`,
    [userId],
  );
  return rows.map((row) => row.serial);
}

/** Returns null for an unknown `serial`, and a null `systemId` for an unclaimed panel. */
export async function findPanelClaim(database: Queryable, serial: string) {
  const { rows } = await database.query<{ systemId: string | null; lastSeen: Date | null }>(
    `SELECT (SELECT id FROM systems WHERE panel_serial = $1) AS "systemId", received_at AS "lastSeen"
     FROM panels LEFT JOIN panel_status USING (serial) WHERE serial = $1`,
    [serial],
  );
  return rows[0] ?? null;
}

/** Serializes claims of one panel. */
export async function lockPanelClaim(transaction: Transaction, serial: string) {
  await transaction.query('SELECT FROM panels WHERE serial = $1 FOR NO KEY UPDATE', [serial]);
  return findPanelClaim(transaction, serial);
}
