import { getNextRunMs, type Schedule } from '@vakta/core';
import type { Transaction } from '../../db/transaction';
import { createJob, enqueueJobs, type JobType } from '../../models/jobs';
import { listSchedules, upsertSchedule, type ScheduleRecord } from '../../models/systems/schedules';

/** One job per schedule. The job of a disabled or deleted schedule does nothing. */
export const SCHEDULE_RUN_JOB: JobType<{ systemId: string; scheduleId: string }> = 'schedule_run';

export function getNextOccurrence(
  record: Pick<ScheduleRecord, 'weekdays' | 'time' | 'timeZone'>,
  after: Date,
): Date {
  return new Date(getNextRunMs(record, record.timeZone, after.getTime()));
}

export function toSchedule(record: ScheduleRecord): Schedule {
  const { dueAt, isSkipped, timeZone, ...fields } = record;
  const skippedRunAt = isSkipped ? dueAt : null;
  const nextRunAt = skippedRunAt ? getNextOccurrence(record, skippedRunAt) : dueAt;
  return {
    ...fields,
    isEnabled: dueAt !== null,
    nextRunAt: nextRunAt?.toISOString() ?? null,
    skippedRunAt: skippedRunAt?.toISOString() ?? null,
  };
}

export function toEventParams({ name, mode, time }: ScheduleRecord) {
  return { scheduleName: name, mode, time };
}

export async function findSchedule(
  transaction: Transaction,
  systemId: string,
  scheduleId: string,
): Promise<ScheduleRecord | undefined> {
  return (await listSchedules(transaction, systemId)).find(({ id }) => id === scheduleId);
}

/** Stores the schedule and queues its next occurrence. The caller holds the system lock. */
export async function saveSchedule(
  transaction: Transaction,
  record: ScheduleRecord,
): Promise<void> {
  const { id: scheduleId, systemId, dueAt } = record;
  await upsertSchedule(transaction, record);
  if (!dueAt) return;
  await enqueueJobs(transaction, [
    createJob(SCHEDULE_RUN_JOB, { systemId, scheduleId }, dueAt.getTime(), scheduleId),
  ]);
}

/** Moves a system's schedules to its newly stored time zone. The caller holds the system lock. */
export async function applyTimeZoneToSchedules(
  transaction: Transaction,
  systemId: string,
  now: Date,
): Promise<void> {
  for (const record of await listSchedules(transaction, systemId)) {
    await saveSchedule(transaction, {
      ...record,
      dueAt: record.dueAt && getNextOccurrence(record, now),
    });
  }
}
