import { randomUUID } from 'node:crypto';
import {
  DEFAULT_DEVICE_PARAMS,
  isOnline,
  MAX_DEVICE_COUNT,
  VaktaError,
  type AlarmDevice,
  type Device,
} from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildIsoTimeSql } from '../isoTime';
import { buildJsonArraySql } from '../jsonArray';
import { buildZoneReportsSql } from '../panels/heartbeats';

/** A camera's `online` depends on the time, so `toDevice` derives it. */
export type DeviceRow = Device;

type NewDevice = Pick<Device, 'systemId' | 'kind' | 'zone' | 'name' | 'room'> &
  Partial<Pick<Device, 'id' | 'open'>>;

/** A scalar subquery that yields the system's `DeviceRow[]`, oldest first. */
export function buildDevicesSql(systemIdSql: string): string {
  const serialSql = `(SELECT panel_serial FROM systems AS site WHERE site.id = ${systemIdSql})`;
  return buildJsonArraySql(`
    SELECT id, system_id AS "systemId", kind, zone, name, room, battery,
           coalesce(report.signal, to_jsonb(devices.signal)) AS signal, temperature_c AS "temperatureC",
           ${buildIsoTimeSql('greatest(last_seen_at, seen_at)')} AS "lastSeen",
           'device_missing' <> ALL (faults) AS online, is_open AS open, is_bypassed AS bypassed,
           faults, params, ${buildIsoTimeSql('added_at')} AS "addedAt"
    FROM devices LEFT JOIN ${buildZoneReportsSql(serialSql)} USING (zone)
    WHERE system_id = ${systemIdSql} ORDER BY added_at, zone, id`);
}

export function toDevice(row: DeviceRow, now: Date): Device {
  return row.kind === 'camera' ? { ...row, online: isOnline(row.lastSeen, now.getTime()) } : row;
}

export async function listDevices(
  database: Queryable,
  systemId: string,
  now: Date,
): Promise<Device[]> {
  const { rows } = await database.query<{ devices: DeviceRow[] }>({
    name: 'listDevices',
    text: `SELECT ${buildDevicesSql('$1')} AS devices`,
    values: [systemId],
  });
  return rows.flatMap(({ devices }) => devices.map((row) => toDevice(row, now)));
}

export async function findDevice(
  database: Queryable,
  systemId: string,
  deviceId: string,
  now: Date,
): Promise<Device | null> {
  const devices = await listDevices(database, systemId, now);
  return devices.find((device) => device.id === deviceId) ?? null;
}

/** The caller holds the system lock, which makes the device count exact. */
export async function insertDevice(
  transaction: Transaction,
  { id = randomUUID(), systemId, kind, zone, name, room, open = false }: NewDevice,
  now: Date,
): Promise<string> {
  const { rowCount } = await transaction.query(
    `INSERT INTO devices (id, system_id, kind, zone, name, room, is_open, params, added_at, last_seen_at)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $9
     WHERE (SELECT count(*) FROM devices WHERE system_id = $2) < ${MAX_DEVICE_COUNT}`,
    [id, systemId, kind, zone, name, room, open, DEFAULT_DEVICE_PARAMS[kind], now],
  );
  if (rowCount === 0) {
    throw new VaktaError('device_limit_reached', `system already has ${MAX_DEVICE_COUNT} devices`);
  }
  return id;
}

export async function updateDeviceLabels(
  transaction: Transaction,
  { id, name, room }: Device,
): Promise<void> {
  await transaction.query('UPDATE devices SET name = $2, room = $3 WHERE id = $1', [
    id,
    name,
    room,
  ]);
}

/** Stores the fields that the state machine writes. Heartbeats also advance `last_seen_at`. */
export async function updateDeviceState(
  transaction: Transaction,
  { id, open, bypassed, faults, params, lastSeen }: AlarmDevice,
): Promise<void> {
  await transaction.query({
    name: 'updateDeviceState',
    text: `UPDATE devices
           SET is_open = $2, is_bypassed = $3, faults = $4, params = $5,
               last_seen_at = greatest(last_seen_at, $6)
           WHERE id = $1`,
    values: [id, open, bypassed, faults, params, lastSeen],
  });
}

export async function deleteDevice(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.query(
    `WITH deleted AS (DELETE FROM devices WHERE id = $1 RETURNING system_id, zone)
     UPDATE panel_status SET zone_readings = zone_readings - zone FROM deleted, systems
     WHERE systems.id = system_id AND serial = panel_serial AND zone IS NOT NULL`,
    [deviceId],
  );
}
