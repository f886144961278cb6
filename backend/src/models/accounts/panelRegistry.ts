import type { Queryable } from '../../db/pool';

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
  const { rows } = await database.query<{ systemId: string | null }>(
    `SELECT systems.id AS "systemId" FROM panels LEFT JOIN systems ON panel_serial = serial
     WHERE serial = $1`,
    [serial],
  );
  return rows[0] ?? null;
}
