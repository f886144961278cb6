import type { Clock } from '../../clock';
import type { Queryable } from '../../db/pool';
import { insertPanel } from '../../models/panels/panelRegistry';
import { generateSecret, generateSerial, hashSecret } from '../secrets';

/** Registers a new panel. Only a hash of `secret` is stored, so it cannot be read again. */
export async function provisionPanel({ pool, clock }: { pool: Queryable; clock: Clock }) {
  const serial = generateSerial();
  const secret = generateSecret();
  await insertPanel(pool, serial, hashSecret(secret), new Date(clock.now()));
  return { serial, secret };
}
