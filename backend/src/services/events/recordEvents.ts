import { randomUUID } from 'node:crypto';
import { createEventRecord, type EventDraft, type EventRecord } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { insertEvents } from '../../models/notifications/events';
import { createPushJob } from '../notifications/pushJobs';
import { findEventPush } from './eventPushes';

/**
 * Stores `drafts` in order and queues the push that each implies. The caller holds the system
 * lock, which makes the order of a system's events their commit order.
 */
export async function recordEvents(
  transaction: Transaction,
  systemId: string,
  drafts: EventDraft[],
  now: Date,
): Promise<EventRecord[]> {
  if (drafts.length === 0) return [];
  const events = drafts.map((draft) => ({
    ...createEventRecord(draft, { id: randomUUID(), systemId, createdAt: now.toISOString() }),
    memberUserId: draft.memberUserId,
  }));
  const pushes = events.flatMap((event) => findEventPush(event) ?? []);
  await insertEvents(
    transaction,
    events,
    pushes.map((push) => createPushJob(push, now)),
  );
  return events;
}
