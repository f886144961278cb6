import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  ISO_WEEKDAYS,
  MAX_SCHEDULE_COUNT,
  VaktaError,
  type Schedule,
  type ScheduleRequest,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { deleteSchedule, listSchedules, type ScheduleRecord } from '../../models/systems/schedules';
import { recordEvents } from '../events/recordEvents';
import { runAsMember, type MemberScope } from '../members/runAsMember';
import {
  findSchedule,
  getNextOccurrence,
  saveSchedule,
  toEventParams,
  toSchedule,
} from './scheduleRecords';

type ChangeCode = `schedule_${'created' | 'updated' | 'deleted' | 'skipped' | 'resumed'}`;

async function getSchedule({ transaction, system }: MemberScope, scheduleId: string) {
  const record = await findSchedule(transaction, system.id, scheduleId);
  if (!record) throw new VaktaError('not_found', `scheduleId ${scheduleId} is not in this system`);
  return record;
}

async function recordChange(
  { transaction, system, actor, now }: MemberScope,
  code: ChangeCode,
  record: ScheduleRecord,
): Promise<void> {
  await recordEvents(transaction, system.id, [{ code, params: toEventParams(record), actor }], now);
}

/** Stores and logs nothing if `record` equals `previous`. */
async function storeChange(
  scope: MemberScope,
  code: ChangeCode,
  record: ScheduleRecord,
  previous?: ScheduleRecord,
): Promise<Schedule> {
  if (!isDeepStrictEqual(record, previous)) {
    await saveSchedule(scope.transaction, record);
    await recordChange(scope, code, record);
  }
  return toSchedule(record);
}

function normalizeWeekdays(weekdays: number[]): number[] {
  return ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

export function createSchedule(
  context: ServerContext,
  requester: Requester,
  { isEnabled = true, name = null, weekdays, ...fields }: ScheduleRequest,
): Promise<Schedule> {
  return runAsMember(context, requester, 'manageSchedules', async (scope) => {
    const { id: systemId, timeZone } = scope.system;
    if ((await listSchedules(scope.transaction, systemId)).length >= MAX_SCHEDULE_COUNT) {
      throw new VaktaError(
        'schedule_limit_reached',
        `a system has at most ${MAX_SCHEDULE_COUNT} schedules`,
      );
    }
    const record = {
      ...fields,
      id: randomUUID(),
      systemId,
      name,
      weekdays: normalizeWeekdays(weekdays),
      timeZone,
      isSkipped: false,
    };
    const dueAt = isEnabled ? getNextOccurrence(record, scope.now) : null;
    return storeChange(scope, 'schedule_created', { ...record, dueAt });
  });
}

/** A skip survives only an edit that leaves the next occurrence where it is. */
export function updateSchedule(
  context: ServerContext,
  requester: Requester,
  scheduleId: string,
  changes: Partial<ScheduleRequest>,
): Promise<Schedule> {
  return runAsMember(context, requester, 'manageSchedules', async (scope) => {
    const previous = await getSchedule(scope, scheduleId);
    const {
      isEnabled = previous.dueAt !== null,
      weekdays = previous.weekdays,
      ...fields
    } = changes;
    const record = { ...previous, ...fields, weekdays: normalizeWeekdays(weekdays) };
    const hasSameTimes =
      record.time === previous.time && isDeepStrictEqual(record.weekdays, previous.weekdays);
    // Keeping `dueAt` keeps a run that is due and has yet to execute.
    const nextOccurrence = (hasSameTimes && previous.dueAt) || getNextOccurrence(record, scope.now);
    const dueAt = isEnabled ? nextOccurrence : null;
    const isSkipped = previous.isSkipped && isDeepStrictEqual(dueAt, previous.dueAt);
    return storeChange(scope, 'schedule_updated', { ...record, dueAt, isSkipped }, previous);
  });
}

export function removeSchedule(
  context: ServerContext,
  requester: Requester,
  scheduleId: string,
): Promise<void> {
  return runAsMember(context, requester, 'manageSchedules', async (scope) => {
    const record = await getSchedule(scope, scheduleId);
    await deleteSchedule(scope.transaction, scheduleId);
    await recordChange(scope, 'schedule_deleted', record);
  });
}

export function skipNextRun(
  context: ServerContext,
  requester: Requester,
  scheduleId: string,
  expectedRunAt?: string,
): Promise<Schedule> {
  return runAsMember(context, requester, 'manageSchedules', async (scope) => {
    const previous = await getSchedule(scope, scheduleId);
    const runAt = previous.dueAt?.toISOString();
    if (!runAt) throw new VaktaError('conflict', 'a disabled schedule has no run to skip');
    if (expectedRunAt && expectedRunAt !== runAt) {
      throw new VaktaError('conflict', `runAt must be ${runAt}; received ${expectedRunAt}`);
    }
    return storeChange(scope, 'schedule_skipped', { ...previous, isSkipped: true }, previous);
  });
}

export function resumeNextRun(
  context: ServerContext,
  requester: Requester,
  scheduleId: string,
): Promise<Schedule> {
  return runAsMember(context, requester, 'manageSchedules', async (scope) => {
    const previous = await getSchedule(scope, scheduleId);
    return storeChange(scope, 'schedule_resumed', { ...previous, isSkipped: false }, previous);
  });
}
