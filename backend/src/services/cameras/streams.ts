import { STREAM_URL_LIFETIME_SEC, VaktaError, type CameraStream } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { hasCameraAccess } from '../../models/cameras/cameras';
import { findDevice } from '../../models/systems/devices';
import { createSignature, isValidSignature } from '../signatures';

const SIGNATURE_PURPOSE = 'stream';

/** Returns a playlist URL whose token is valid for one camera, one session and a limited time. */
export async function createCameraStream(
  { pool, clock, config }: ServerContext,
  { systemId, sessionId }: Requester,
  deviceId: string,
): Promise<CameraStream> {
  const device = await findDevice(pool, systemId, deviceId, new Date(clock.now()));
  if (device?.kind !== 'camera') {
    throw new VaktaError('not_found', 'deviceId matches no camera of this system');
  }
  if (!device.online) throw new VaktaError('camera_offline', `camera ${deviceId} is offline`);

  const expiresAtMs = Math.round(clock.now()) + STREAM_URL_LIFETIME_SEC * 1000;
  const claims = [sessionId, String(expiresAtMs)];
  const signature = createSignature(config.signingSecret, [SIGNATURE_PURPOSE, deviceId, ...claims]);
  const token = [signature, ...claims].join('.');
  return {
    url: `${config.media.playbackUrl}/${deviceId}/index.m3u8?token=${token}`,
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/** Also checks the session and membership, so that sign-out and removal revoke `token` at once. */
export async function isValidStreamToken(
  { pool, clock, config }: ServerContext,
  deviceId: string,
  token: string,
): Promise<boolean> {
  const [signature = '', ...claims] = token.split('.');
  const [sessionId = '', expiresAtMs] = claims;
  return (
    isValidSignature(config.signingSecret, [SIGNATURE_PURPOSE, deviceId, ...claims], signature) &&
    clock.now() < Number(expiresAtMs) &&
    hasCameraAccess(pool, sessionId, deviceId, new Date(clock.now()))
  );
}
