import { DEFAULT_PANEL_SETTINGS, HOME_RADIUS_M, type System } from '@vakta/core';
import type { Transaction } from '../../db/transaction';

const COLUMN_BY_FIELD = {
  ownerId: 'owner_id',
  name: 'name',
  siteType: 'site_type',
  timeZone: 'time_zone',
  language: 'language',
  homeLat: 'home_lat',
  homeLng: 'home_lng',
  homeRadiusM: 'home_radius_m',
  panelSerial: 'panel_serial',
} satisfies Partial<Record<keyof System, string>>;

type SystemField = keyof typeof COLUMN_BY_FIELD;

/** Inserts a disarmed system with default settings and no panel, and returns its id. */
export async function insertSystem(
  transaction: Transaction,
  system: Pick<System, 'ownerId' | 'name' | 'siteType' | 'timeZone' | 'language'>,
  now: Date,
): Promise<string> {
  const { entryDelaySec, exitDelaySec, sirenSec, sirenVolume } = DEFAULT_PANEL_SETTINGS;
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO systems (owner_id, name, site_type, time_zone, language, entry_delay_sec,
                          exit_delay_sec, siren_sec, siren_volume, home_radius_m, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING id`,
    [
      system.ownerId,
      system.name,
      system.siteType,
      system.timeZone,
      system.language,
      entryDelaySec,
      exitDelaySec,
      sirenSec,
      sirenVolume,
      HOME_RADIUS_M.default,
      now,
    ],
  );
  return rows[0]!.id;
}

/** Leaves the fields that are undefined in `values` unchanged. */
export async function updateSystem(
  transaction: Transaction,
  systemId: string,
  values: Partial<Pick<System, SystemField>>,
): Promise<void> {
  const fields = (Object.keys(COLUMN_BY_FIELD) as SystemField[]).filter(
    (field) => values[field] !== undefined,
  );
  if (fields.length === 0) return;
  const assignments = fields.map((field, index) => `${COLUMN_BY_FIELD[field]} = $${index + 2}`);
  await transaction.query(`UPDATE systems SET ${assignments.join()} WHERE id = $1`, [
    systemId,
    ...fields.map((field) => values[field]),
  ]);
}

export async function deleteSystem(transaction: Transaction, systemId: string): Promise<void> {
  await transaction.query('DELETE FROM systems WHERE id = $1', [systemId]);
}
