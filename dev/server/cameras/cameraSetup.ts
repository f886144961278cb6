import { randomBytes } from 'node:crypto';
import { runInTransaction } from '@vakta/backend/db/transaction';
import { registerCamera } from '@vakta/backend/services/cameras/bindCamera';
import { generateSecret, hashSecret } from '@vakta/backend/services/secrets';
import { CAMERA_PATH, VaktaError, type CameraBinding, type ErrorResponse } from '@vakta/core';
import type { DevContext } from '../devContext';
import { CameraSimulator, type CameraIdentity } from './cameraSimulator';
import { postJson } from './postJson';

/** Distinguishes simulated cameras from real ones in the dev database. */
const SERIAL_PREFIX = 'SIM-';

function generateCameraSerial(): string {
  return SERIAL_PREFIX + randomBytes(5).toString('hex').toUpperCase();
}

async function startCameraSimulator(devContext: DevContext, identity: CameraIdentity) {
  await devContext.simulators.get(identity.serial)?.stop();
  const simulator = new CameraSimulator(devContext, identity);
  devContext.simulators.set(identity.serial, simulator);
  await simulator.start();
}

/** Binds a simulated camera through the real bind route. */
export async function bindCameraSimulator(
  devContext: DevContext,
  bindToken: string | undefined,
  serial = generateCameraSerial(),
) {
  const response = await postJson(`${devContext.url}${CAMERA_PATH}/bind`, { bindToken, serial });
  const body = (await response.json()) as CameraBinding | ErrorResponse;
  if ('error' in body) throw new VaktaError(body.error.code, body.error.message);
  await startCameraSimulator(devContext, { ...body, serial });
  return { deviceId: body.deviceId, serial };
}

/** Only a token's hash is stored, so this gives the newest pending bind a new token. */
export async function reissuePendingBindToken({ context }: DevContext, systemId?: string) {
  const bindToken = generateSecret();
  const { rowCount } = await context.pool.query(
    `UPDATE camera_bind_tokens SET token_hash = $1
     WHERE token_hash = (SELECT token_hash FROM camera_bind_tokens
                         WHERE expires_at > $2 AND system_id = coalesce($3, system_id)
                         ORDER BY expires_at DESC LIMIT 1)`,
    [hashSecret(bindToken), new Date(context.clock.now()), systemId],
  );
  if (rowCount === 0) {
    throw new VaktaError(
      'not_found',
      'no bind token is pending; show a setup code in the app first',
    );
  }
  return bindToken;
}

/** Adds a bound, online camera to a scenario, without events. */
export async function addScenarioCamera(
  devContext: DevContext,
  systemId: string,
  fixture: { name: string; room: string },
) {
  const { pool, clock } = devContext.context;
  const serial = generateCameraSerial();
  const { deviceId, secret } = await runInTransaction(pool, (transaction) =>
    registerCamera(transaction, { ...fixture, systemId }, serial, new Date(clock.now())),
  );
  await startCameraSimulator(devContext, { deviceId, serial, secret });
  return { ...fixture, id: deviceId, serial, secret };
}

/** Restarts the stored simulated cameras, each with a new secret because only hashes are stored. */
export async function resumeCameraSimulators(devContext: DevContext): Promise<void> {
  const { pool } = devContext.context;
  const { rows } = await pool.query<Omit<CameraIdentity, 'secret'>>(
    'SELECT device_id AS "deviceId", serial FROM cameras WHERE starts_with(serial, $1)',
    [SERIAL_PREFIX],
  );
  for (const camera of rows) {
    const secret = generateSecret();
    await pool.query('UPDATE cameras SET secret_hash = $2 WHERE serial = $1', [
      camera.serial,
      hashSecret(secret),
    ]);
    await startCameraSimulator(devContext, { ...camera, secret });
  }
}
