import { CAMERA_BIND_TIMEOUT_SEC } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import { insertBindToken, type CameraBindGrant } from '../../models/cameras/cameraBindTokens';
import { generateSecret, hashSecret } from '../secrets';

/** Returns the single-use token of a `camera_bind` command. Only its hash is stored. */
export async function createBindToken(
  { clock }: ServerContext,
  transaction: Transaction,
  grant: CameraBindGrant,
): Promise<string> {
  const bindToken = generateSecret();
  const now = new Date(clock.now());
  const expiresAt = new Date(now.getTime() + CAMERA_BIND_TIMEOUT_SEC * 1000);
  await insertBindToken(
    transaction,
    { ...grant, tokenHash: hashSecret(bindToken), expiresAt },
    now,
  );
  return bindToken;
}
