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
