import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import { buildActiveMembershipSql } from '../accounts/access';

interface CameraCredentials {
  serial: string;
  secretHash: Buffer;
}

export interface Camera {
  id: string;
  systemId: string;
  name: string;
  lastSeen: Date;
  /** A `device_missing` fault is open. */
  isMissing: boolean;
}

const SELECT_CAMERA_SQL = `
  SELECT id, system_id AS "systemId", name, last_seen_at AS "lastSeen",
         'device_missing' = ANY (faults) AS "isMissing"
  FROM cameras JOIN devices ON devices.id = device_id`;

/** Resolves with false if another device holds `serial`. */
export async function insertCamera(
  transaction: Transaction,
  deviceId: string,
  { serial, secretHash }: CameraCredentials,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `INSERT INTO cameras (device_id, serial, secret_hash) VALUES ($1, $2, $3)
     ON CONFLICT (serial) DO NOTHING`,
    [deviceId, serial, secretHash],
  );
  return rowCount === 1;
}

/** Deletes and returns the device of `systemId` that holds `serial`, if there is one. */
export async function deleteCameraBySerial(
  transaction: Transaction,
  systemId: string,
  serial: string,
): Promise<Pick<Camera, 'id' | 'name'> | null> {
  const { rows } = await transaction.query<Pick<Camera, 'id' | 'name'>>(
    `DELETE FROM devices USING cameras
     WHERE devices.id = device_id AND system_id = $1 AND serial = $2
     RETURNING id, name`,
    [systemId, serial],
  );
  return rows[0] ?? null;
}

export async function findCamera(database: Queryable, deviceId: string): Promise<Camera | null> {
  const { rows } = await database.query<Camera>(`${SELECT_CAMERA_SQL} WHERE id = $1`, [deviceId]);
  return rows[0] ?? null;
}

export async function findCameraByCredentials(
  database: Queryable,
  { serial, secretHash }: CameraCredentials,
): Promise<Camera | null> {
  const { rows } = await database.query<Camera>({
    name: 'findCameraByCredentials',
    text: `${SELECT_CAMERA_SQL} WHERE serial = $1 AND secret_hash = $2`,
    values: [serial, secretHash],
  });
  return rows[0] ?? null;
}

export async function updateCameraHeartbeat(
  database: Queryable,
  deviceId: string,
  signal: number | null,
  now: Date,
): Promise<void> {
  await database.query({
    name: 'updateCameraHeartbeat',
    text: 'UPDATE devices SET signal = $2, last_seen_at = $3 WHERE id = $1',
    values: [deviceId, signal, now],
  });
}

/** Opens or clears the camera's only possible fault. Resolves with false if nothing changed. */
export async function setCameraMissing(
  transaction: Transaction,
  deviceId: string,
  isMissing: boolean,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'UPDATE devices SET faults = $2 WHERE id = $1 AND faults <> $2',
    [deviceId, isMissing ? ['device_missing'] : []],
  );
  return rowCount === 1;
}

/** True if the user of `sessionId` is an active member of the system of `deviceId`. */
export async function hasCameraAccess(
  database: Queryable,
  sessionId: string,
  deviceId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'hasCameraAccess',
    text: `SELECT FROM sessions JOIN memberships USING (user_id) JOIN devices USING (system_id)
           WHERE sessions.id = $1 AND devices.id = $2 AND ${buildActiveMembershipSql('$3')}`,
    values: [sessionId, deviceId, now],
  });
  return rowCount === 1;
}
