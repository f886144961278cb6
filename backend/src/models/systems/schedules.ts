import type { Schedule } from '@vakta/core';
import type { Queryable } from '../../db/pool';

export interface ScheduleRecord extends Omit<Schedule, 'isEnabled' | 'nextRunAt' | 'skippedRunAt'> {
  /** The next occurrence, skipped or not. Null while the schedule is disabled. */
  dueAt: Date | null;
  isSkipped: boolean;
  /** The system's time zone; not stored with the schedule. */
  timeZone: string;
}

/** Ordered by time of day. */
export async function listSchedules(
  database: Queryable,
  systemId: string,
): Promise<ScheduleRecord[]> {
  const { rows } = await database.query<ScheduleRecord>(
    `SELECT schedules.id, system_id AS "systemId", schedules.name, weekdays, time_of_day AS time,
            mode, due_at AS "dueAt", is_skipped AS "isSkipped", time_zone AS "timeZone"
     FROM schedules JOIN systems ON systems.id = system_id
     WHERE system_id = $1 ORDER BY time_of_day, schedules.id`,
    [systemId],
  );
  return rows;
}

export async function upsertSchedule(database: Queryable, record: ScheduleRecord): Promise<void> {
  const { id, systemId, name, weekdays, time, mode, dueAt, isSkipped } = record;
  await database.query(
    `INSERT INTO schedules (id, system_id, name, weekdays, time_of_day, mode, due_at, is_skipped)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE
     SET name = $3, weekdays = $4, time_of_day = $5, mode = $6, due_at = $7, is_skipped = $8`,
    [id, systemId, name, weekdays, time, mode, dueAt, isSkipped],
  );
}

export async function deleteSchedule(database: Queryable, scheduleId: string): Promise<void> {
  await database.query('DELETE FROM schedules WHERE id = $1', [scheduleId]);
}
