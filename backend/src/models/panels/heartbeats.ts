import type { AlarmDevice, PanelStatusBody } from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import type { ConnectionKey } from './connections';
import type { PanelReading } from './readings';

export interface Heartbeat extends ConnectionKey {
  receivedAt: Date;
  body: Omit<PanelStatusBody, 'arm' | 'zones'>;
  zoneReadingsJson: string;
}

/** Keeps the reports of `devices` only, so that unknown zones cannot grow the stored row. */
export function createHeartbeat(
  { serial, epoch }: ConnectionKey,
  { battery, signal, tempC, mains, zones = [] }: PanelStatusBody,
  receivedAt: Date,
  devices: AlarmDevice[] = [],
): Heartbeat {
  const entries = zones
    .filter(({ zone }) => devices.some((device) => device.zone === zone))
    .map((report) => {
      const seenAtSec = Math.max(0, receivedAt.getTime() / 1000 - (report.lastSeenAgeSec ?? 0));
      return [report.zone, [report.battery, report.signal, report.tempC, Math.floor(seenAtSec)]];
    });
  const zoneReadingsJson = JSON.stringify(Object.fromEntries(entries));
  return { serial, epoch, receivedAt, body: { battery, signal, tempC, mains }, zoneReadingsJson };
}

/** A FROM item named `report`, with a row for each zone that the panel has reported. */
export function buildZoneReportsSql(serialSql: string): string {
  return `(SELECT key AS zone, value->0 AS battery, value->1 AS signal, value->2 AS temperature_c,
                  to_timestamp((value->3)::bigint) AS seen_at
           FROM jsonb_each((SELECT zone_readings FROM panel_status WHERE serial = ${serialSql}))) AS report`;
}

/**
 * Stores `heartbeats`, which hold each serial once. Ignores any from a replaced connection or older
 * than the stored one. An omitted zone keeps its readings. Returns the readings of claimed panels.
 */
export async function storeHeartbeats(
  database: Queryable,
  heartbeats: Heartbeat[],
): Promise<PanelReading[]> {
  const fields = ['battery', 'signal', 'tempC', 'mains'] as const;
  // ORDER BY gives concurrent batches one locking order.
  const { rows } = await database.query<[serial: string, systemId: string | null]>({
    name: 'storeHeartbeats',
    rowMode: 'array',
    text: `INSERT INTO panel_status (serial, received_at, battery, signal, temperature_c, mains_power, zone_readings)
           SELECT serial, received_at, battery, signal, temperature_c, mains_power, zone_readings
           FROM ROWS FROM (unnest($1::text[], $2::int[], $3::timestamptz[], $4::smallint[],
                                  $5::smallint[], $6::float8[], $7::boolean[]), jsonb_array_elements($8))
             AS heartbeat (serial, epoch, received_at, battery, signal, temperature_c, mains_power, zone_readings)
           WHERE epoch = (SELECT connection_epoch FROM panels WHERE serial = heartbeat.serial)
           ORDER BY serial COLLATE "C"
           ON CONFLICT (serial) DO UPDATE
           SET received_at = excluded.received_at, battery = excluded.battery, signal = excluded.signal,
               temperature_c = excluded.temperature_c, mains_power = excluded.mains_power,
               zone_readings = panel_status.zone_readings || excluded.zone_readings
           WHERE excluded.received_at >= panel_status.received_at
           RETURNING serial, (SELECT id FROM systems WHERE panel_serial = panel_status.serial)`,
    values: [
      heartbeats.map(({ serial }) => serial),
      heartbeats.map(({ epoch }) => epoch),
      heartbeats.map(({ receivedAt }) => receivedAt),
      ...fields.map((field) => heartbeats.map(({ body }) => body[field])),
      `[${heartbeats.map(({ zoneReadingsJson }) => zoneReadingsJson).join()}]`,
    ],
  });
  const systemIdBySerial = new Map(rows);
  return heartbeats.flatMap(({ serial, receivedAt, body }) => {
    const systemId = systemIdBySerial.get(serial);
    return systemId ? { systemId, receivedAt, body } : [];
  });
}

/** Removes the sensors' readings from a panel that leaves the system. Their last-seen times stay. */
export async function clearZoneReadings(
  transaction: Transaction,
  systemId: string,
  serial: string,
): Promise<void> {
  await transaction.query(
    `WITH cleared AS (UPDATE panel_status SET zone_readings = '{}' WHERE serial = $2)
     UPDATE devices SET last_seen_at = greatest(last_seen_at, seen_at)
     FROM ${buildZoneReportsSql('$2')} WHERE system_id = $1 AND devices.zone = report.zone`,
    [systemId, serial],
  );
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
