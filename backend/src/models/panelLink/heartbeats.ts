import type { PanelStatusBody } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { ConnectionKey } from './connections';

export interface Heartbeat extends ConnectionKey {
  receivedAt: Date;
  body: PanelStatusBody;
}

interface SystemHeartbeat extends Heartbeat {
  systemId: string;
}

/** Unchanged readings rewrite a device row only once `last_seen_at` is this far behind. */
const LAST_SEEN_RESOLUTION_SEC = 60;

async function upsertPanelStatuses(
  database: Queryable,
  heartbeats: Heartbeat[],
): Promise<SystemHeartbeat[]> {
  const fields = ['battery', 'signal', 'tempC', 'mains'] as const;
  // ORDER BY gives concurrent batches one locking order.
  const { rows } = await database.query<[serial: string, systemId: string | null]>({
    name: 'upsertPanelStatuses',
    rowMode: 'array',
    text: `INSERT INTO panel_status (serial, received_at, battery, signal, temperature_c, mains_power)
           SELECT serial, received_at, battery, signal, temperature_c, mains_power
           FROM unnest($1::text[], $2::int[], $3::timestamptz[], $4::smallint[], $5::smallint[],
                       $6::float8[], $7::boolean[])
             AS heartbeat (serial, epoch, received_at, battery, signal, temperature_c, mains_power)
           WHERE epoch = (SELECT connection_epoch FROM panels WHERE serial = heartbeat.serial)
           ORDER BY serial COLLATE "C"
           ON CONFLICT (serial) DO UPDATE
           SET received_at = excluded.received_at, battery = excluded.battery, signal = excluded.signal,
               temperature_c = excluded.temperature_c, mains_power = excluded.mains_power
           WHERE excluded.received_at >= panel_status.received_at
           RETURNING serial, (SELECT id FROM systems WHERE panel_serial = panel_status.serial)`,
    values: [
      heartbeats.map(({ serial }) => serial),
      heartbeats.map(({ epoch }) => epoch),
      heartbeats.map(({ receivedAt }) => receivedAt),
      ...fields.map((field) => heartbeats.map(({ body }) => body[field])),
    ],
  });
  const systemIdBySerial = new Map(rows);
  return heartbeats.flatMap((heartbeat) => {
    const systemId = systemIdBySerial.get(heartbeat.serial);
    return systemId ? [{ ...heartbeat, systemId }] : [];
  });
}

/** Skips device rows that the write path has locked; the next heartbeat repeats their readings. */
async function updateZoneReadings(
  database: Queryable,
  heartbeats: SystemHeartbeat[],
): Promise<void> {
  const reports = heartbeats.flatMap(({ systemId, receivedAt, body }) =>
    (body.zones ?? []).map(({ zone, battery, signal, tempC, lastSeenAgeSec = 0 }) => {
      const seenAtSec = Math.max(0, receivedAt.getTime() / 1000 - lastSeenAgeSec);
      return { systemId, zone, battery, signal, tempC, seenAtSec };
    }),
  );
  if (reports.length === 0) return;
  await database.query({
    name: 'updateZoneReadings',
    text: `UPDATE devices
           SET battery = report.battery, signal = report.signal, temperature_c = "tempC",
               last_seen_at = greatest(last_seen_at, to_timestamp("seenAtSec"))
           FROM json_to_recordset($1) AS report ("systemId" uuid, zone text, battery smallint,
                                                 signal smallint, "tempC" float8, "seenAtSec" float8),
           LATERAL (
             SELECT id FROM devices
             WHERE system_id = "systemId" AND zone = report.zone
               AND ((battery, signal, temperature_c) IS DISTINCT FROM (report.battery, report.signal, "tempC")
                    OR (last_seen_at > to_timestamp("seenAtSec" - ${LAST_SEEN_RESOLUTION_SEC})) IS NOT TRUE)
             FOR NO KEY UPDATE SKIP LOCKED) AS changed
           WHERE devices.id = changed.id`,
    values: [JSON.stringify(reports)],
  });
}

/**
 * Stores the readings of `heartbeats`, which hold each serial once. Ignores any from a replaced
 * connection or older than the stored one. Returns the stored heartbeats of claimed panels.
 */
export async function storeHeartbeats(
  database: Queryable,
  heartbeats: Heartbeat[],
): Promise<SystemHeartbeat[]> {
  const systemHeartbeats = await upsertPanelStatuses(database, heartbeats);
  await updateZoneReadings(database, systemHeartbeats);
  return systemHeartbeats;
}

/**
 * Returns the systems with no status after `cutoff` and no offline fault yet,
 * and the oldest status time after `cutoff`.
 */
export async function findSilentSystems(database: Queryable, cutoff: Date) {
  const { rows } = await database.query<{ systemIds: string[]; oldestStatusAt: Date | null }>({
    name: 'findSilentSystems',
    text: `SELECT ARRAY(SELECT id FROM systems JOIN panel_status ON serial = panel_serial
                        WHERE received_at <= $1
                          AND NOT machine_state @> '{"faults": ["panel_offline"]}') AS "systemIds",
                  (SELECT min(received_at) FROM panel_status WHERE received_at > $1) AS "oldestStatusAt"`,
    values: [cutoff],
  });
  return rows[0]!;
}
