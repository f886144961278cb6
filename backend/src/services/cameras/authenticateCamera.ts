import { normalizeCameraSerial, VaktaError } from '@vakta/core';
import type { ServerContext } from '../../context';
import { findCameraByCredentials, type Camera } from '../../models/cameras/cameras';
import { hashSecret } from '../secrets';

/** Returns the camera with these credentials. Throws 401 if there is none. */
export async function authenticateCamera(
  { pool }: ServerContext,
  userName = '',
  secret = '',
): Promise<Camera> {
  const serial = normalizeCameraSerial(userName);
  const camera =
    serial && (await findCameraByCredentials(pool, { serial, secretHash: hashSecret(secret) }));
  if (!camera) throw new VaktaError('invalid_credentials', 'serial and secret match no camera');
  return camera;
}
