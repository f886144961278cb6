import PQueue from 'p-queue';
import type { Queryable } from '../db/pool';
import { startConnectionEpochs, type StartedEpoch } from '../models/panels/connections';
import { hashSecret } from '../services/secrets';

const MAX_BATCH_SIZE = 250;

interface Batch {
  secretHashBySerial: Map<string, Buffer>;
  result: Promise<StartedEpoch[]>;
}

/**
 * Authenticates the handshakes that arrive during one commit in a single next one. PostgreSQL
 * commits notifying transactions one at a time, so a commit for each would also delay alarms.
 */
export function createHandshakeBatch(database: Queryable) {
  const queue = new PQueue({ concurrency: 1 });
  let openBatch: Batch | undefined;

  function queueBatch(): Batch {
    const secretHashBySerial = new Map<string, Buffer>();
    const result = queue.add(async () => {
      // An idle queue starts this task before the caller has added its handshake.
      await Promise.resolve();
      if (openBatch?.secretHashBySerial === secretHashBySerial) openBatch = undefined;
      return startConnectionEpochs(database, secretHashBySerial);
    });
    return { secretHashBySerial, result };
  }

  return {
    /** Resolves with undefined for wrong credentials. */
    async startEpoch(serial: string, secret: string): Promise<StartedEpoch | undefined> {
      const hashes = openBatch?.secretHashBySerial;
      if (hashes?.has(serial) || hashes?.size === MAX_BATCH_SIZE) openBatch = undefined;
      openBatch ??= queueBatch();
      openBatch.secretHashBySerial.set(serial, hashSecret(secret));
      return (await openBatch.result).find((started) => started.serial === serial);
    },
  };
}
