import type { Schedule } from '@vakta/core';

export interface UpcomingRun {
  schedule: Schedule;
  runAt: string;
  isSkipped: boolean;
  /** Only a schedule's first upcoming run can be skipped or restored. */
  isChangeable: boolean;
}

/** The skipped and next runs of `schedules` after `nowMs`, earliest first. */
export function listUpcomingRuns(schedules: Schedule[], nowMs: number): UpcomingRun[] {
  return schedules
    .flatMap((schedule) =>
      [schedule.skippedRunAt, schedule.nextRunAt]
        .filter((runAt): runAt is string => runAt !== null && Date.parse(runAt) > nowMs)
        .map((runAt, index) => ({
          schedule,
          runAt,
          isSkipped: runAt === schedule.skippedRunAt,
          isChangeable: index === 0,
        })),
    )
    .sort((left, right) => Date.parse(left.runAt) - Date.parse(right.runAt));
}
