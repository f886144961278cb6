import {
  createAlarmState,
  getMachineState,
  type AlarmState,
  type MachineState,
  type PanelSettings,
} from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildIsoTimeSql } from '../isoTime';
import { buildDevicesSql, toDevice, type DeviceRow } from './devices';
import { lockSystemByKey, type LockedSystem, type SystemKeyColumn } from './systemLock';

export interface AlarmStateRow
  extends PanelSettings, Pick<AlarmState, 'armMode' | 'language' | 'lastSeen'> {
  id: string;
  panelSerial: string | null;
  machineState: Partial<MachineState>;
  devices?: DeviceRow[];
}

export interface LockedAlarmState {
  system: LockedSystem;
  state: AlarmState;
}

export interface SystemSnapshot {
  systemId: string;
  state: AlarmState;
}

export const SYSTEM_TABLES_SQL =
  'systems LEFT JOIN panel_status ON panel_status.serial = systems.panel_serial';

const SCALAR_COLUMNS_SQL = `
  systems.id, panel_serial AS "panelSerial", arm_mode AS "armMode", systems.language,
  entry_delay_sec AS "entryDelaySec", exit_delay_sec AS "exitDelaySec", siren_sec AS "sirenSec",
  siren_volume AS "sirenVolume", ${buildIsoTimeSql('panel_status.received_at')} AS "lastSeen"`;

/** An `AlarmStateRow` that is never stored again, so it omits the duplicate detection list. */
export const READ_ONLY_STATE_COLUMNS_SQL = `
  ${SCALAR_COLUMNS_SQL}, machine_state - 'seenEvents' AS "machineState"`;

export const DEVICES_COLUMN_SQL = `${buildDevicesSql('systems.id')} AS devices`;

export function toAlarmState(row: AlarmStateRow, now: Date): AlarmState {
  const { entryDelaySec, exitDelaySec, sirenSec, sirenVolume, devices = [] } = row;
  return createAlarmState({
    ...row.machineState,
    armMode: row.armMode,
    settings: { entryDelaySec, exitDelaySec, sirenSec, sirenVolume },
    devices: devices.map((device) => toDevice(device, now)),
    lastSeen: row.lastSeen,
    language: row.language,
  });
}

/** Takes the system lock and loads the state, in one round trip. */
export async function lockAlarmState(
  transaction: Transaction,
  keyColumn: SystemKeyColumn,
  key: string,
  now: Date,
): Promise<LockedAlarmState | null> {
  // The read is a separate statement, so that it sees what the previous lock holder committed.
  const [system, { rows }] = await Promise.all([
    lockSystemByKey(transaction, keyColumn, key),
    transaction.query<AlarmStateRow>({
      name: `findAlarmState:${keyColumn}`,
      text: `SELECT ${SCALAR_COLUMNS_SQL}, machine_state AS "machineState", ${DEVICES_COLUMN_SQL}
             FROM ${SYSTEM_TABLES_SQL} WHERE systems.${keyColumn} = $1`,
      values: [key],
    }),
  ]);
  return system && rows[0] ? { system, state: toAlarmState(rows[0], now) } : null;
}

/** Reads without a lock. Returns null for an unclaimed panel. */
export async function findSystemSnapshot(
  database: Queryable,
  serial: string,
  now: Date,
): Promise<SystemSnapshot | null> {
  const { rows } = await database.query<AlarmStateRow>({
    name: 'findSystemSnapshot',
    text: `SELECT ${READ_ONLY_STATE_COLUMNS_SQL}, ${DEVICES_COLUMN_SQL}
           FROM ${SYSTEM_TABLES_SQL} WHERE panel_serial = $1`,
    values: [serial],
  });
  return rows[0] ? { systemId: rows[0].id, state: toAlarmState(rows[0], now) } : null;
}

export async function updateAlarmState(
  transaction: Transaction,
  systemId: string,
  state: AlarmState,
): Promise<void> {
  const { entryDelaySec, exitDelaySec, sirenSec, sirenVolume } = state.settings;
  await transaction.query({
    name: 'updateAlarmState',
    text: `UPDATE systems
           SET machine_state = $2, arm_mode = $3, entry_delay_sec = $4, exit_delay_sec = $5,
               siren_sec = $6, siren_volume = $7
           WHERE id = $1`,
    values: [
      systemId,
      getMachineState(state),
      state.armMode,
      entryDelaySec,
      exitDelaySec,
      sirenSec,
      sirenVolume,
    ],
  });
}
