import {
  createValidationError,
  DAY_MS,
  localizeEvent,
  redactEvent,
  type EventQuery,
  type ListResponse,
  type SystemEvent,
} from '@vakta/core';
import type { Queryable } from '../../db/pool';
import type { Transaction } from '../../db/transaction';
import type { Requester } from '../../models/accounts/access';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import { findSequenceNumber, listEvents } from '../../models/notifications/events';

const HISTORY_RETENTION_MS = 90 * DAY_MS;

export const HISTORY_REMOVAL_JOB: JobType<{ systemId: string }> = 'history_removal';

export async function getHistoryPage(
  database: Queryable,
  { systemId, role, language }: Requester,
  { type: types, cursor, limit }: EventQuery,
): Promise<ListResponse<SystemEvent>> {
  const beforeSequenceNumber = cursor ? await findSequenceNumber(database, systemId, cursor) : null;
  if (cursor && !beforeSequenceNumber) {
    const message = 'cursor must be the nextCursor of an earlier page of this system';
    throw createValidationError([{ field: 'cursor', rule: 'invalid', message }]);
  }
  // The extra row shows whether another page follows.
  const rows = await listEvents(database, systemId, {
    types,
    beforeSequenceNumber,
    limit: limit + 1,
  });
  const items = rows
    .slice(0, limit)
    .map(({ timeZone, ...record }) => localizeEvent(redactEvent(record, role), language, timeZone));
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}

/** Schedules the removal of a deleted system's events. */
export function scheduleHistoryRemoval(
  transaction: Transaction,
  systemId: string,
  now: Date,
): Promise<void> {
  const runAtMs = now.getTime() + HISTORY_RETENTION_MS;
  return enqueueJobs(transaction, [
    createJob(HISTORY_REMOVAL_JOB, { systemId }, runAtMs, systemId),
  ]);
}
