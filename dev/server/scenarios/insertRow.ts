import type { Queryable } from '@vakta/backend/db/pool';
import pg from 'pg';

/** Inserts a fixture row and returns its `id` column. */
export async function insertRow(
  database: Queryable,
  table: string,
  row: Record<string, unknown>,
): Promise<string> {
  const columns = Object.keys(row).map(pg.escapeIdentifier);
  const placeholders = columns.map((_column, index) => `$${index + 1}`);
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO ${pg.escapeIdentifier(table)} (${columns.join()}) VALUES (${placeholders.join()}) RETURNING *`,
    Object.values(row),
  );
  return rows[0]!.id;
}
