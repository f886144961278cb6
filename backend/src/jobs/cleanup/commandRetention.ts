import { DAY_MS } from '@vakta/core';
import { deleteCommandsBefore } from '../../models/systems/commands';
import { defineJobHandler } from '../jobHandler';

/** Also the lifetime of an idempotency key. Events keep the history. */
const COMMAND_RETENTION_MS = 30 * DAY_MS;

export const commandRetentionHandler = defineJobHandler({
  type: 'command_retention',
  concurrency: 1,
  intervalMs: DAY_MS,
  runJob: ({ pool, clock }) =>
    deleteCommandsBefore(pool, new Date(clock.now() - COMMAND_RETENTION_MS)),
});
