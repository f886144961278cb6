import {
  getPermittedRoles,
  VaktaError,
  type CameraBinding,
  type CameraBindRequest,
  type EventDraft,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import {
  consumeBindToken,
  findBindTokenSystemId,
  type CameraBindGrant,
} from '../../models/cameras/cameraBindTokens';
import { deleteCameraBySerial, insertCamera } from '../../models/cameras/cameras';
import { setCommandDevice } from '../../models/systems/commands';
import { insertDevice } from '../../models/systems/devices';
import { lockSystem } from '../../models/systems/systemLock';
import { recordEvents } from '../events/recordEvents';
import { generateSecret, hashSecret } from '../secrets';
import { scheduleCameraSupervision } from './supervision';

/** Creates the camera's device and credentials. */
export async function registerCamera(
  transaction: Transaction,
  { systemId, name, room }: Pick<CameraBindGrant, 'systemId' | 'name' | 'room'>,
  serial: string,
  now: Date,
): Promise<Omit<CameraBinding, 'publishUrl'>> {
  const deviceId = await insertDevice(
    transaction,
    { systemId, kind: 'camera', zone: null, name, room },
    now,
  );
  const secret = generateSecret();
  if (!(await insertCamera(transaction, deviceId, { serial, secretHash: hashSecret(secret) }))) {
    throw new VaktaError('camera_bound', `serial ${serial} is bound to another system`);
  }
  await scheduleCameraSupervision(transaction, deviceId, now);
  return { deviceId, secret };
}

/**
 * Exchanges `bindToken` for credentials. A refusal leaves the token usable. A camera that is bound
 * to the same system, as after a Wi-Fi change, replaces its earlier device.
 */
export function bindCamera(
  { pool, clock, config }: ServerContext,
  { bindToken, serial }: CameraBindRequest,
): Promise<CameraBinding> {
  return runInTransaction(pool, async (transaction) => {
    const now = new Date(clock.now());
    const tokenHash = hashSecret(bindToken);
    const systemId = await findBindTokenSystemId(transaction, tokenHash);
    const grant =
      systemId &&
      (await lockSystem(transaction, systemId)) &&
      (await consumeBindToken(transaction, tokenHash, getPermittedRoles('manageDevices'), now));
    if (!grant) throw new VaktaError('invalid_bind_token', 'bindToken is unknown, used or expired');

    const replacedDevice = await deleteCameraBySerial(transaction, systemId, serial);
    const { deviceId, secret } = await registerCamera(transaction, grant, serial, now);
    await setCommandDevice(transaction, grant.commandId, deviceId);

    const content = { params: { kind: 'camera' }, actor: grant.actor } as const;
    const events: EventDraft[] = [
      { ...content, code: 'device_added', device: { id: deviceId, name: grant.name } },
    ];
    if (replacedDevice) {
      events.unshift({ ...content, code: 'device_removed', device: replacedDevice });
    }
    await recordEvents(transaction, systemId, events, now);
    return { deviceId, secret, publishUrl: `${config.media.publishUrl}/${deviceId}` };
  });
}
